import { formatCount } from '@mohar/core/format.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

/**
 * Counts one use of `limit` ({ name, maxCount, windowSeconds }) by `subject`, and throws a 429 past
 * `maxCount`. Call it outside a transaction: a rollback would undo the count.
 */
export async function consumeRateLimit(context, limit, subject) {
    const limiter = new RateLimiterPostgres({
        storeClient: context.db,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
    });
    try {
        await limiter.consume(context.keyring.signText('rate-limits', subject));
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
            throw rejection;
        }
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
        throw new ApiError(429, 'rate_limited', `Too many tries. Try again in ${delay}.`, {
            details: { retryAfterSeconds },
        });
    }
}
