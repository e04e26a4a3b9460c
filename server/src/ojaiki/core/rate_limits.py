from dataclasses import dataclass
from datetime import timedelta

from ojaiki.core.context import CoreContext
from ojaiki.core.errors import AppError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        super().__init__(f"{limit.name} allows max_count={limit.max_count} per window={limit.window}")
        self.retry_after_seconds = retry_after_seconds

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


async def enforce_rate_limit(context: CoreContext, limit: RateLimit, *, subject: object) -> None:
    """Count one request by `subject` (a user id, an email or an IP address) in a fixed window."""
    key = context.build_redis_key("rate_limit", limit.name, subject)
    pipeline = context.redis.pipeline()
    pipeline.incr(key)
    pipeline.expire(key, limit.window, nx=True)
    pipeline.ttl(key)
    request_count, _, remaining_seconds = await pipeline.execute()
    if request_count > limit.max_count:
        raise RateLimitedError(limit, remaining_seconds)


async def reset_rate_limit(context: CoreContext, limit: RateLimit, *, subject: object) -> None:
    await context.redis.delete(context.build_redis_key("rate_limit", limit.name, subject))
