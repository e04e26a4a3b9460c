from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.notifications import create_notification
from tests.factories.users import create_member, create_user, sign_in
from tests.factories.wallet import fund_wallet


async def get_home(client, db_session, user):
    return (await client.get("/home", headers=await sign_in(db_session, user))).json()


async def create_task(db_session, reward_kobo):
    return await create_campaign(
        db_session, reward_kobo=reward_kobo, target_url=f"https://instagram.com/shop{reward_kobo}"
    )


async def test_home_of_a_new_account_is_empty(client, db_session):
    home = await get_home(client, db_session, await create_user(db_session))

    assert home.pop("account")["isMember"] is False
    assert home == {
        "balanceKobo": 0,
        "heldKobo": 0,
        "awaitingReviewKobo": 0,
        "unreadCount": 0,
        "reservations": [],
        "topTasks": [],
    }


async def test_home_shows_own_totals(client, db_session):
    user = await create_member(db_session)
    await fund_wallet(db_session, user, 120_000)
    campaign = await create_task(db_session, 5_000)
    await create_submission(db_session, campaign, earner=user)
    await create_submission(db_session, campaign)
    await create_notification(db_session, user)

    home = await get_home(client, db_session, user)

    assert (home["balanceKobo"], home["awaitingReviewKobo"], home["unreadCount"]) == (120_000, 5_000, 1)


async def test_top_tasks_are_the_best_paid_apart_from_the_reserved_one(client, db_session):
    user = await create_member(db_session)
    campaigns = [await create_task(db_session, reward_kobo) for reward_kobo in range(2_000, 8_000, 1_000)]
    reservation_path = f"/tasks/{campaigns[-1].id}/reservation"
    (await client.put(reservation_path, headers=await sign_in(db_session, user))).raise_for_status()

    home = await get_home(client, db_session, user)

    assert [reservation["task"]["rewardKobo"] for reservation in home["reservations"]] == [7_000]
    assert [task["rewardKobo"] for task in home["topTasks"]] == [6_000, 5_000, 4_000, 3_000]


async def test_home_takes_four_statements_with_authentication(client, db_session, sql_statements):
    headers = await sign_in(db_session, await create_user(db_session))
    await create_task(db_session, 5_000)
    sql_statements.clear()

    await client.get("/home", headers=headers)

    assert len(sql_statements) == 4
