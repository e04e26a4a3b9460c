from fastapi import APIRouter

from ojaiki.public_pages import checkout, deletion, invite, legal, listings

router = APIRouter(include_in_schema=False)
router.include_router(checkout.router)
router.include_router(deletion.router)
router.include_router(invite.router)
router.include_router(legal.router)
router.include_router(listings.router)
