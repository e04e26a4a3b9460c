from collections.abc import Iterable, Set
from difflib import get_close_matches

from sqlalchemy import ARRAY, Text, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.database import DatabaseSession
from ojaiki.core.search_models import SearchSection, SearchWord
from ojaiki.core.search_synonyms import GENERIC_WORDS, SYNONYM_WORDS

# A shorter word is usually an abbreviation, and is one edit away from many unrelated words.
MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 30
CANDIDATES_PER_WORD = 10
# The difflib ratio of a five-letter word with one wrong letter.
MIN_SIMILARITY = 0.8


def is_correctable(word: str) -> bool:
    return word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH


async def record_words(db_session: DatabaseSession, *, section: SearchSection, words: Iterable[str]) -> None:
    # Sorted, so that concurrent transactions wait for each other's new words in one order and cannot deadlock.
    sorted_words = sorted(set(filter(is_correctable, words)))
    rows = select(literal(section.value), func.unnest(literal(sorted_words, ARRAY(Text))))
    await db_session.execute(insert(SearchWord).from_select(["section", "word"], rows).on_conflict_do_nothing())


def list_transpositions(word: str) -> list[str]:
    return [word[:index] + word[index + 1] + word[index] + word[index + 2 :] for index in range(len(word) - 1)]


async def fetch_similar_words(db_session: DatabaseSession, *, section: SearchSection, words: Set[str]) -> set[str]:
    section_words = select(SearchWord.word).where(SearchWord.section == section)
    trigram_matches = [
        section_words.where(SearchWord.word.bool_op("%")(word))
        .order_by(func.similarity(SearchWord.word, word).desc(), SearchWord.word)
        .limit(CANDIDATES_PER_WORD)
        for word in words
    ]
    # Two swapped letters change four trigrams, which puts a short word below the trigram threshold.
    transpositions = [transposition for word in words for transposition in list_transpositions(word)]
    statement = union_all(*trigram_matches, section_words.where(SearchWord.word.in_(transpositions)))
    return set(await db_session.scalars(statement))


def choose_correction(word: str, vocabulary: Set[str]) -> str:
    """Return the shortest word of `vocabulary` that starts with `word`, else the most similar one, else `word`."""
    close_matches = get_close_matches(word, vocabulary, n=1, cutoff=MIN_SIMILARITY)
    completions = sorted((candidate for candidate in sorted(vocabulary) if candidate.startswith(word)), key=len)
    transpositions = [candidate for candidate in list_transpositions(word) if candidate in vocabulary]
    return [*completions, *close_matches, *transpositions, word][0]


async def correct_typos(db_session: DatabaseSession, *, section: SearchSection, words: list[str]) -> list[str]:
    """Replace each word that is in no listing and no synonym group of `section`. Runs at most one statement."""
    known_words = SYNONYM_WORDS[section] | GENERIC_WORDS[section]
    unknown_words = set(filter(is_correctable, words)) - known_words
    if not unknown_words:
        return words
    vocabulary = known_words | await fetch_similar_words(db_session, section=section, words=unknown_words)
    return [choose_correction(word, vocabulary) if word in unknown_words else word for word in words]
