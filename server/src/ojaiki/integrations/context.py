from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from ojaiki.core.context import CoreContext
from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import Dispatcher
from ojaiki.integrations.file_storage import FileStorage, build_file_storage
from ojaiki.integrations.google import GoogleTokenVerifier, build_google
from ojaiki.integrations.mail import Mailer, build_mailer
from ojaiki.integrations.paystack import PaystackClient, build_paystack
from ojaiki.integrations.push import PushSender, build_push_sender
from ojaiki.integrations.stores import StoreVerifiers, build_stores


@dataclass(frozen=True)
class Integrations:
    """The external systems, which an entry point constructs and passes to the API or the worker."""

    paystack: PaystackClient
    stores: StoreVerifiers
    google: GoogleTokenVerifier
    mailer: Mailer
    push_sender: PushSender
    file_storage: FileStorage


def build_integrations(settings: Settings) -> Integrations:
    return Integrations(
        paystack=build_paystack(settings),
        stores=build_stores(settings),
        google=build_google(settings),
        mailer=build_mailer(settings),
        push_sender=build_push_sender(settings),
        file_storage=build_file_storage(settings),
    )


class AppContext(CoreContext):
    """What a route or a task needs beyond its database session."""

    def __init__(self, settings: Settings, dispatcher: Dispatcher, integrations: Integrations) -> None:
        super().__init__(settings, dispatcher)
        self.integrations = integrations


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
