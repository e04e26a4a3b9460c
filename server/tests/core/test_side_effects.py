from uuid import uuid4

from ojaiki.core.side_effects import RealtimeEvent

EVENT = RealtimeEvent(uuid4(), "wallet:updated")


async def test_side_effect_is_dispatched_only_after_commit(db_session, dispatcher):
    db_session.add_side_effect(EVENT)
    events_before_commit = list(dispatcher.events)

    await db_session.commit()

    assert (events_before_commit, dispatcher.events) == ([], [EVENT])


async def test_rollback_discards_side_effects(db_session, dispatcher):
    db_session.add_side_effect(EVENT)

    await db_session.rollback()
    await db_session.commit()

    assert dispatcher.events == []


async def test_failed_dispatch_does_not_fail_the_commit(db_session, dispatcher, monkeypatch):
    attempted_side_effects = []

    async def fail_dispatch(side_effect):
        attempted_side_effects.append(side_effect)
        raise ConnectionError

    monkeypatch.setattr(dispatcher, "dispatch", fail_dispatch)
    db_session.add_side_effect(EVENT)

    await db_session.commit()

    assert attempted_side_effects == [EVENT]
