from collections.abc import Callable
from dataclasses import dataclass

import pytest
from sqlalchemy import text

from ojaiki.campaigns.models import Campaign
from ojaiki.core.models import Base
from tests.authorization import resources
from tests.authorization.operations import (
    PATH_PARAMETER,
    PUBLIC_OPERATIONS,
    is_staff_operation,
    list_operations,
    send_request,
)
from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.jobs import build_job_body
from tests.factories.marketplace import build_product_body
from tests.factories.uploads import create_upload, store_upload
from tests.factories.users import create_member, sign_in


@dataclass(frozen=True)
class PrivateOperation:
    create_resource: Callable
    # A JSON body, or an async function of (db_session, caller, resource_id) that returns one.
    body: dict | Callable | None = None
    # An idempotent operation matches no row for another user, and reports success.
    refusal_status_code: int = 404


async def build_approval_body(db_session, caller, campaign_id):
    submission = await create_submission(db_session, await db_session.get_one(Campaign, campaign_id))
    return {"submissionIds": [str(submission.id)]}


async def build_product_edit_body(db_session, caller, product_id):
    return await build_product_body(db_session, caller)


async def build_evidence_body(db_session, caller, profile_id):
    return {"uploadIds": [str((await create_upload(db_session, caller, "verification")).id)]}


PRIVATE_OPERATIONS = {
    "GET /campaigns/{campaign_id}": PrivateOperation(resources.create_active_campaign),
    "GET /campaigns/{campaign_id}/proofs": PrivateOperation(resources.create_active_campaign),
    "POST /campaigns/{campaign_id}/pause": PrivateOperation(resources.create_active_campaign),
    "POST /campaigns/{campaign_id}/resume": PrivateOperation(resources.create_paused_campaign),
    "POST /campaigns/{campaign_id}/cancel": PrivateOperation(
        resources.create_active_campaign, {"expectedRefundKobo": 55_000}
    ),
    "POST /campaigns/{campaign_id}/approvals": PrivateOperation(resources.create_active_campaign, build_approval_body),
    "POST /submissions/{submission_id}/approve": PrivateOperation(resources.create_received_proof),
    "POST /submissions/{submission_id}/reject": PrivateOperation(
        resources.create_received_proof, {"reason": "Blurred"}
    ),
    "GET /submissions/{submission_id}": PrivateOperation(resources.create_rejected_proof),
    "POST /submissions/{submission_id}/accept": PrivateOperation(resources.create_rejected_proof),
    "POST /submissions/{submission_id}/dispute": PrivateOperation(resources.create_rejected_proof, {"note": "I did"}),
    "PUT /jobs/{job_id}": PrivateOperation(resources.create_posted_job, build_job_body()),
    "POST /jobs/{job_id}/close": PrivateOperation(resources.create_posted_job),
    "GET /jobs/{job_id}/applications": PrivateOperation(resources.create_posted_job),
    "GET /applications/{application_id}": PrivateOperation(resources.create_received_application),
    "GET /applications/{application_id}/cv-link": PrivateOperation(resources.create_sent_application),
    "PUT /applications/{application_id}/viewed": PrivateOperation(resources.create_received_application),
    "PUT /applications/{application_id}/status": PrivateOperation(
        resources.create_received_application, {"status": "accepted"}
    ),
    "PUT /job-alerts/{alert_id}": PrivateOperation(resources.create_job_alert, {"category": "other"}),
    "DELETE /job-alerts/{alert_id}": PrivateOperation(resources.create_job_alert, refusal_status_code=204),
    "PUT /products/{product_id}": PrivateOperation(resources.create_listed_product, build_product_edit_body),
    "PUT /products/{product_id}/status": PrivateOperation(resources.create_listed_product, {"status": "sold"}),
    "DELETE /products/{product_id}": PrivateOperation(resources.create_listed_product),
    "GET /verifications/listings/{profile_id}": PrivateOperation(resources.create_listed_profile),
    "POST /verifications/listings/{profile_id}": PrivateOperation(resources.create_listed_profile, build_evidence_body),
    "POST /notifications/{notification_id}/read": PrivateOperation(
        resources.create_unread_notification, refusal_status_code=204
    ),
    "GET /wallet/transactions/{transaction_id}": PrivateOperation(resources.create_transaction),
    "POST /wallet/transactions/{transaction_id}/verify": PrivateOperation(resources.create_transaction),
    "DELETE /bank-accounts/{account_id}": PrivateOperation(resources.create_bank_account, refusal_status_code=204),
    "GET /idempotency-keys/{key}": PrivateOperation(resources.create_idempotency_key),
}
SHARED_OPERATIONS = {
    # The id names something that every member may see.
    "GET /jobs/{job_id}",
    "GET /members/{user_id}",
    "GET /products/{product_id}",
    "GET /service-profiles/{profile_id}",
    "GET /tasks/{campaign_id}",
    # These write the caller's own relation to such a resource.
    "PUT /blocks/{user_id}",
    "DELETE /blocks/{user_id}",
    "POST /jobs/{job_id}/applications",
    "PUT /saved-products/{product_id}",
    "DELETE /saved-products/{product_id}",
    "PUT /tasks/{campaign_id}/reservation",
    "DELETE /tasks/{campaign_id}/reservation",
    "POST /tasks/{campaign_id}/submissions",
    # The parameter is an enum value that selects one of the caller's own rows.
    "PUT /push/preferences/{category}",
    "PUT /service-profiles/mine/{kind}",
    "PUT /service-profiles/mine/{kind}/pause",
}


