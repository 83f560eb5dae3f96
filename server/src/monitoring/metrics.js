import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { listOpenAlerts } from '../alerts/alertRepository.js';
import { countFailedJobs } from '../jobs/countFailedJobs.js';

export function createMetrics({ pool, services }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name, help, readValue) {
    const gauge = new Gauge({
      name,
      help,
      registers: [registry],
      // NaN marks a value that could not be read, so a database outage does not fail the whole scrape.
      collect: async () => gauge.set(await readValue().catch(() => NaN)),
    });
  }

  registerGauge('daric_engine_leader', '1 if this process runs the engine', async () =>
    Number(services.engine.isLeader()),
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
