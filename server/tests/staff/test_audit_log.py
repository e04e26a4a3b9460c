import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from ojaiki.core.clock import get_current_time
from ojaiki.staff.models import StaffAction, StaffActionKind
from tests.factories.marketplace import create_product
from tests.factories.moderation import create_report, create_verification_request
from tests.factories.payments import WalletClient
from tests.factories.staff import (
    REASON,
    create_deleted_account,
    create_dispute,
    create_mismatched_funding,
    create_shortfall,
    review_case,
)
from tests.factories.users import create_user, sign_in

# A suspended staff member has no session, so they cannot try to restore themselves.
OWN_CASE_KINDS = [kind for kind in StaffActionKind if kind != StaffActionKind.RESTORE_MEMBER]


@pytest.fixture
def prepare_action(staff, client, db_session, context, fake_paystack):
    """An async function that opens a case concerning `member` and returns the `send_action` arguments for it."""

    async def prepare_action(kind, member):
        member_path = f"/members/{member.id}"
        match kind:
            case "dismiss_reports" | "uphold_reports":
                report = await create_report(db_session, target=await create_product(db_session, member))
                outcome = "dismiss" if kind == "dismiss_reports" else "remove"
                return {"path": f"/reports/{report.target_id}/decision", "outcome": outcome}
            case "approve_verification" | "reject_verification":
                request = await create_verification_request(db_session, user=member)
                return {**await review_case(staff, request), "isApproved": kind == "approve_verification"}
            case "uphold_dispute" | "dismiss_dispute":
                dispute = await create_dispute(db_session, earner=member)
                return {"path": f"/disputes/{dispute.id}/decision", "isUpheld": kind == "uphold_dispute"}
            case "verify_payment" | "dismiss_payment":
                wallet = WalletClient(client, member, await sign_in(db_session, member))
                receipt = await create_mismatched_funding(wallet, fake_paystack)
                return {"path": f"/payments/{receipt['id']}/{kind.removesuffix('_payment')}"}
            case "suspend_member":
                return {"path": f"{member_path}/suspend"}
            case "restore_member":
                member.status = "suspended"
                await db_session.commit()
                return {"path": f"{member_path}/restore"}
            case "clear_withdrawal_suspension":
                await create_shortfall(db_session, member)
                return {"path": f"{member_path}/clear-withdrawal-suspension"}
            case "return_remainder":
                deleted_user = await create_deleted_account(
                    db_session, context, email="a@example.com", balance_kobo=100
                )
                member.email, member.email_confirmed_at = "a@example.com", get_current_time()
                await db_session.commit()
                return {"path": f"/members/{deleted_user.id}/return-remainder"}

    return prepare_action


@pytest.mark.parametrize("kind", StaffActionKind)
async def test_action_is_logged_with_its_reason(staff, db_session, prepare_action, kind):
    action = await prepare_action(kind, await create_user(db_session, name="Musa Example"))

    await staff.send_action(**action)

    [entry] = (await staff.get_json("/audit-log"))["items"]
    assert (entry["kind"], entry["reason"]) == (kind, REASON)
    assert (entry["staffName"], entry["memberName"]) == ("Funke Example", "Musa Example")


@pytest.mark.parametrize("kind", OWN_CASE_KINDS)
async def test_action_on_own_case_is_refused_and_changes_nothing(staff, prepare_action, kind):
    action = await prepare_action(kind, staff.user)
    paths = ["/queues", "/audit-log", f"/members/{staff.user.id}"]
    expected_bodies = [await staff.get_json(path) for path in paths]

    response = await staff.send_action(**action)

    assert response.json()["code"] == "own_case"
    assert [await staff.get_json(path) for path in paths] == expected_bodies


async def test_every_action_requires_a_reason(staff, app):
    session_paths = {"/sign-in-code", "/sign-in", "/sign-out"}
    action_paths = {
        path.removeprefix("/api/v1/staff")
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/api/v1/staff/") and set(operations) != {"get"}
    } - session_paths

    field_errors = [(await staff.send_action(path, reason=" \u200b ")).json()["fieldErrors"] for path in action_paths]

    assert field_errors
    assert all("reason" in errors for errors in field_errors)


async def test_log_filters_by_member_and_kind(staff, db_session):
    member, other_member = await create_user(db_session), await create_user(db_session)
    await staff.send_action(f"/members/{member.id}/suspend", reason="First suspension")
    await staff.send_action(f"/members/{member.id}/restore")
    await staff.send_action(f"/members/{other_member.id}/suspend")

    reasons = await staff.list_values("/audit-log", "reason", memberId=str(member.id), kind="suspend_member")

    assert reasons == ["First suspension"]


@pytest.mark.parametrize("statement", [update(StaffAction).values(reason="Edited"), delete(StaffAction)])
async def test_log_is_append_only(staff, db_session, statement):
    await staff.send_action(f"/members/{(await create_user(db_session)).id}/suspend")

    with pytest.raises(DBAPIError, match="append-only"):
        await db_session.execute(statement)
