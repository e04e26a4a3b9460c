from sqlalchemy import delete

from ojaiki.auth.sign_in import find_user_by_email
from ojaiki.core.clock import get_current_time
from ojaiki.core.side_effects import SessionRevocation
from ojaiki.core.task_queue import CronSchedule, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.tasks import enqueue_mail
from ojaiki.notifications.security_mail import enqueue_code_mail
from ojaiki.users.models import AuthSession
from ojaiki.verification_codes.models import CodePurpose, VerificationCode
from ojaiki.verification_codes.service import replace_code


@register_task()
async def send_account_code(context: AppContext, *, email: str, purpose: CodePurpose) -> None:
    async with context.open_session() as db_session:
        user = await find_user_by_email(db_session, email=email)
        if user is None:
            return
        if user.is_staff and purpose == CodePurpose.PASSWORD_RESET:
            paragraphs = ["Ask whoever runs the Ojaiki server to set a new password for you."]
            enqueue_mail(db_session, to=email, subject="Staff passwords can’t be reset by email", paragraphs=paragraphs)
        else:
            code = await replace_code(db_session, context, user_id=user.id, email=email, purpose=purpose)
            enqueue_code_mail(db_session, to=email, purpose=purpose, code=code)
        await db_session.commit()


@register_task(schedule=CronSchedule(minute=17))
async def delete_expired_credentials(context: AppContext) -> None:
    async with context.open_session() as db_session:
        statement = delete(AuthSession).where(AuthSession.expires_at <= get_current_time())
        for session_id in await db_session.scalars(statement.returning(AuthSession.id)):
            db_session.add_side_effect(SessionRevocation(session_id))
        await db_session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time()))
        await db_session.commit()
