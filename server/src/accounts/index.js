export function createAccountsFeature() {
  return {};
}
