const ABNORMAL_CLOSE_CODE = 1006;
const FIRST_AGENT_REPLY_ID = 1_000_000;

// Just below the client's stale timeout, so that an idle connection stays open.
const DEFAULT_HEARTBEAT_INTERVAL_MS = 9_000;

/**
 * Creates a stand-in for the server's WebSocket endpoint. Pass `openWebSocket` as the transport.
 * @param {number | null} [options.heartbeatIntervalMs] Null sends no heartbeats.
 */
export function createScriptedSocket({ heartbeatIntervalMs = DEFAULT_HEARTBEAT_INTERVAL_MS } = {}) {
  const connections = [];
  let agentReplyCount = 0;
  let areHandshakesBlocked = false;

  function sendFrame(frame) {
    connections.at(-1).webSocket.onmessage?.({ data: JSON.stringify(frame) });
  }

  function openWebSocket(url, token) {
    const channels = new Set();
    const messages = [];
    let heartbeatTimer;
    const webSocket = {
      send(text) {
        const message = JSON.parse(text);
        messages.push(message);
        if (message.op === 'subscribe') {
          channels.add(message.channel);
        } else {
          channels.delete(message.channel);
        }
      },
      close() {
        clearInterval(heartbeatTimer);
        channels.clear();
      },
    };
    connections.push({ url, token, channels, messages, webSocket });
    if (!areHandshakesBlocked) {
      Promise.resolve().then(() => webSocket.onopen?.());
      heartbeatTimer =
        heartbeatIntervalMs &&
        setInterval(() => sendFrame({ t: 'heartbeat' }), heartbeatIntervalMs);
    }
    return webSocket;
  }

  /** Later connections never open. */
  function blockHandshakes() {
    areHandshakesBlocked = true;
  }

  function dropConnection(code = ABNORMAL_CLOSE_CODE) {
    const { webSocket } = connections.at(-1);
    webSocket.close();
    webSocket.onclose?.({ code });
  }

  /** Sends one frame every `intervalMs`, and resolves after the last. */
  async function replayFrames(frames, intervalMs) {
    for (const frame of frames) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      sendFrame(frame);
    }
  }

  /** @param {{ channelId: string, text: string }} message Other members override the defaults. */
  function sendAgentReply(message) {
    agentReplyCount += 1;
    sendFrame({
      t: 'support_message',
      id: String(FIRST_AGENT_REPLY_ID + agentReplyCount),
      clientMessageId: `agent-reply-${agentReplyCount}`,
      sender: 'agent',
      attachments: [],
      createdAt: new Date().toISOString(),
      ...message,
    });
  }

  return {
    openWebSocket,
    connections,
    listChannels: () => [...connections.at(-1).channels],
    sendFrame,
    replayFrames,
    sendAgentReply,
    dropConnection,
    blockHandshakes,
  };
}
