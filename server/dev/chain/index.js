export async function createFakeChains() {
  return { chainGateways: {}, createFeature: () => ({}) };
}
