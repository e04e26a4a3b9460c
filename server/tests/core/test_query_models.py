from enum import StrEnum

import pytest

from ojaiki.core.query_models import describe_parameters
from ojaiki.core.schemas import ApiModel
from tests.factories.users import create_user, sign_in


class Order(StrEnum):
    NEWEST = "newest"


class Filters(ApiModel):
    sort_order: Order | None = None


def test_parameter_is_described_in_camel_case_with_its_enum_values():
    [parameter] = describe_parameters(Filters)

    assert (parameter["name"], parameter["schema"]["anyOf"][0]["enum"]) == ("sortOrder", ["newest"])


@pytest.mark.parametrize(
    ("query_string", "expected_errors"),
    [("minPriceKobo=-1", {"minPriceKobo": "too_small"}), ("limit=51", {"limit": "too_large"})],
)
async def test_invalid_parameter_is_named_in_the_error(client, db_session, query_string, expected_errors):
    headers = await sign_in(db_session, await create_user(db_session))

    response = await client.get(f"/products?{query_string}", headers=headers)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected_errors)


@pytest.mark.parametrize("path", ["/jobs", "/products", "/service-profiles", "/tasks"])
async def test_authentication_precedes_parameter_validation(client, path):
    response = await client.get(f"{path}?limit=51")

    assert response.status_code == 401
