"""Lists and calls the API's operations, each named like "GET /products/{product_id}"."""

import re
from uuid import uuid4

from tests.factories.users import add_idempotency_key

PATH_PARAMETER = re.compile(r"{\w+}")
PUBLIC_OPERATIONS = {
    "POST /auth/sign-up",
    "POST /auth/sign-in",
    "POST /auth/password-reset/code",
    "POST /auth/password-reset",
    "POST /auth/google/sign-in",
    "POST /auth/google/sign-up",
    "POST /auth/google/link/code",
    "POST /auth/google/link",
    "POST /staff/sign-in-code",
    "POST /staff/sign-in",
    "GET /legal/{document_name}",
    "GET /reference-data",
    # These serve only the photos of listings.
    "GET /images/{upload_id}.jpg",
    "GET /thumbnails/{upload_id}.webp",
    # The URL's signature is the credential.
    "GET /files/{upload_id}",
}


def list_operations(app):
    """Return the operations of the document that is saved as openapi.json."""
    return {
        f"{method.upper()} {path.removeprefix('/api/v1')}"
        for path, path_item in app.openapi()["paths"].items()
        for method in path_item
    }


def is_staff_operation(operation):
    return operation.split()[1].startswith("/staff/")


async def send_request(client, operation, headers, *, resource_id=None, body=None):
    method, path = operation.split()
    url = PATH_PARAMETER.sub(str(resource_id or uuid4()), path)
    return await client.request(method, url, json=body, headers=add_idempotency_key(headers))
