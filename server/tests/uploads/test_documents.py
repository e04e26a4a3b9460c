from io import BytesIO
from zipfile import ZipFile

import pytest

from ojaiki.reference_data.uploads import MAX_DOCUMENT_BYTES
from tests.factories.uploads import build_image_bytes, build_pdf_bytes
from tests.factories.users import create_user, sign_in

LEGACY_DOC_BYTES = bytes.fromhex("d0cf11e0a1b11ae1").ljust(1024, b"\0")


def build_zip_bytes(entry_name):
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("[Content_Types].xml", "<Types/>")
        archive.writestr(entry_name, "<document/>")
    return buffer.getvalue()


@pytest.fixture
async def post_cv(client, db_session):
    headers = await sign_in(db_session, await create_user(db_session))
    return lambda file_name, content: client.post(
        "/uploads", data={"purpose": "cv"}, files={"file": (file_name, content)}, headers=headers
    )


@pytest.mark.parametrize(
    ("file_name", "content", "expected_file_name"),
    [
        ("MY CV.PDF", build_pdf_bytes(), "MY CV.pdf"),
        ("DOC-20270111-WA0001", build_pdf_bytes(), "DOC-20270111-WA0001.pdf"),
        ("Ọlá.pdf", build_zip_bytes("word/document.xml"), "Ọlá.docx"),
        ("Downloads/cv.docx", build_pdf_bytes(), "cv.pdf"),
    ],
    ids=["upper_case", "no_extension", "docx_named_pdf", "directory"],
)
async def test_document_type_is_decided_by_content(post_cv, file_name, content, expected_file_name):
    response = await post_cv(file_name, content)

    assert response.json()["fileName"] == expected_file_name


@pytest.mark.parametrize(
    "content",
    [build_image_bytes(), LEGACY_DOC_BYTES, build_zip_bytes("xl/workbook.xml"), b""],
    ids=["image", "doc", "xlsx", "empty"],
)
async def test_other_content_is_refused(post_cv, content):
    response = await post_cv("cv.pdf", content)

    assert response.json()["fieldErrors"] == {"file": "unsupported_document_type"}


async def test_document_of_exactly_5_mb_is_accepted(post_cv):
    response = await post_cv("cv.pdf", build_pdf_bytes(MAX_DOCUMENT_BYTES))

    assert response.json()["sizeBytes"] == 5 * 2**20


async def test_document_over_5_mb_is_refused(post_cv):
    response = await post_cv("cv.pdf", build_pdf_bytes(MAX_DOCUMENT_BYTES + 1))

    assert response.json()["fieldErrors"] == {"file": "file_too_large"}
