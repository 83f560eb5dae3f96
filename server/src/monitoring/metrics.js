import { setTimeout as delay } from 'node:timers/promises';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { listOpenAlerts } from '../alerts/alertRepository.js';
import { countFailedJobs } from '../jobs/countFailedJobs.js';

const READ_TIMEOUT_MS = 2000;

/** NaN marks a value that could not be read, so a database outage does not fail the whole scrape. */
const readValueOrNaN = (readValue) =>
  Promise.race([readValue().catch(() => NaN), delay(READ_TIMEOUT_MS, NaN, { ref: false })]);

export function createMetrics({ pool, services }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name, help, readValue) {
    const gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => gauge.set(await readValueOrNaN(readValue)),
    });
  }

  registerGauge('daric_engine_leader', '1 if this process runs the engine', async () =>
    Number(services.engine.isLeader()),
  );
  registerGauge('daric_process_active', '0 if this process is a standby', async () =>
    Number(services.cluster.isActive()),
  );
  registerGauge('daric_engine_queue_length', 'Commands waiting for the engine', async () =>
    services.engine.getQueueLength(),
  );
  registerGauge('daric_open_sockets', 'Open WebSocket connections', async () =>
    services.realtime.countSockets(),
  );
  registerGauge(
    'daric_open_alerts',
    'Unresolved operator alerts',
    async () => (await listOpenAlerts(pool)).length,
  );
  registerGauge('daric_failed_jobs', 'Background jobs whose last attempt failed', () =>
    countFailedJobs(pool),
  );
  registerGauge(
    'daric_database_waiting_queries',
    'Queries waiting for a pooled connection',
    async () => pool.waitingCount,
  );

  const requestDuration = new Histogram({
    name: 'daric_http_request_duration_seconds',
    help: 'HTTP request duration',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  return { registry, requestDuration };
}
