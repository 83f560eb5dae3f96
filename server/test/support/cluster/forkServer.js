import { fork } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';

/** Starts the dev server in a child process. */
export async function forkServer(config) {
  const child = fork(
    new URL('./serverProcess.js', import.meta.url),
    [JSON.stringify({ ...config, port: 0 })],
    { execArgv: [] },
  );
  const exitPromise = once(child, 'exit');

  async function throwOnExit() {
    const [exitCode] = await exitPromise;
    throw new Error(`The server process ended with exitCode=${exitCode}`);
  }

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), throwOnExit()]);
    return message;
  }

  const url = `http://127.0.0.1:${await receiveMessage()}`;
  return {
    url,
    api: supertest(url),
    isLeader() {
      child.send('isLeader');
      return receiveMessage();
    },
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}

/** Returns `trader` with an `api` agent that sends its requests to `server`. */
export const routeTraderTo = (server, trader) => ({
  ...trader,
  api: supertest.agent(server.url).auth(trader.token, { type: 'bearer' }),
});
