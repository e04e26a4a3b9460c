from fastapi import APIRouter

from ojaiki.campaigns import advertiser_routes, earner_routes

router = APIRouter()
router.include_router(advertiser_routes.router)
router.include_router(earner_routes.router)
