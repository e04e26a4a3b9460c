from fastapi import APIRouter

from ojaiki.auth import account_router, legal, session_router
from ojaiki.integrations.context import Context

router = APIRouter(tags=["auth"])
router.include_router(session_router.router)
router.include_router(account_router.router)


@router.get("/legal/{document_name}")
async def get_legal_document(document_name: legal.DocumentName, context: Context) -> legal.LegalDocument:
    return legal.load_legal_document(document_name, support_email=context.settings.support_email)
