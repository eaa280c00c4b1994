from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from traymark.accounts.authentication import AnyActor, QualityActor
from traymark.core.database import open_session
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.writes import open_write
from traymark.packs.models import RefusedEvent
from traymark.sync.pages import read_sync_page
from traymark.sync.resolutions import resolve_refusal
from traymark.sync.review_list import list_review_items, read_review_item
from traymark.sync.review_schemas import ResolutionInput, ReviewItem, ReviewQuery
from traymark.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])

MAX_PAGE_SIZE = 1000


@router.get("/sync")
def get_sync(
    actor: AnyActor,
    since: Annotated[str, Query(max_length=200)] = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> SyncPage:
    """Return the working set's changes after the cursor `since`, or all of it without one."""
    with open_session() as session:
        return read_sync_page(session, actor.center.id, since, limit)


@router.get("/refused-events")
def get_refused_events(
    actor: QualityActor, query: Annotated[ReviewQuery, Query()]
) -> Page[ReviewItem]:
    """List the center's refused events, the latest received first."""
    with open_session() as session:
        return list_review_items(session, actor.center.id, query)


@router.post("/refused-events/{refusal_id}/resolve")
def post_resolution(refusal_id: UUID, decision: ResolutionInput, actor: QualityActor) -> ReviewItem:
    """Record whether a refused event happened. A dispatch that happened counts as revenue."""
    with open_write(actor.center.id) as write:
        refusal = get_record(write.session, RefusedEvent, actor.center.id, refusal_id)
        resolve_refusal(write, refusal, decision, actor.user.id)
        return read_review_item(write.session, refusal)
