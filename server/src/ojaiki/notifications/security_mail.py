"""The emailed codes that authorise a sensitive action, and the alerts that report one."""

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.tasks import enqueue_mail
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.users.models import User
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import issue_code

# The subject and the first paragraph. Neither includes the user's name, which a stranger can choose at sign-up.
CODE_MESSAGES = {
    CodePurpose.PASSWORD_RESET: ("Reset your Ojaiki password", "Enter this code in the app to choose a new password."),
    CodePurpose.EMAIL_CONFIRMATION: ("Confirm your email", "Enter this code in the app to confirm this address."),
    CodePurpose.EMAIL_CHANGE_CURRENT_ADDRESS: (
        "Approve your email change",
        "Enter this code in the app to move your Ojaiki account to another email address.",
    ),
    CodePurpose.EMAIL_CHANGE_NEW_ADDRESS: (
        "Confirm your new email",
        "Enter this code in the app to use this address for your Ojaiki account.",
    ),
    CodePurpose.GOOGLE_LINK: (
        "Connect Google to your Ojaiki account",
        "Enter this code in the app to sign in with Google from now on.",
    ),
    CodePurpose.PIN_RESET: ("Reset your withdrawal PIN", "Enter this code in the app to choose a new withdrawal PIN."),
    CodePurpose.STAFF_SIGN_IN: (
        "Your Ojaiki staff sign-in code",
        "Enter this code to sign in to the staff console. Only someone who knows your password can ask for it.",
    ),
    CodePurpose.ACCOUNT_DELETION: (
        "Your code to delete your account",
        "Enter this code to delete your Ojaiki account for good.",
    ),
}
SECURITY_ADVICE = "If this wasn’t you, reset your password now and contact Ojaiki support."


def enqueue_code_mail(db_session: DatabaseSession, *, to: str | None, purpose: CodePurpose, code: str) -> None:
    subject, instruction = CODE_MESSAGES[purpose]
    paragraphs = [instruction, "If you did not ask for it, do not give it to anyone. Nothing changes without it."]
    enqueue_mail(db_session, to=to, subject=subject, paragraphs=paragraphs, code=code)


async def send_code(db_session: DatabaseSession, context: AppContext, *, user: User, purpose: CodePurpose) -> None:
    code = await issue_code(db_session, context, user_id=user.id, email=user.email, purpose=purpose)
    enqueue_code_mail(db_session, to=user.email, purpose=purpose, code=code)


async def send_security_alert(db_session: DatabaseSession, *, user: User, title: str, body: str) -> None:
    """Tell the owner about a sensitive change to their account, by mail and in the inbox."""
    enqueue_mail(db_session, to=user.email, subject=title, paragraphs=[body, SECURITY_ADVICE])
    await create_notification(
        db_session,
        user_id=user.id,
        kind=NotificationKind.SECURITY,
        title=title,
        body=f"{body} {SECURITY_ADVICE}",
        target=NotificationTarget(TargetType.SECURITY),
    )
