import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RuleError } from '@waydesk/domain';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * 60;
// Providers commonly delegate a /56 to one subscriber, who can then use any address in it.
const IPV6_PREFIX_LENGTH = 56;

export function createSignInLimits(pool) {
  const requestsPerAddress = createLimiter(pool, 'request-address', 1000, 15 * MINUTE_SECONDS);
  const requestsPerEmail = createLimiter(pool, 'request-email', 10, 30 * MINUTE_SECONDS);
  const attemptsPerAddress = createLimiter(pool, 'attempt-address', 300, 15 * MINUTE_SECONDS);
  const attemptsPerEmail = createLimiter(pool, 'attempt-email', 20, 30 * MINUTE_SECONDS);
  const dailyAttemptsPerEmail = createLimiter(pool, 'daily-attempt-email', 60, DAY_SECONDS);

  return {
    /** @returns {Promise<{ isLimited: boolean }>} true if a short code may not be issued, or could not be tried */
    async countCodeRequest({ email, ip }) {
      await consumePoint(requestsPerAddress, getClientKey(ip));
      const { consumedPoints: requestCount } = await requestsPerEmail.penalty(email);
      const isLimited =
        requestCount > requestsPerEmail.points ||
        (await isExhausted(attemptsPerAddress, getClientKey(ip))) ||
        (await isExhausted(attemptsPerEmail, email)) ||
        (await isExhausted(dailyAttemptsPerEmail, email));
      return { isLimited };
    },

    // Counted before the code is checked, so that concurrent guesses cannot pass the limit together.
    async countAttempt({ email, ip }) {
      await consumePoint(attemptsPerAddress, getClientKey(ip));
      await consumePoint(attemptsPerEmail, email);
      await consumePoint(dailyAttemptsPerEmail, email);
    },

    async refundSuccessfulSignIn({ email, ip }) {
      await requestsPerEmail.delete(email);
      await attemptsPerAddress.reward(getClientKey(ip));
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

/** A proxy can forward a value that is not an IP address, which is then the key as it is. */
function getClientKey(ip) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`)}/${IPV6_PREFIX_LENGTH}`;
}

async function isExhausted(limiter, key) {
  const usage = await limiter.get(key);
  return usage?.remainingPoints === 0;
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
