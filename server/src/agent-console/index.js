export function createAgentConsoleFeature() {
  return {};
}
