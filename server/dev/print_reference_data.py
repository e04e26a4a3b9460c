"""Prints GET /reference-data, which the app's tests use as a fixture."""

from dev.settings import DevSettings
from ojaiki.reference_data.router import build_reference_data

print(build_reference_data(DevSettings()).model_dump_json(by_alias=True))
