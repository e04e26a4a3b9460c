from enum import StrEnum

from ojaiki.core.schemas import MAX_AMOUNT_KOBO, ApiModel
from ojaiki.core.settings import Settings

MAX_PRODUCT_PHOTO_COUNT = 8
MIN_PRODUCT_TITLE_LENGTH = 3
MAX_PRODUCT_TITLE_LENGTH = 80
MAX_PRODUCT_DESCRIPTION_LENGTH = 2000


class ProductCategory(StrEnum):
    PHONES = "phones"
    COMPUTERS = "computers"
    HOME = "home"
    FASHION = "fashion"
    ELECTRONICS = "electronics"
    POWER = "power"
    VEHICLES = "vehicles"
    BEAUTY = "beauty"
    CHILDREN = "children"
    SPORT = "sport"
    FOOD = "food"
    EQUIPMENT = "equipment"
    PROPERTY = "property"
    OTHER = "other"


PRODUCT_CATEGORY_LABELS = {
    ProductCategory.PHONES: "Phones",
    ProductCategory.COMPUTERS: "Computers",
    ProductCategory.HOME: "Home",
    ProductCategory.FASHION: "Fashion",
    ProductCategory.ELECTRONICS: "Electronics",
    ProductCategory.POWER: "Power",
    ProductCategory.VEHICLES: "Vehicles",
    ProductCategory.BEAUTY: "Beauty",
    ProductCategory.CHILDREN: "Children",
    ProductCategory.SPORT: "Sport",
    ProductCategory.FOOD: "Food and farm",
    ProductCategory.EQUIPMENT: "Equipment",
    ProductCategory.PROPERTY: "Property",
    ProductCategory.OTHER: "Other",
}


class ProductCategoryOption(ApiModel):
    value: ProductCategory
    label: str


class MarketplaceReference(ApiModel):
    categories: list[ProductCategoryOption]
    max_photo_count: int = MAX_PRODUCT_PHOTO_COUNT
    max_title_length: int = MAX_PRODUCT_TITLE_LENGTH
    max_description_length: int = MAX_PRODUCT_DESCRIPTION_LENGTH
    max_price_kobo: int = MAX_AMOUNT_KOBO


def build_marketplace_reference(settings: Settings) -> MarketplaceReference:
    return MarketplaceReference(
        categories=[ProductCategoryOption(value=value, label=label) for value, label in PRODUCT_CATEGORY_LABELS.items()]
    )
