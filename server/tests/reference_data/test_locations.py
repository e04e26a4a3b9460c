from ojaiki.reference_data.location_names import CITY_ALIASES, STATE_ALIASES
from ojaiki.reference_data.locations import STATE_NAMES, STATES


async def test_reference_data_lists_36_states_and_the_fct_with_their_cities(client):
    states = (await client.get("/reference-data")).json()["locations"]["states"]

    assert len(states) == 37
    assert min(len(state["cities"]) for state in states) >= 5


def test_every_alias_names_a_listed_location():
    assert set(STATE_ALIASES) <= set(STATE_NAMES)
    assert set(CITY_ALIASES) <= {city.name for state in STATES for city in state.cities}
