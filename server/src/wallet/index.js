export function createWalletFeature() {
  return {};
}
