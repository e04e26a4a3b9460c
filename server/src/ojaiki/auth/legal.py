import tomllib
from functools import cache
from importlib.resources import files
from typing import Literal

from ojaiki.core.schemas import ApiModel
from ojaiki.reference_data.accounts import TERMS_VERSION

DocumentName = Literal["terms", "privacy"]


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ApiModel):
    title: str
    version: str
    summary: str
    sections: list[LegalSection]


@cache
def load_legal_document(document_name: DocumentName, *, support_email: str) -> LegalDocument:
    source = files("ojaiki.auth").joinpath("legal_documents", f"{document_name}.toml").read_text(encoding="utf-8")
    return LegalDocument(version=TERMS_VERSION, **tomllib.loads(source.format(support_email=support_email)))
