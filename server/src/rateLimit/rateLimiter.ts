import { getTableName } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/errors.js';
import { hashToken } from '../security/tokens.js';
import { rateLimits } from './schema.js';

export interface RateLimit {
  /** Limits with the same name share their counters. */
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request for `key`, and throws a 429 `ApiError` past the limit. */
  consume(limit: RateLimit, key: string): Promise<void>;
}

const IPV6_PREFIX_PART_COUNT = 4;

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, since a subscriber holds a whole /64. */
export function getClientKey(request: Pick<Request, 'ip'>): string {
  // Some proxies append the client's port, which changes with each connection.
  const ip = (request.ip ?? '').replace(/^([\d.]+):\d+$|^\[(.+)\]:\d+$/, '$1$2');
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}

export function createRateLimiter(
  pool: pg.Pool,
  getMaxRequestCount = (limit: RateLimit): number => limit.maxRequestCount,
): RateLimiter {
  return {
    async consume(limit, key) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: getMaxRequestCount(limit),
        duration: limit.windowSeconds,
      });
      try {
        await limiter.consume(hashToken(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError(429, 'rate_limited', `Too many requests. Retry in ${seconds} seconds.`, {
          'Retry-After': String(seconds),
        });
      }
    },
  };
}
