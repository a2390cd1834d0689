import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors';
import type { Secrets } from './secrets';

/** Calls allowed in an hour. Those by IP leave room for 30 people who join over one Wi-Fi. */
const hourly = {
  codesByAddressAndIp: 5,
  codesByAddress: 20,
  codesByIp: 200,
  triesByIp: 500,
  joinsByUser: 20,
  joinsByIp: 200,
  workspacesByUser: 20,
  invitesByMember: 200,
  uploadsByMember: 120,
  commandsByMember: 2000,
  modelCallsByMember: 240,
};

/** Calls allowed in a day. They bound the odds of an attacker who guesses codes around the clock. */
const daily = {
  dailyCodesByAddressAndIp: 10,
  dailyCodesByAddress: 30,
};

const maxCalls = { ...hourly, ...daily };
type RateLimitName = keyof typeof maxCalls;

const getWindowSeconds = (limit: RateLimitName): number => (limit in daily ? 86_400 : 3600);

export interface RateLimits {
  /** Counts one call against the limit for `key`, and throws 429 once it is spent. */
  spend(limit: RateLimitName, ...key: (string | undefined)[]): Promise<void>;
  /** Takes back a call that failed through no fault of the caller's. */
  refund(limit: RateLimitName, ...key: (string | undefined)[]): Promise<void>;
}

export function createRateLimits(
  pool: pg.Pool,
  { scale, secrets }: { scale: number; secrets: Secrets },
): RateLimits {
  const counter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limit',
    tableCreated: true,
    duration: 3600,
    points: 0,
  });
  return {
    async spend(limit, ...key) {
      const { consumedPoints, msBeforeNext } = await counter.penalty(
        secrets.hash(limit, ...key),
        1,
        { customDuration: getWindowSeconds(limit) },
      );
      if (consumedPoints > Math.ceil(maxCalls[limit] * scale)) {
        throw new RateLimitError(Math.ceil(msBeforeNext / 1000));
      }
    },
    async refund(limit, ...key) {
      await counter.reward(secrets.hash(limit, ...key));
    },
  };
}
