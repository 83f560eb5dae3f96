import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { dropDatabase } from '../../../dev/database.js';
import { findFreePort } from '../findFreePort.js';
import { startSmtpServer } from '../startSmtpServer.js';
import { createTestCertificate } from '../createTestCertificate.js';
import { createTestConfig } from '../startTestServer.js';

const SERVER_DIRECTORY = new URL('../../../', import.meta.url);

/** Creates an empty database, a certificate and an SMTP server that last until the test ends. */
export async function createProductionSetup() {
  const { databaseUrl } = await createTestConfig();
  onTestFinished(() => dropDatabase(databaseUrl));
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const certificate = await createTestCertificate();
  const port = await findFreePort();
  const environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    PORT: port,
    METRICS_PORT: await findFreePort(),
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Daric <no-reply@daric.test>',
    TLS_CERT_FILE: certificate.certFile,
    TLS_KEY_FILE: certificate.keyFile,
  };
  return { environment, certificate, smtpServer };
}

/** Resolves with `{ stdout, stderr }`, or rejects with an error that has them and the exit `code`. */
export const runScript = (environment, ...scriptArguments) =>
  promisify(execFile)(process.execPath, scriptArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    timeout: 90_000,
  });

/** Starts src/main.js with no variables other than `environment`. */
export async function startProductionProcess(environment) {
  const child = spawn(process.execPath, ['src/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closePromise = once(child, 'close');
  let log = '';
  child.stdout.on('data', (chunk) => {
    log += chunk;
  });

  /** Resolves with the exit code. */
  async function sendSignal(signal) {
    child.kill(signal);
    const [exitCode] = await closePromise;
    return exitCode;
  }

  function hasStarted() {
    if (child.exitCode !== null) {
      throw new Error(`The server ended with exitCode=${child.exitCode}: ${log}`);
    }
    return log.includes('Server started');
  }

  onTestFinished(() => sendSignal('SIGKILL'));
  await vi.waitUntil(hasStarted, { timeout: 90_000 });
  return { sendSignal, getLog: () => log };
}
