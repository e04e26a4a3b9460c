from dataclasses import dataclass
from datetime import timedelta

from ojaiki.core.context import CoreContext
from ojaiki.core.errors import AppError

# Takes the window in seconds and the maximum count. Returns nil, or the seconds until a refused subject may retry.
COUNT_REQUEST_SCRIPT = b"""
local request_count = redis.call("INCR", KEYS[1])
redis.call("EXPIRE", KEYS[1], ARGV[1], "NX")
if request_count > tonumber(ARGV[2]) then
    return redis.call("TTL", KEYS[1])
end
"""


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
    count_request = context.redis.register_script(COUNT_REQUEST_SCRIPT)
    retry_after_seconds = await count_request(keys=[key], args=[int(limit.window.total_seconds()), limit.max_count])
    if retry_after_seconds is not None:
        raise RateLimitedError(limit, retry_after_seconds)


async def reset_rate_limit(context: CoreContext, limit: RateLimit, *, subject: object) -> None:
    await context.redis.delete(context.build_redis_key("rate_limit", limit.name, subject))
