from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings

MIN_FUNDING_KOBO = 100 * 100
MAX_FUNDING_KOBO = 10_000_000 * 100
MIN_WITHDRAWAL_KOBO = 1_000 * 100
DAILY_WITHDRAWAL_LIMIT_KOBO = 50_000 * 100
VERIFIED_DAILY_WITHDRAWAL_LIMIT_KOBO = 1_000_000 * 100
ACCOUNT_NUMBER_LENGTH = 10
PIN_LENGTH = 4
MAX_PIN_ATTEMPTS = 5

# Paystack's codes for the most used banks, in display order, with the names that people know them by.
POPULAR_BANK_NAMES = {
    "999992": "OPay",
    "999991": "PalmPay",
    "50515": "Moniepoint",
    "058": "GTBank",
    "044": "Access Bank",
    "011": "First Bank",
    "033": "UBA",
    "057": "Zenith Bank",
    "50211": "Kuda",
    "214": "FCMB",
}
# At these banks an account number is the holder's phone number without its leading zero.
PHONE_NUMBER_BANK_CODES = {"999992", "999991", "50515"}


class MoneyReference(ApiModel):
    min_funding_kobo: int = MIN_FUNDING_KOBO
    max_funding_kobo: int = MAX_FUNDING_KOBO
    min_withdrawal_kobo: int = MIN_WITHDRAWAL_KOBO
    verified_daily_withdrawal_limit_kobo: int = VERIFIED_DAILY_WITHDRAWAL_LIMIT_KOBO
    account_number_length: int = ACCOUNT_NUMBER_LENGTH
    pin_length: int = PIN_LENGTH


def build_money_reference(settings: Settings) -> MoneyReference:
    return MoneyReference()
