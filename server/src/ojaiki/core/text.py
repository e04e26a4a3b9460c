import re
import unicodedata

# Control characters other than tab and newline, zero-width spaces, direction marks and lone surrogates.
# U+200C and U+200D stay, because emoji sequences and some scripts need them.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ud800-\udfff]"
)
JOINER_CHARACTERS = re.compile(r"[\u200c\u200d]")


def clean_text(text: str) -> str:
    """Return `text` as typed, without outer whitespace or invisible characters. Use it for text that is displayed."""
    return INVISIBLE_CHARACTERS.sub("", text).strip()


def normalize_text(text: str) -> str:
    """Return the NFKC form of `clean_text(text)`, without joiners. Use it for text that is parsed or compared."""
    return unicodedata.normalize("NFKC", JOINER_CHARACTERS.sub("", clean_text(text))).strip()
