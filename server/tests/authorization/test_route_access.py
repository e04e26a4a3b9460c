from tests.authorization.operations import PUBLIC_OPERATIONS, is_staff_operation, list_operations, send_request
from tests.factories.users import create_member, sign_in


async def list_reachable_operations(client, operations, headers):
    return {
        operation for operation in operations if (await send_request(client, operation, headers)).status_code != 401
    }


async def test_anonymous_caller_reaches_only_the_public_operations(app, client):
    assert await list_reachable_operations(client, list_operations(app), {}) == PUBLIC_OPERATIONS


async def test_member_reaches_no_staff_operation(app, client, db_session):
    headers = await sign_in(db_session, await create_member(db_session))
    staff_operations = set(filter(is_staff_operation, list_operations(app) - PUBLIC_OPERATIONS))

    assert staff_operations
    assert await list_reachable_operations(client, staff_operations, headers) == set()


async def test_app_token_of_a_staff_member_reaches_no_staff_operation(app, client, db_session, staff):
    headers = await sign_in(db_session, staff.user)
    staff_operations = filter(is_staff_operation, list_operations(app) - PUBLIC_OPERATIONS)

    assert await list_reachable_operations(client, staff_operations, headers) == set()


async def test_staff_token_reaches_no_app_operation(app, client, staff):
    operations = list_operations(app) - PUBLIC_OPERATIONS
    app_operations = [operation for operation in operations if not is_staff_operation(operation)]

    assert await list_reachable_operations(client, app_operations, staff.headers) == set()
