export function createPortfolioFeature() {
  return {};
}
