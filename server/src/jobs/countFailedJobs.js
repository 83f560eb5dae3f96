import { queryRow } from '../db/queries.js';

export async function countFailedJobs(db) {
  const { jobCount } = await queryRow(
    db,
    'SELECT count(*)::integer AS job_count FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );
  return jobCount;
}
