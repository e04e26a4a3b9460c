import pytest

from ojaiki.core.scam_detection import detect_scam_request


@pytest.mark.parametrize(
    "text",
    [
        "A registration fee of ₦5,000 applies.",
        "REG. FEE: 2k",
        "Pay N2,500 for the form and start on Monday",
        "No experience needed, just pay 3k to apply",
        "No experience needed. Training fee is 5000",
        "No experience needed pay 3k to apply",
        "no work experience required send ur bvn",
        "No scam no stress registration fee is 2k",
        "NO REGISTRATION FEE only send your BVN",
        "Reply with your password",
        "Pay just 3k to apply",
        "Make a 50% deposit to reserve it",
        "Deposit of ₦20,000 before viewing",
        "Payment before delivery only",
        "Send your B.V.N and account number",
        "Drop the OTP you receive in the comment",
        "BVN is required",
        "Forward the 6-digit code to me",
        "ｓｅｎｄ ｙｏｕｒ ＢＶＮ",
        "send your O\u200bTP",
        "Abeg you go pay small token fee",
    ],
)
def test_request_for_money_or_secret_is_detected(text):
    assert detect_scam_request("A title", None, text)


@pytest.mark.parametrize(
    "text",
    [
        "No registration fee.",
        "We will never ask for your BVN or OTP.",
        "Don’t pay before delivery",
        "No experience needed and no training fee",
        "No BVN required",
        "Help users to reset a password",
        "Pay on delivery. Delivery fee depends on your area.",
        "Cashier to record deposits and withdrawals",
        "Backend developer to build OTP login and BVN verification",
        "We pay ₦150,000 monthly",
        "My fee is ₦5,000 per visit",
        "Fireproof safe deposit box",
        "Coffee machine, barely used",
        "",
    ],
)
def test_ordinary_text_is_not_detected(text):
    assert not detect_scam_request(text)
