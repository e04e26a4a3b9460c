from fastapi import APIRouter, Depends

from ojaiki.staff.dependencies import disable_caching, get_current_staff
from ojaiki.staff.routes import members, moderation, money, overview, sign_in

# Authenticates the routers as a whole, so that a new route is closed by default.
authenticated_router = APIRouter(dependencies=[Depends(get_current_staff)])
authenticated_router.include_router(members.router)
authenticated_router.include_router(moderation.router)
authenticated_router.include_router(money.router)
authenticated_router.include_router(overview.router)

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(disable_caching)])
router.include_router(sign_in.router)
router.include_router(authenticated_router)
