"""Reads the sample photographs that the @vendure/create package ships."""

from dev.settings import REPOSITORY_DIRECTORY

PHOTO_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules" / "@vendure" / "create" / "assets" / "images"


def read_photo(photo_name: str) -> bytes:
    return (PHOTO_DIRECTORY / f"{photo_name}-unsplash.jpg").read_bytes()
