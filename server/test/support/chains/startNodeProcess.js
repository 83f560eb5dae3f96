import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';

/** Starts a node and waits until `probeNode` resolves. Returns an async function that stops it. */
export async function startNodeProcess(command, commandArguments, probeNode) {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
  await once(child, 'spawn');
  const exitPromise = once(child, 'exit');

  async function stopProcess() {
    child.kill('SIGKILL');
    await exitPromise;
  }

  try {
    await vi.waitFor(probeNode, { timeout: 60_000, interval: 100 });
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return stopProcess;
}
