from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.home import members, service
from ojaiki.home.schemas import Home
from ojaiki.users.dependencies import CurrentUser

router = APIRouter(tags=["home"])
router.include_router(members.router)


@router.get("/home")
async def get_home(user: CurrentUser, db_session: DbSession) -> Home:
    return await service.get_home(db_session, user=user)
