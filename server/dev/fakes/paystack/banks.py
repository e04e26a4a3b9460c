from typing import Any

BANK_NAMES_AND_CODES = [
    ("Access Bank", "044"), ("Access Bank (Diamond)", "063"), ("ALAT by WEMA", "035A"), ("Carbon", "565"),
    ("Ecobank Nigeria", "050"), ("Fairmoney Microfinance Bank", "51318"), ("Fidelity Bank", "070"),
    ("First Bank of Nigeria", "011"), ("First City Monument Bank", "214"), ("Globus Bank", "00103"),
    ("Guaranty Trust Bank", "058"), ("Jaiz Bank", "301"), ("Keystone Bank", "082"), ("Kuda Bank", "50211"),
    ("Lotus Bank", "303"), ("Moniepoint MFB", "50515"), ("OPay Digital Services Limited (OPay)", "999992"),
    ("Paga", "100002"), ("PalmPay", "999991"), ("Polaris Bank", "076"), ("Providus Bank", "101"),
    ("Stanbic IBTC Bank", "221"), ("Standard Chartered Bank", "068"), ("Sterling Bank", "232"), ("TAJ Bank", "302"),
    ("Union Bank of Nigeria", "032"), ("United Bank For Africa", "033"), ("Unity Bank", "215"),
    ("VFD Microfinance Bank Limited", "566"), ("Wema Bank", "035"), ("Zenith Bank", "057"),
]  # fmt: skip

# The last four rows are the kinds that a client must drop.
BANKS: list[dict[str, Any]] = [
    *({"name": name, "code": code, "active": True, "is_deleted": None} for name, code in BANK_NAMES_AND_CODES),
    {"name": "Zenith Bank Plc", "code": "057", "active": True},
    {"name": "Inactive Bank", "code": "901", "active": False},
    {"name": "Deleted Bank", "code": "902", "active": True, "is_deleted": True},
    {"name": "Collections Only Bank", "code": "903", "active": True, "supports_transfer": False},
]
# Smaller than the real maximum of 100, so that this short list still needs the cursor.
MAX_BANK_PAGE_SIZE = 20

ACCOUNT_NAMES = ["ADEBAYO FOLASADE GRACE", "MOHAMMED SANI USMAN", "OKONKWO CHIDI PETER", "BASSEY EDIDIONG JOY"]
UNKNOWN_ACCOUNT_SUFFIX = "999"
