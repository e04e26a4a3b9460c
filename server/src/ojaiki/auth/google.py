"""Google sign-in. An account is identified by the token's subject, and is never linked by its email alone."""

from sqlalchemy import select

from ojaiki.auth.errors import GoogleTokenRefusedError, LinkUnavailableError
from ojaiki.auth.fields import normalize_email
from ojaiki.auth.ownership import lock_user_by_code, mark_email_confirmed, reclaim_account
from ojaiki.auth.registration import register_user
from ojaiki.auth.schemas import GoogleCredential, GoogleLinkRequest, GoogleSignInResult, GoogleSignUpRequest
from ojaiki.auth.sign_in import confirm_password, find_user_by_email, grant_session
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.google import GoogleIdentity, InvalidGoogleTokenError
from ojaiki.notifications.security_mail import send_code, send_security_alert
from ojaiki.users.models import User
from ojaiki.verification_codes.models import CodePurpose


async def verify_identity(context: AppContext, *, id_token: str) -> GoogleIdentity:
    try:
        identity = await context.integrations.google.verify_id_token(id_token)
        identity.email = normalize_email(identity.email)
    except (InvalidGoogleTokenError, ValueError) as error:
        raise GoogleTokenRefusedError(str(error)) from error
    return identity


async def lock_linked_user(db_session: DatabaseSession, *, identity: GoogleIdentity) -> User | None:
    """The lock keeps a session from being granted while a password reset removes the link."""
    statement = select(User).filter_by(google_subject=identity.subject).with_for_update(key_share=True)
    return await db_session.scalar(statement)


async def sign_in_with_google(
    db_session: DatabaseSession, context: AppContext, *, fields: GoogleCredential
) -> GoogleSignInResult:
    identity = await verify_identity(context, id_token=fields.id_token)
    if user := await lock_linked_user(db_session, identity=identity):
        session = await grant_session(db_session, context, user=user, device_id=fields.device_id)
        return GoogleSignInResult(outcome="signed_in", name=identity.name, email=identity.email, session=session)
    has_account = await find_user_by_email(db_session, email=identity.email) is not None
    return GoogleSignInResult(
        outcome="link_required" if has_account else "sign_up_required", name=identity.name, email=identity.email
    )


async def sign_up_with_google(db_session: DatabaseSession, context: AppContext, *, fields: GoogleSignUpRequest) -> User:
    identity = await verify_identity(context, id_token=fields.id_token)
    # A retry after a lost response finds the account that its first request created.
    if user := await lock_linked_user(db_session, identity=identity):
        return user
    user = await register_user(
        db_session, context, registration=fields, email=identity.email, google_subject=identity.subject
    )
    if identity.is_email_authoritative:
        mark_email_confirmed(user)
    return user


async def get_link_target(db_session: DatabaseSession, *, identity: GoogleIdentity) -> User:
    user = await find_user_by_email(db_session, email=identity.email)
    linked_user_id = await db_session.scalar(select(User.id).filter_by(google_subject=identity.subject))
    if user is None or linked_user_id not in (None, user.id):
        raise LinkUnavailableError("idToken's email has no account, or its subject is linked to another account")
    return user


async def send_link_code(db_session: DatabaseSession, context: AppContext, *, id_token: str) -> None:
    user = await get_link_target(db_session, identity=await verify_identity(context, id_token=id_token))
    await send_code(db_session, context, user=user, purpose=CodePurpose.GOOGLE_LINK)


async def link_google(db_session: DatabaseSession, context: AppContext, *, fields: GoogleLinkRequest) -> User:
    identity = await verify_identity(context, id_token=fields.id_token)
    user = await get_link_target(db_session, identity=identity)
    if fields.password is not None:
        await confirm_password(db_session, context, user=user, password=fields.password)
        if identity.is_email_authoritative:
            mark_email_confirmed(user)
    else:
        assert fields.code is not None
        user = await lock_user_by_code(
            db_session, context, email=identity.email, purpose=CodePurpose.GOOGLE_LINK, code=fields.code
        )
        await reclaim_account(db_session, user=user)
    user.google_subject = identity.subject
    await send_security_alert(
        db_session,
        user=user,
        title="Google was connected to your account",
        body="You can now sign in to Ojaiki with Google.",
    )
    return user
