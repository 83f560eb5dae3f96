/** Enqueues a job. Pass the client of the transaction that causes it, so both commit together. */
export async function enqueueJob(
  db,
  jobName,
  payload,
  { jobKey = null, maxAttempts = null, delayMs = 0 } = {},
) {
  await db.query(
    `SELECT graphile_worker.add_job(
       $1, $2, job_key => $3, max_attempts => $4, run_at => now() + $5 * interval '1 millisecond'
     )`,
    [jobName, JSON.stringify(payload), jobKey, maxAttempts, delayMs],
  );
}
