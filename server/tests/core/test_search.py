from datetime import timedelta

import pytest
from sqlalchemy import func, select, true

from ojaiki.core import search_ranking
from ojaiki.core.clock import get_current_time
from ojaiki.core.pagination import PageRequest
from ojaiki.core.search import SearchStatement
from ojaiki.core.search_models import SearchSection
from ojaiki.core.search_text import split_words
from ojaiki.jobs.models import Job
from tests.factories.jobs import create_job
from tests.factories.users import create_member

# For each section, the queries and the only title that each must find among all of the section's titles.
EXPECTED_TITLES = {
    SearchSection.MARKETPLACE: {
        "Haier refrigerator": ["fridge", "fridges", "refridgerator"],
        "Firman generator": ["gen", "genarator", "GENERATORS", "gen for sale", "firm"],
        "Samsung television": ["tv", "T.V", "samsng", "televison"],
        "Bajaj motorcycle": ["okada", "ọ̀kadà"],
        "TVR tricycle": ["keke", "keke napep"],
        "Hisense A/C": ["ac", "air conditioner"],
        "Tokunbo Corolla": ["fairly used corolla", "uk used corola"],
        "UK used iPhone 13": ["iphone13", "tokunbo iphone", "ｉＰｈｏｎｅ\u200b 13", "iphnoe"],
        "Dell 11th gen laptop 256GB": ["256 gb", "11th generation"],
        "Never used blender": ["blender"],
        "General goods": ["general"],
        "Aṣọ òkè": ["aso oke", "asooke"],
    },
    SearchSection.DIRECTORY: {
        "Plumbing services": ["plumber", "plummer", "plumbers near me"],
        "Fashion designer": ["tailor"],
        "Electrical works": ["electrician", "eletrician"],
        "Tyre repair": ["vulcanizer", "vulcaniser"],
        "P.O.P ceiling": ["pop"],
        "Popcorn": ["popcorn"],
        "Carpenter": ["capenter", "carp", "carpentry"],
        "Sa'adu Ɗanƙano": ["saadu dankano"],
    },
    SearchSection.JOBS: {
        "IT support": ["IT", "it", "I.T.", "ict"],
        "Corper": ["NYSC", "corps member"],
        "Delivery rider": ["dispatch rider", "dispach rider", "dispatch riders needed"],
        "C# developer": ["c#", "C# dev"],
        "C++ developer": ["c++"],
        "ASP.NET lead": [".net"],
        "Generator technician": ["gen"],
        "General manager": ["general manager jobs in Lagos State"],
        "A/C installer": ["ac"],
        "Accountant": ["acountant", "bookkeeper"],
        "Legal intern": ["internship"],
        "International buyer": ["international"],
        "Driver": ["drvier", "driver vacancy"],
    },
}


async def search_jobs(db_session, query, page=None, is_ranked=True):
    return await SearchStatement(select(Job.title), model=Job, condition=true(), is_ranked=is_ranked).fetch_page(
        db_session, {}, query=query, page=page or PageRequest(), build_item=lambda row: row["title"]
    )


async def create_listings(db_session, titles):
    poster = await create_member(db_session)
    for title in titles:
        await create_job(db_session, poster, title=title, description="It is useful, and we generate value from it.")


@pytest.mark.parametrize("section", SearchSection)
async def test_each_query_finds_only_its_listing(db_session, monkeypatch, section):
    monkeypatch.setattr(Job, "search_section", section)
    await create_listings(db_session, EXPECTED_TITLES[section])
    expected_results = {query: [title] for title, queries in EXPECTED_TITLES[section].items() for query in queries}

    assert {query: (await search_jobs(db_session, query)).items for query in expected_results} == expected_results


@pytest.mark.parametrize("query", ["tokunbo", "fairly used", "uk used"])
async def test_terms_for_used_items_find_each_other(db_session, monkeypatch, query):
    monkeypatch.setattr(Job, "search_section", SearchSection.MARKETPLACE)
    used_titles = ["Tokunbo Camry", "Fairly used sofa", "UK-used iPad", "Used desk"]
    await create_listings(db_session, [*used_titles, "Never used blender", "New fan"])

    assert sorted((await search_jobs(db_session, query)).items) == sorted(used_titles)