def list_member_operations(app):
    return {operation for operation in list_operations(app) - PUBLIC_OPERATIONS if not is_staff_operation(operation)}


async def dump_database(db_session):
    selects = [f"SELECT record::text FROM {table_name} AS record" for table_name in Base.metadata.tables]
    return set(await db_session.scalars(text(" UNION ALL ".join(selects))))


async def prepare_request(client, db_session, operation, *, caller, resource_id):
    """Create the caller's session and the request's body. Return an async function that sends the request."""
    body = PRIVATE_OPERATIONS[operation].body
    if callable(body):
        body = await body(db_session, caller, resource_id)
    headers = await sign_in(db_session, caller)
    return lambda: send_request(client, operation, headers, resource_id=resource_id, body=body)


@pytest.fixture
async def owner(db_session):
    return await create_member(db_session, phone_number="+2348030000001")


@pytest.fixture
async def other_member(db_session):
    return await create_member(db_session, phone_number="+2348030000002")


def test_every_operation_with_a_path_parameter_is_classified(app):
    operations = set(filter(PATH_PARAMETER.search, list_member_operations(app)))

    assert operations == PRIVATE_OPERATIONS.keys() | SHARED_OPERATIONS


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
async def test_only_the_owner_reads_or_changes_a_private_resource(client, db_session, owner, other_member, operation):
    resource_id = await PRIVATE_OPERATIONS[operation].create_resource(db_session, owner)
    send_as_owner = await prepare_request(client, db_session, operation, caller=owner, resource_id=resource_id)
    send_as_other = await prepare_request(client, db_session, operation, caller=other_member, resource_id=resource_id)
    expected_rows = await dump_database(db_session)

    response = await send_as_other()

    assert response.status_code == PRIVATE_OPERATIONS[operation].refusal_status_code
    assert await dump_database(db_session) == expected_rows
    # Shows that the refusal was caused by the caller, and not by an invalid request.
    assert (await send_as_owner()).is_success


async def test_no_list_contains_another_members_private_data(app, client, db_session, owner, other_member):
    factories = [
        resources.create_received_proof,
        resources.create_rejected_proof,
        resources.create_received_application,
        resources.create_sent_application,
        resources.create_job_alert,
        resources.create_unread_notification,
        resources.create_transaction,
        resources.create_bank_account,
    ]
    private_values = [str(await create_resource(db_session, owner)) for create_resource in factories]
    private_values += [owner.email, owner.phone_number]
    await resources.create_listed_product(db_session, owner)
    headers = await sign_in(db_session, other_member)

    disclosures = []
    for operation in list_member_operations(app):
        if operation.startswith("GET ") and not PATH_PARAMETER.search(operation):
            response = await send_request(client, operation, headers)
            disclosures += [(operation, value) for value in private_values if value in response.text]

    assert disclosures == []


async def test_bulk_approval_ignores_a_proof_of_another_campaign(client, db_session, owner, other_member):
    submission = await create_submission(db_session, await create_campaign(db_session, owner))
    other_campaign = await create_campaign(db_session, other_member)
    headers = await sign_in(db_session, other_member)
    expected_rows = await dump_database(db_session)

    await client.post(
        f"/campaigns/{other_campaign.id}/approvals", json={"submissionIds": [str(submission.id)]}, headers=headers
    )

    assert await dump_database(db_session) == expected_rows


@pytest.mark.parametrize("purpose", ["proof", "cv", "verification"])
async def test_public_file_operations_serve_no_private_upload(client, db_session, context, owner, purpose):
    upload = await store_upload(db_session, context, owner, purpose)
    unsigned_path = f"/files/{upload.id}?expires=4102444800&signature={'0' * 64}"

    responses = [
        await client.get(path) for path in [f"/images/{upload.id}.jpg", f"/thumbnails/{upload.id}.webp", unsigned_path]
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
