from fastapi import APIRouter, Depends

from ojaiki.staff.dependencies import disable_caching, get_current_staff_id
from ojaiki.staff.routes import members, moderation, money, overview, sign_in

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(disable_caching)])
# Authenticates each router as a whole, so that a new route is closed by default.
for routes in (members, moderation, money, overview):
    router.include_router(routes.router, dependencies=[Depends(get_current_staff_id)])
router.include_router(sign_in.router)
