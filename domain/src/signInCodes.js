/** The code that is normally mailed. */
export const SHORT_SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, maxAttemptCount: 5 };

/** The code that is mailed while an address is rate limited. At 66 bits it needs no limit on attempts. */
export const LONG_SIGN_IN_CODE = { length: 20, groupLength: 4, lifetimeMinutes: 30, mailIntervalMinutes: 5 };
