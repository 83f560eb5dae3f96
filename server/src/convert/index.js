export function createConvertFeature() {
  return {};
}
