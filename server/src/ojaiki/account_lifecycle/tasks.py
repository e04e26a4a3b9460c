from sqlalchemy import ARRAY, Text, delete, exists, func, select

from ojaiki.core.search import TEXT_SEARCH_CONFIGURATION
from ojaiki.core.search_models import SearchWord
from ojaiki.core.search_text import UNSTEMMED_LEXEMES
from ojaiki.core.task_queue import CronSchedule, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.jobs.models import Job
from ojaiki.marketplace.models import Product
from ojaiki.notifications.models import Notification, NotificationKind
from ojaiki.service_profiles.models import ServiceProfile


@register_task(schedule=CronSchedule(hour=3, minute=40))
async def delete_unused_search_words(context: AppContext) -> None:
    """Remove the words that no listing contains from the typo vocabulary, where a deleted user's name can remain."""
    # Null for a stop word, which no search vector contains.
    stem = func.tsvector_to_array(func.to_tsvector(TEXT_SEARCH_CONFIGURATION, SearchWord.word), type_=ARRAY(Text))[1]
    async with context.open_session() as db_session:
        for model in (Job, Product, ServiceProfile):
            lexeme = func.unnest(func.tsvector_to_array(model.search_vector)).label("lexeme")
            lexemes = select(lexeme).distinct().subquery()
            await db_session.execute(
                delete(SearchWord).where(
                    SearchWord.section == model.search_section,
                    SearchWord.word.not_in(UNSTEMMED_LEXEMES),
                    stem.is_not(None),
                    ~exists().where(lexemes.c.lexeme == stem),
                )
            )
            await db_session.commit()


@register_task(schedule=CronSchedule(hour=3, minute=50))
async def delete_orphaned_job_notifications(context: AppContext) -> None:
    """Remove other users' notifications that quote the title and company of a deleted user's job."""
    async with context.open_session() as db_session:
        await db_session.execute(
            delete(Notification).where(
                Notification.kind.in_([NotificationKind.NEW_JOB, NotificationKind.APPLICATION_UPDATE]),
                ~exists().where(Job.id == Notification.target_id),
            )
        )
        await db_session.commit()
