export function createDevSupportFeature() {
  return {};
}
