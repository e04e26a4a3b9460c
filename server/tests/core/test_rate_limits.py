from datetime import timedelta

import pytest

from ojaiki.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit

LIMIT = RateLimit("example", max_count=1, window=timedelta(minutes=1))


async def test_request_above_the_limit_is_refused_with_a_retry_time(context):
    await enforce_rate_limit(context, LIMIT, subject="ada")

    with pytest.raises(RateLimitedError) as error_info:
        await enforce_rate_limit(context, LIMIT, subject="ada")

    assert 0 < int(error_info.value.headers["Retry-After"]) <= 60


async def test_each_subject_has_its_own_count(context):
    await enforce_rate_limit(context, LIMIT, subject="ada")

    await enforce_rate_limit(context, LIMIT, subject="musa")

    assert await context.redis.get(context.build_redis_key("rate_limit", LIMIT.name, "musa")) == "1"


async def test_later_request_does_not_extend_the_window(context):
    key = context.build_redis_key("rate_limit", LIMIT.name, "ada")
    await context.redis.set(key, 0, ex=30)

    await enforce_rate_limit(context, LIMIT, subject="ada")

    assert 0 < await context.redis.ttl(key) <= 30
