export function createUploadsFeature() {
  return {};
}
