export function createMailFeature() {
  return {};
}
