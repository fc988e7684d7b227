import { ApiError } from '@crochet/contracts';

export class RateLimitError extends ApiError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `Rate limit ${limitName} exceeded; retry in ${retryAfterSeconds} s`);
  }
}
