export function createOrdersFeature() {
  return {};
}
