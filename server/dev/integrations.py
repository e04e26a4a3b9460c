from dev.fakes.file_storage import build_dev_file_storage
from dev.fakes.google import build_dev_google
from dev.fakes.mail import build_dev_mailer
from dev.fakes.paystack import build_dev_paystack
from dev.fakes.push import build_dev_push_sender
from dev.fakes.stores import build_dev_stores
from dev.settings import DevSettings
from ojaiki.integrations.context import Integrations


def build_dev_integrations(settings: DevSettings) -> Integrations:
    return Integrations(
        paystack=build_dev_paystack(settings),
        stores=build_dev_stores(settings),
        google=build_dev_google(settings),
        mailer=build_dev_mailer(settings),
        push_sender=build_dev_push_sender(settings),
        file_storage=build_dev_file_storage(settings),
    )
