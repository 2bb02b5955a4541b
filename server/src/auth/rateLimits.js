import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RuleError } from '@waydesk/domain';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * 60;

export function createSignInLimits(pool) {
  const requestsPerAddress = createLimiter(pool, 'request-address', 1000, 15 * MINUTE_SECONDS);
  const requestsPerEmail = createLimiter(pool, 'request-email', 10, 30 * MINUTE_SECONDS);
  const attemptsPerAddress = createLimiter(pool, 'attempt-address', 300, 15 * MINUTE_SECONDS);
  const attemptsPerEmail = createLimiter(pool, 'attempt-email', 20, 30 * MINUTE_SECONDS);
  const dailyAttemptsPerEmail = createLimiter(pool, 'daily-attempt-email', 60, DAY_SECONDS);

  return {
    async countCodeRequest({ email, ip }) {
      await consumePoint(requestsPerAddress, ip);
      await consumePoint(requestsPerEmail, email);
    },

    // Counted before the code is checked, so that concurrent guesses cannot pass the limit together.
    async countAttempt({ email, ip }) {
      await consumePoint(attemptsPerAddress, ip);
      await consumePoint(attemptsPerEmail, email);
      await consumePoint(dailyAttemptsPerEmail, email);
    },

    async refundSuccessfulSignIn({ email, ip }) {
      await requestsPerEmail.delete(email);
      await attemptsPerAddress.reward(ip);
      await attemptsPerEmail.reward(email);
      await dailyAttemptsPerEmail.reward(email);
    },
  };
}

/** The limiter keeps its own time, so this takes no clock. */
export async function deleteExpiredRateLimits(pool) {
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

function createLimiter(pool, keyPrefix, points, durationSeconds) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points,
    duration: durationSeconds,
  });
}

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new RuleError('rate_limited', `too many sign-in requests; retry after ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}
