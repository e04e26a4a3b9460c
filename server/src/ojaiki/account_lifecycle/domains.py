from ojaiki.account_lifecycle import user_data as account
from ojaiki.campaigns import user_data as campaigns
from ojaiki.jobs import user_data as jobs
from ojaiki.marketplace import user_data as marketplace
from ojaiki.membership import user_data as membership
from ojaiki.moderation import user_data as moderation
from ojaiki.notifications import user_data as notifications
from ojaiki.payments import user_data as payments
from ojaiki.referrals import user_data as referrals
from ojaiki.service_profiles import user_data as service_profiles
from ojaiki.uploads import user_data as uploads
from ojaiki.verification_codes import user_data as verification_codes
from ojaiki.wallet import user_data as wallet

# In deletion order. Referrals, payments and campaigns are locked before the wallet, which `campaigns` locks. Reports
# are erased after the listings whose locks guard them, uploads expire after every release, and the account's email is
# erased after its last use.
USER_DATA_MODULES = {
    "referrals": referrals,
    "payments": payments,
    "campaigns": campaigns,
    "jobs": jobs,
    "marketplace": marketplace,
    "service_profiles": service_profiles,
    "moderation": moderation,
    "membership": membership,
    "wallet": wallet,
    "uploads": uploads,
    "notifications": notifications,
    "verification_codes": verification_codes,
    "account": account,
}