@pytest.mark.parametrize("query", ["gen", "ac", "pop", "c#"])
async def test_abbreviation_is_not_corrected_to_a_longer_word(db_session, query):
    await create_listings(db_session, ["General manager", "Accountant", "Popcorn seller", "C++ developer"])

    assert (await search_jobs(db_session, query)).items == []


async def test_corrected_query_is_reported(db_session):
    await create_listings(db_session, ["Carpenter"])

    assert (await search_jobs(db_session, "Capenter Ikeja")).corrected_query == "carpenter ikeja"


async def test_query_with_matches_is_not_corrected(db_session):
    await create_listings(db_session, ["Waiter", "Writer"])

    page = await search_jobs(db_session, "waiter")

    assert (page.items, page.corrected_query) == (["Waiter"], None)


async def test_title_match_ranks_above_newer_description_match(db_session):
    await create_job(db_session, title="Cashier")
    await create_job(db_session, title="Supervisor", description="You will train each new cashier.")

    assert (await search_jobs(db_session, "cashier")).items == ["Cashier", "Supervisor"]


@pytest.mark.parametrize("match_count", [7, 8, 9])
async def test_pages_return_each_match_once_across_ranking_windows(db_session, monkeypatch, match_count):
    monkeypatch.setattr(search_ranking, "RANKING_WINDOW_SIZE", 4)
    expected_titles = [f"{'Cashier ' * (1 + index % 3)}{index}" for index in range(match_count)]
    await create_listings(db_session, expected_titles)

    page = await search_jobs(db_session, "cashier", PageRequest(limit=3))
    titles = page.items
    await create_listings(db_session, ["Cashier posted between two pages"])
    while page.next_cursor:
        page = await search_jobs(db_session, "cashier", PageRequest(page.next_cursor, limit=3))
        titles += page.items

    assert sorted(titles) == sorted(expected_titles)


@pytest.mark.parametrize("is_ranked", [True, False])
async def test_pages_return_equal_matches_newest_first_across_periods(db_session, monkeypatch, is_ranked):
    monkeypatch.setattr(search_ranking, "RANKING_WINDOW_SIZE", 4)
    poster = await create_member(db_session)
    ages_in_days = [-2, 0, 0.001, 1, 7, 8, 9, 15, 16, 23, 24, 25, 40, 41, 400, 3000]
    expected_titles = [f"Cashier {index}" for index in range(len(ages_in_days))]
    for title, age_in_days in reversed(list(zip(expected_titles, ages_in_days, strict=True))):
        job = await create_job(db_session, poster, title=title)
        job.created_at = get_current_time() - timedelta(days=age_in_days)
    await db_session.commit()

    page = await search_jobs(db_session, "cashier", PageRequest(limit=4), is_ranked)
    titles = page.items
    while page.next_cursor:
        page = await search_jobs(db_session, "cashier", PageRequest(page.next_cursor, limit=3), is_ranked)
        titles += page.items

    assert titles == expected_titles


@pytest.mark.parametrize("day_offset", range(16))
async def test_each_day_is_in_exactly_one_searched_period(db_session, day_offset):
    times = [get_current_time() - timedelta(days=day_offset + age_in_days) for age_in_days in range(60)]
    searched_periods = list(await db_session.scalars(select(func.list_search_periods(times[0], times[-1]))))

    periods_by_time = (await db_session.execute(select(*map(func.list_row_periods, times)))).one()

    assert {sum(map(searched_periods.count, periods)) for periods in periods_by_time} == {1}


async def test_phrase_synonym_requires_adjacent_words(db_session):
    await create_listings(db_session, ["Front desk officer", "Desk maker, front room"])

    assert (await search_jobs(db_session, "receptionist")).items == ["Front desk officer"]


async def test_query_of_stop_words_finds_nothing(db_session):
    await create_listings(db_session, ["Head of the school"])

    assert (await search_jobs(db_session, "of the")).items == []


async def test_listing_with_the_longest_indexable_word_is_found(db_session):
    await create_job(db_session, title="Cashier", description="x" * 2046)

    assert (await search_jobs(db_session, "cashier")).items == ["Cashier"]


def test_split_words_removes_tsquery_operators():
    assert split_words("a:* & !(b | 'c') <-> d\\") == ["a", "b", "c", "d"]
