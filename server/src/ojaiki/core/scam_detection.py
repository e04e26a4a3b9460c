"""Detects text that asks its reader for an advance fee, a deposit, or a banking secret."""

import re

from ojaiki.core.text import normalize_text

AMOUNT = r"(?:(?:₦|#|\bn|\bngn) ?\d[\d,.]*k?|\b\d[\d,.]* ?(?:k|naira)\b|\b\d{1,3},?000\b)"
FEE_REASON = (
    r"(?:reg\.?|registration|application|processing|form|training|commitment|activation|verification|screening|"
    r"interview|clearance|acceptance|admin|administrative|onboarding|joining|uniform|medical|reservation|"
    r"refundable|upfront|advance|token)"
)
TRANSFER_VERB = r"\b(?:pay|send|transfer|deposit)\b"
WORDS = r"(?: \S+){0,5}? "

ADVANCE_PAYMENT_PATTERNS = [
    rf"\b{FEE_REASON} (?:fees?|deposit)\b",
    rf"(?:{TRANSFER_VERB}|\bmake\b|\brequires?\b){WORDS}deposit\b",
    rf"\bdeposit (?:of )?{AMOUNT}|\bdeposit (?:is )?(?:required|needed|first|before)\b",
    r"\b(?:pay|send|transfer) (?:an?|the) (?:\S+ )?(?:fee|token)\b",
    rf"{TRANSFER_VERB} (?:only |just )?{AMOUNT} (?:\S+ )?(?:to (?:apply|register|secure|activate|unlock|reserve|"
    rf"get started|claim)|for (?:the |your )?(?:{FEE_REASON}|id card)|first|before)\b",
    rf"\b(?:pay|payment|transfer)\b{WORDS}before (?:delivery|dispatch|inspection|(?:the |your )?interview)\b",
    r"\b(?:pay|send (?:the )?money) (?:first|upfront|in advance)\b",
]
SECRET = (
    r"\b(?:b\.?v\.?n|o\.?t\.?p|cvv|bank verification number|one time (?:password|pin|code)|"
    r"(?:atm|card|bank|transfer) (?:pin|details|password)|(?:verification|whatsapp|6 digit) code)\b"
)
REQUEST_VERB = (
    r"\b(?:send|share|provide|submit|give|drop|forward|enter|include|attach|tell|text|dm|bring|need|require|reply)s?\b"
)
SECRET_REQUEST_PATTERNS = [
    rf"{REQUEST_VERB}{WORDS}{SECRET}",
    rf"{REQUEST_VERB}{WORDS}(?:your|ur) (?:\S+ )?(?:password|login details)\b",
    rf"\b(?:your|ur|their) {SECRET}",
    rf"{SECRET}(?: \S+){{0,3}}? (?:required|needed|compulsory|mandatory)\b",
]
REQUEST_PATTERN = re.compile("|".join([*ADVANCE_PAYMENT_PATTERNS, *SECRET_REQUEST_PATTERNS]))
# In unpunctuated text, "no experience" precedes a request without denying it.
REASSURANCE = r"(?:\w+ )?(?:experience|qualifications?|certificates?|degree|skills?|scam|stress|wahala)\b"
NEGATION_PATTERN = re.compile(
    rf"\b(?:no(?! {REASSURANCE})|not|never|without|zero|free of|don['’]?t|won['’]?t|beware)\b"
)
# The punctuation in "B.V.N", "5,000" and "reg. fee" does not end a clause.
CLAUSE_SEPARATOR = re.compile(rf"(?<!\breg)[.,](?=\s|$)|[!?;\n]|\bbut\b|\b(?:just|only)\b(?! {AMOUNT})")


def is_scam_request(clause: str) -> bool:
    clause = " ".join(re.sub(r"[-:*_()]", " ", clause).split())
    match = REQUEST_PATTERN.search(clause)
    return match is not None and not NEGATION_PATTERN.search(clause[: match.end()])


def detect_scam_request(*texts: str | None) -> bool:
    """Return whether a text asks for money or a secret. A denial, such as "no registration fee", does not count."""
    text = normalize_text("\n".join(filter(None, texts))).casefold()
    return any(is_scam_request(clause) for clause in CLAUSE_SEPARATOR.split(text))
