const MEGABYTE = 1024 * 1024;

/**
 * The limits of one instance. A write's wait for its queue and for the desk's lock add up to less than the 15 s after
 * which a phone gives up.
 */
export const SERVER_LIMITS = {
  database: {
    connectionCount: 16,
    connectTimeoutMs: 5_000,
    // Below idleTransactionTimeoutMs, so that the writes which a frozen instance has queued at a lock never get it.
    lockTimeoutMs: 5_000,
    idleTransactionTimeoutMs: 10_000,
    statementTimeoutMs: 10_000,
    // Enforced by this process, for a database that has stopped answering.
    responseTimeoutMs: 12_000,
    healthTimeoutMs: 3_000,
  },
  // A write keeps its connection while it waits for the lock, so writes cannot have the whole pool.
  writes: { deskConcurrency: 2, totalConcurrency: 12, maxWaitingCount: 100, waitTimeoutMs: 5_000 },
  reads: { deskConcurrency: 4, totalConcurrency: 12, maxWaitingCount: 200, waitTimeoutMs: 10_000 },
  // sharp shares libuv's four threads with gzip and scrypt. A large image takes seconds and about 300 MB.
  images: { deskConcurrency: 1, totalConcurrency: 2, maxWaitingCount: 40, waitTimeoutMs: 10_000 },
  largeImages: { deskConcurrency: 1, totalConcurrency: 1, maxWaitingCount: 20, waitTimeoutMs: 10_000 },
  // Reading a file takes a thread and up to 400 MB, and saving it takes one connection.
  imports: { deskConcurrency: 1, totalConcurrency: 2, maxWaitingCount: 5, waitTimeoutMs: 30_000 },
  // A long export runs in a thread of its own, and takes a core while it does.
  exports: { deskConcurrency: 1, totalConcurrency: 2, maxWaitingCount: 10, waitTimeoutMs: 20_000 },
  exportSize: { maxRecordCount: 300_000, maxInlineRecordCount: 300, memoryMb: 1024, timeoutMs: 60_000 },
  // A report's PDF is laid out in a thread of its own: one large and one ordinary report at a time.
  reportSize: { memoryMb: 512, timeoutMs: 120_000 },
  uploads: { deskBytes: 40 * MEGABYTE, totalBytes: 160 * MEGABYTE, minReservedBytes: MEGABYTE },
  transfers: { checkIntervalMs: 30_000, minBytesPerInterval: 15_000, idleTimeoutMs: 60_000 },
  jobs: {
    // With 0 the instance leaves the jobs to the others.
    concurrency: 2,
    // In addition to database.connectionCount. One of them listens for new jobs.
    connectionCount: 4,
    pollIntervalMs: 2_000,
    restartDelayMs: 5_000,
    taskTimeoutMs: 4 * 60_000,
    abandonedAfterMs: 5 * 60_000,
  },
  // In any 24 hours, and for all instances together. Each recipient counts.
  reportMail: { deskDailyCount: 500 },
  shutdown: { drainTimeoutMs: 15_000, timeoutMs: 18_000 },
};

export const RETRY_AFTER_SECONDS = 5;
