import { isIPv6 } from 'node:net';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { hashText } from '../hash';
import { ApiError } from './errors';

/** Requests (`points`) allowed per `duration` seconds for each client address, email address or user. */
const RATE_LIMITS = {
  deviceRegistration: { scope: 'client', points: 20, duration: secondsInHour },
  codeRequest: { scope: 'client', points: 20, duration: secondsInHour },
  signIn: { scope: 'client', points: 60, duration: secondsInHour },
  hourlyMail: { scope: 'email', points: 5, duration: secondsInHour },
  dailyMail: { scope: 'email', points: 12, duration: secondsInDay },
  completion: { scope: 'user', points: 60, duration: secondsInMinute },
  report: { scope: 'user', points: 20, duration: secondsInDay },
  purchase: { scope: 'user', points: 60, duration: secondsInHour },
  backup: { scope: 'user', points: 600, duration: secondsInMinute },
} as const;

export type RateLimitMultipliers = Partial<Record<'client' | 'email' | 'user', number>>;
export type CreateRateLimiter = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

/** Counts one request of `subject`, and rejects with `rate_limited` when it exceeds the limit. */
export type EnforceRateLimit = (name: keyof typeof RATE_LIMITS, subject: string | undefined) => Promise<void>;

/** Returns an IPv4 address unchanged, and the /64 prefix of an IPv6 address, all of which one subscriber controls. */
export function getClientNetwork(address: string): string {
  const unmappedAddress = address.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(unmappedAddress)) {
    return unmappedAddress;
  }
  const [head = [], tail = []] = address.split('::').map(part => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map(group => parseInt(group, 16).toString(16))
    .join(':');
}

export function createRateLimitEnforcer(
  createRateLimiter: CreateRateLimiter,
  multipliers: RateLimitMultipliers,
): EnforceRateLimit {
  const limiters = new Map<string, RateLimiterAbstract>();
  return async (name, subject = '') => {
    const { scope, points, duration } = RATE_LIMITS[name];
    const limiter =
      limiters.get(name) ??
      createRateLimiter({ keyPrefix: name, points: points * (multipliers[scope] ?? 1), duration });
    limiters.set(name, limiter);
    try {
      await limiter.consume(hashText(scope === 'client' ? getClientNetwork(subject) : subject));
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes
        ? new ApiError('rate_limited', 'Too many requests.', { retryAfterMs: rejection.msBeforeNext })
        : rejection;
    }
  };
}
