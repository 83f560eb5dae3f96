import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import { devNull } from 'node:os';
import { startNodeProcess } from '../chains/startNodeProcess.js';
import { findFreePort } from '../findFreePort.js';

// Debian installs it outside an ordinary user's PATH.
const DEBIAN_PATH = '/usr/sbin/nats-server';

/** Starts nats-server on loopback. After `stop`, `start` runs it again on the same port. */
export async function startNatsServer(extraArguments = []) {
  const port = await findFreePort();
  let stopProcess;

  async function probeServer() {
    const socket = net.connect(port, '127.0.0.1');
    await once(socket, 'data');
    socket.destroy();
  }

  async function start() {
    stopProcess = await startNodeProcess(
      existsSync(DEBIAN_PATH) ? DEBIAN_PATH : 'nats-server',
      ['--addr', '127.0.0.1', '--port', port, '--log', devNull, ...extraArguments],
      probeServer,
    );
  }

  await start();
  return { port, url: `nats://127.0.0.1:${port}`, start, stop: () => stopProcess() };
}
