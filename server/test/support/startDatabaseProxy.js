import { once } from 'node:events';
import net from 'node:net';

/** Starts a TCP proxy to the test database that can break a connection at a chosen COMMIT. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  let fault = null;

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = net.connect({ ...target, noDelay: true });
    let hasSeenMarker = false;
    for (const socket of [clientSocket, databaseSocket]) {
      socket.on('error', () => socket.destroy());
    }
    clientSocket.on('close', () => databaseSocket.end());
    databaseSocket.on('close', () => clientSocket.end());
    databaseSocket.pipe(clientSocket);

    clientSocket.on('data', (chunk) => {
      hasSeenMarker = fault !== null && (hasSeenMarker || chunk.includes(fault.marker));
      if (!hasSeenMarker || !chunk.includes('COMMIT')) {
        databaseSocket.write(chunk);
        return;
      }
      if (fault.isCommitDelivered) {
        databaseSocket.write(chunk);
      }
      fault = null;
      databaseSocket.unpipe(clientSocket).resume();
      clientSocket.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    databaseUrl: url.href,
    /** Drops the connection that sends `marker`, just before or just after its next COMMIT. */
    breakAtCommit({ marker, isCommitDelivered }) {
      fault = { marker, isCommitDelivered };
    },
    hasPendingFault: () => fault !== null,
    close: () => server.close(),
  };
}
