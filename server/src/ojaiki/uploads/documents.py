from io import BytesIO
from zipfile import BadZipFile, ZipFile

from ojaiki.uploads.errors import InvalidFileError

PDF_CONTENT_TYPE = "application/pdf"
DOCX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
# PDF readers accept the signature anywhere in this many leading bytes.
PDF_HEADER_BYTES = 1024


def is_docx(content: bytes) -> bool:
    try:
        # Word Online names the main part document2.xml.
        return any(name.startswith("word/document") for name in ZipFile(BytesIO(content)).namelist())
    except (BadZipFile, NotImplementedError, ValueError):
        return False


def detect_document_type(content: bytes) -> str:
    if is_docx(content):
        return DOCX_CONTENT_TYPE
    if b"%PDF-" in content[:PDF_HEADER_BYTES]:
        return PDF_CONTENT_TYPE
    raise InvalidFileError("unsupported_document_type", "the content is neither PDF nor DOCX")
