import asyncio

from sqlalchemy import func, select


async def test_connection_that_the_server_closed_is_replaced(context):
    async with context.engine.connect() as control_connection:
        async with context.engine.connect() as pooled_connection:
            closed_event = asyncio.Event()
            driver_connection = (await pooled_connection.get_raw_connection()).driver_connection
            driver_connection.add_termination_listener(lambda _connection: closed_event.set())
        await control_connection.execute(select(func.pg_terminate_backend(driver_connection.get_server_pid())))
        await closed_event.wait()

        async with context.open_session() as db_session:
            assert await db_session.scalar(select(1)) == 1
