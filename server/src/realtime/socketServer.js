import { WebSocketServer } from 'ws';
import { ApiError } from '../http/ApiError.js';
import { createConcurrencyLimiter } from '../http/concurrencyLimiter.js';
import { Connection } from './Connection.js';
import { CLOSE_CODES, serializeFrame, SOCKET_LIMITS } from './protocol.js';

const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;

/** Accepts sockets at /ws and tracks their sessions. */
export function createSocketServer(
  { config, clock, logger, services },
  { topics, resolveChannel },
) {
  const connectionContext = { clock, logger, topics, resolveChannel };
  const connections = new Set();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: SOCKET_LIMITS.maxFrameBytes,
    closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS,
  });
  const acquireSocketSlot = createConcurrencyLimiter(config, {
    name: 'sockets',
    maxCount: SOCKET_LIMITS.maxSocketCount,
    maxCountPerAddress: SOCKET_LIMITS.maxSocketCountPerAddress,
  });

  /** Resolves with `{ session }`, or with the `{ closeCode }` that refuses the socket. */
  async function admitSocket(request) {
    const { authorization } = request.headers;
    try {
      services.cluster.assertActive();
      request.socket.once('close', acquireSocketSlot(request));
      return {
        session:
          authorization === undefined ? null : await services.auth.authenticate(authorization),
      };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logger.warn({ err: error }, 'Session lookup failed');
      }
      return {
        closeCode: error.status === 401 ? CLOSE_CODES.invalidSession : CLOSE_CODES.tryAgainLater,
      };
    }
  }

  function closeConnections(closeCode) {
    for (const connection of connections) {
      connection.close(closeCode);
    }
  }

  async function revalidateSession(connection) {
    if (!connection.session || !connection.isOpen) {
      return;
    }
    try {
      connection.session = await services.auth.authenticate(connection.authorizationHeader);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      connection.close(CLOSE_CODES.invalidSession);
    }
  }

  return {
    async handleUpgrade(request, tcpSocket, head) {
      // The HTTP server has removed its error listener, and ws adds one only in handleUpgrade.
      tcpSocket.on('error', () => tcpSocket.destroy());
      const authorizationHeader = request.headers.authorization;
      const { session, closeCode } = await admitSocket(request);

      webSocketServer.handleUpgrade(request, tcpSocket, head, (webSocket) => {
        const connection = new Connection(
          { webSocket, tcpSocket, session, authorizationHeader },
          connectionContext,
        );
        // A refusal is a close code, because React Native reports no status for a failed handshake.
        if (closeCode) {
          connection.close(closeCode);
          return;
        }
        connections.add(connection);
        webSocket.on('close', () => connections.delete(connection));
      });
    },

    closeConnections,

    countSockets: () => connections.size,

    broadcastFrame(frame) {
      const payloads = [serializeFrame(frame)];
      for (const connection of connections) {
        connection.sendPayloads(payloads);
      }
    },

    closeRevokedSessions({ sessionIds }) {
      for (const connection of connections) {
        if (sessionIds.includes(connection.session?.id)) {
          connection.close(CLOSE_CODES.invalidSession);
        }
      }
    },

    /** Sessions are renewed by use, so one that has passed its known expiry is looked up again. */
    async closeExpiredSessions() {
      const now = clock.now().toISOString();
      for (const connection of connections) {
        if (connection.session && connection.session.expiresAt <= now) {
          await revalidateSession(connection);
        }
      }
    },

    /** Drops dead peers, and closes sessions whose revocation the message bus did not deliver. */
    async checkConnections() {
      const checkedConnections = [...connections];
      checkedConnections.forEach((connection) => connection.checkLiveness());
      for (const connection of checkedConnections) {
        await revalidateSession(connection);
      }
    },

    close() {
      closeConnections(CLOSE_CODES.goingAway);
      return new Promise((resolve) => webSocketServer.close(resolve));
    },
  };
}
