from typing import Annotated

from pydantic import AfterValidator, Field

from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.core.settings import Settings
from ojaiki.reference_data.location_names import CITIES_BY_STATE, CITY_ALIASES, STATE_ALIASES

STATE_NAMES = list(CITIES_BY_STATE)
MAX_CITY_LENGTH = 60


def validate_state_name(state: str) -> str:
    if state not in CITIES_BY_STATE:
        raise ValueError("state is not one of the names in /reference-data")
    return state


StateName = Annotated[str, Field(json_schema_extra={"enum": [*STATE_NAMES]}), AfterValidator(validate_state_name)]
# Any text, because a town that is not listed may be typed.
CityName = Annotated[CleanText, Field(min_length=1, max_length=MAX_CITY_LENGTH)]


def list_location_keywords(state: str | None, city: str | None) -> list[str]:
    """Return the names and aliases by which a search finds a listing in `city`, `state`."""
    state_names = [state, *STATE_ALIASES.get(state, [])] if state else []
    city_names = [city, *CITY_ALIASES.get(city, [])] if city else []
    return city_names + state_names


class City(ApiModel):
    name: str
    aliases: list[str]


class State(ApiModel):
    name: str
    aliases: list[str]
    cities: list[City]


class LocationsReference(ApiModel):
    states: list[State]
    max_city_length: int


STATES = [
    State(
        name=state,
        aliases=STATE_ALIASES.get(state, []),
        cities=[City(name=city, aliases=CITY_ALIASES.get(city, [])) for city in cities.split(", ")],
    )
    for state, cities in CITIES_BY_STATE.items()
]


def build_locations_reference(settings: Settings) -> LocationsReference:
    return LocationsReference(states=STATES, max_city_length=MAX_CITY_LENGTH)
