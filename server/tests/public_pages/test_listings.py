from html.parser import HTMLParser

import pytest

from ojaiki.core.clock import get_current_time
from ojaiki.users.models import UserStatus
from tests.factories.jobs import create_job
from tests.factories.marketplace import create_product
from tests.factories.service_profiles import create_service_profile
from tests.factories.users import create_member

ORIGIN = "http://testserver"
PHONE_NUMBER = "+2348030000001"
FACTORIES_BY_SECTION = {"products": create_product, "jobs": create_job, "profiles": create_service_profile}


class ParsedPage(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.tag_names, self.texts, self.open_graph = set(), [], {}
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.tag_names.add(tag)
        attributes = dict(attrs)
        if "property" in attributes:
            self.open_graph[attributes["property"]] = attributes["content"]

    def handle_data(self, data):
        self.texts.append(data)


@pytest.fixture
async def owner(db_session):
    return await create_member(db_session, phone_number=PHONE_NUMBER, contact_email="shop@example.com")


@pytest.fixture(params=FACTORIES_BY_SECTION)
def create_listing_url(request, db_session, owner):
    """An async function that creates a listing and returns its link. Runs a test for each kind of listing."""

    async def create_listing_url(**columns):
        listing = await FACTORIES_BY_SECTION[request.param](db_session, owner, **columns)
        return f"{ORIGIN}/{request.param}/{listing.id}"

    return create_listing_url


async def test_product_page_has_open_graph_tags(client, db_session):
    product = await create_product(db_session, title="Leather sofa", price_kobo=38_500_000)

    response = await client.get(f"{ORIGIN}/products/{product.id}")

    assert ParsedPage(response.text).open_graph == {
        "og:site_name": "Ojaiki",
        "og:type": "website",
        "og:url": f"{ORIGIN}/products/{product.id}",
        "og:title": "Leather sofa",
        "og:description": "₦385,000 · Used · Lekki, Lagos",
        "og:image": f"{ORIGIN}/api/v1/images/{product.photo_ids[0]}.jpg",
    }


async def test_sold_product_page_says_sold(client, db_session):
    product = await create_product(db_session, status="sold")

    response = await client.get(f"{ORIGIN}/products/{product.id}")

    assert ParsedPage(response.text).open_graph["og:description"].startswith("Sold")


async def test_job_page_states_the_salary(client, db_session):
    job = await create_job(db_session, salary_min_kobo=45_000_000, salary_max_kobo=60_000_000, salary_period="month")

    response = await client.get(f"{ORIGIN}/jobs/{job.id}")

    assert ParsedPage(response.text).open_graph["og:description"].endswith("₦450,000 – ₦600,000 per month")


async def test_page_links_to_the_same_path_in_the_app(client, create_listing_url):
    url = await create_listing_url()

    assert f'href="{url.replace(ORIGIN, "ojaiki:/")}"' in (await client.get(url)).text


async def test_markup_in_title_stays_text(client, create_listing_url):
    title = '"><script>alert(1)</script><b>Sofa & chair</b>'

    page = ParsedPage((await client.get(await create_listing_url(title=title))).text)

    assert page.tag_names.isdisjoint({"script", "b"})
    assert title in page.texts
    assert page.open_graph["og:title"] == title


async def test_page_has_no_contact_details(client, create_listing_url):
    response = await client.get(await create_listing_url())

    assert response.status_code == 200
    assert PHONE_NUMBER.removeprefix("+234") not in response.text
    assert "@example.com" not in response.text


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("Sofa, call 08030000001 today", "Sofa, call … today"),
        ("Sofa 0803 000 0001", "Sofa …"),
        ("Sofa +234 (0) 803-000-0001", "Sofa …"),
        ("Sofa ada.shop@example.com", "Sofa …"),
        ("Camry 2008 2009 2010, 85000 km, ₦7,500,000", "Camry 2008 2009 2010, 85000 km, ₦7,500,000"),
    ],
)
async def test_contact_details_typed_in_a_title_are_redacted(client, db_session, title, expected_title):
    product = await create_product(db_session, title=title)

    response = await client.get(f"{ORIGIN}/products/{product.id}")

    assert ParsedPage(response.text).open_graph["og:title"] == expected_title


async def test_number_typed_in_a_company_name_is_redacted(client, db_session):
    job = await create_job(db_session, company_name="Ada Stores 08030000001")

    assert "8030000001" not in (await client.get(f"{ORIGIN}/jobs/{job.id}")).text


async def test_hidden_listing_is_unavailable(client, create_listing_url):
    assert (await client.get(await create_listing_url(hidden_at=get_current_time()))).status_code == 404


async def test_listing_of_suspended_owner_is_unavailable(client, db_session, owner, create_listing_url):
    url = await create_listing_url()
    owner.status = UserStatus.SUSPENDED
    await db_session.commit()

    assert (await client.get(url)).status_code == 404


async def test_truncated_link_gets_the_unavailable_page(client):
    response = await client.get(f"{ORIGIN}/products/3f2a9c")

    assert "No longer available" in ParsedPage(response.text).texts


async def test_android_association_comes_from_settings(client, monkeypatch):
    monkeypatch.setenv("APP_LINK_ANDROID_PACKAGE_NAME", "com.example.app")
    monkeypatch.setenv("APP_LINK_ANDROID_CERTIFICATE_FINGERPRINTS", '["AB:CD"]')

    [statement] = (await client.get(f"{ORIGIN}/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.app",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


async def test_ios_association_comes_from_settings(client, monkeypatch):
    monkeypatch.setenv("APP_LINK_IOS_APP_IDS", '["TEAM123456.com.example.app"]')

    [details] = (await client.get(f"{ORIGIN}/.well-known/apple-app-site-association")).json()["applinks"]["details"]

    assert details["appIDs"] == ["TEAM123456.com.example.app"]
    assert {"/": "/products/*"} in details["components"]
