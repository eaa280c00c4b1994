from typing import Annotated

from fastapi import APIRouter, Query

from traymark.accounts.authentication import AnyActor
from traymark.core.database import open_session
from traymark.sync.pages import read_sync_page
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
