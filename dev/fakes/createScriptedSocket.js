export function createScriptedSocket() {
  return { openWebSocket: () => ({ send() {}, close() {} }) };
}
