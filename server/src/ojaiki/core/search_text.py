"""Splits listings and queries into the same words, before PostgreSQL stems them."""

import re
import unicodedata
from collections.abc import Iterable

from ojaiki.core.text import normalize_text

# Hausa's hooked letters have no Unicode decomposition. Apostrophes are removed, so that Sa'adu matches Saadu.
LETTER_FOLDING = str.maketrans("ɓɗƙƴ", "bdky", "'’‘ʼ`")
COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")
INITIALISM = re.compile(r"\b(?:[a-z][./&])+[a-z]\b")
REWRITE_RULES = [
    (re.compile(r"\bc ?\+\+"), " cplusplus "),
    (re.compile(r"\b([cf]) ?#(?!\d)"), r" \1sharp "),
    (re.compile(r"(?:(?<!\w)|(?<=\basp))\.net\b"), " dotnet "),
    (re.compile(r"(?<=\d),(?=\d{3})"), ""),
    (re.compile(r"(\d(?:st|nd|rd|th))\W*gen\b"), r"\1 generation"),
    (re.compile(r"\b(?:never|not)(?: been)? used\b"), "unused"),
    # iphone13 and 128gb are two words. A single letter stays with its number, as in s23 and 4k.
    (re.compile(r"(?<=[a-z]{2})(?=\d)|(?<=\d)(?=[a-z]{2})"), " "),
]
WORD = re.compile(r"[a-z0-9]+")
PRONOUN_IT = re.compile(r"\b[Ii]t\b")

# PostgreSQL neither stems nor discards a word that contains a digit. Without one, "it" is a stop word, and these
# pairs share a stem: used and useful, generator and generation, intern and international.
UNSTEMMED_LEXEMES = {
    "it": "it0",
    "used": "used0",
    "generator": "generator0",
    "generators": "generator0",
    "intern": "intern0",
    "interns": "intern0",
}


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents, tone marks or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", normalize_text(text).casefold())
    return COMBINING_MARKS.sub("", decomposed_text).translate(LETTER_FOLDING)


def split_words(text: str) -> list[str]:
    """Return the words of `text`. They contain only a-z and 0-9, so none is a tsquery operator."""
    folded_text = INITIALISM.sub(lambda match: "".join(WORD.findall(match[0])), fold_text(text))
    for pattern, replacement in REWRITE_RULES:
        folded_text = pattern.sub(replacement, folded_text)
    return WORD.findall(folded_text)


def split_prose_words(text: str) -> list[str]:
    """Return the words of sentences, in which only the upper-case IT names the profession."""
    return split_words(PRONOUN_IT.sub(" ", text))


def join_lexemes(words: Iterable[str], separator: str = " ") -> str:
    return separator.join(UNSTEMMED_LEXEMES.get(word, word) for word in words)
