"""Creates and drops the databases of development, tests and benchmarks."""

import asyncpg
from redis import Redis, RedisError
from sqlalchemy import URL, make_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


async def connect_to_server(url: URL) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(url.set(drivername="postgresql", database="postgres").render_as_string(False))
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL={url}: {error}") from None


async def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    url = make_url(database_url)
    connection = await connect_to_server(url)
    if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", url.database):
        await connection.execute(f'CREATE DATABASE "{url.database}"')
    await connection.close()


async def drop_database(database_url: str) -> None:
    url = make_url(database_url)
    connection = await connect_to_server(url)
    await connection.execute(f'DROP DATABASE IF EXISTS "{url.database}" WITH (FORCE)')
    await connection.close()


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot connect to Redis at REDIS_URL={make_url(redis_url)}: {error}") from None


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}*", count=1000):
            redis.delete(key)
