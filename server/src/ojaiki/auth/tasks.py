from celery.schedules import crontab
from sqlalchemy import delete

from ojaiki.auth.security_mail import enqueue_code_mail
from ojaiki.auth.sign_in import find_user_by_email
from ojaiki.core.clock import get_current_time
from ojaiki.core.task_queue import register_task
from ojaiki.integrations.context import AppContext
from ojaiki.users.models import AuthSession
from ojaiki.verification_codes.models import CodePurpose, VerificationCode
from ojaiki.verification_codes.service import replace_code


@register_task()
async def send_password_reset_code(context: AppContext, *, email: str) -> None:
    purpose = CodePurpose.PASSWORD_RESET
    async with context.open_session() as db_session:
        if user := await find_user_by_email(db_session, email=email):
            code = await replace_code(db_session, context, user_id=user.id, email=email, purpose=purpose)
            enqueue_code_mail(db_session, to=email, purpose=purpose, code=code)
            await db_session.commit()


@register_task(schedule=crontab(minute=17))
async def delete_expired_credentials(context: AppContext) -> None:
    async with context.open_session() as db_session:
        await db_session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
        await db_session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time()))
        await db_session.commit()
