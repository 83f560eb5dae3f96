export function createVerificationFeature() {
  return {};
}
