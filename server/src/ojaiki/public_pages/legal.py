from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ojaiki.auth.legal import DocumentName, load_legal_document
from ojaiki.integrations.context import AppContext, Context
from ojaiki.public_pages.rendering import render_page

router = APIRouter()


def render_legal_page(context: AppContext, document_name: DocumentName) -> HTMLResponse:
    document = load_legal_document(document_name, support_email=context.settings.support_email)
    return render_page("legal.html", document=document)


@router.get("/terms")
async def show_terms_page(context: Context) -> HTMLResponse:
    return render_legal_page(context, "terms")


@router.get("/privacy")
async def show_privacy_page(context: Context) -> HTMLResponse:
    return render_legal_page(context, "privacy")
