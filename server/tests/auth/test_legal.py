import pytest

from ojaiki.reference_data.accounts import TERMS_VERSION


@pytest.mark.parametrize("document_name", ["terms", "privacy"])
async def test_public_page_shows_the_text_that_the_app_receives(client, document_name):
    document = (await client.get(f"/legal/{document_name}")).json()

    page = await client.get(f"http://testserver/{document_name}")

    assert document["version"] == TERMS_VERSION
    assert all(paragraph in page.text for section in document["sections"] for paragraph in section["paragraphs"])


@pytest.mark.parametrize("document_name", ["terms", "privacy"])
async def test_document_names_the_support_contact(client, settings, document_name):
    assert settings.support_email in (await client.get(f"/legal/{document_name}")).text


async def test_unknown_document_is_refused(client):
    assert (await client.get("/legal/cookies")).status_code == 422
