from fastapi import APIRouter, Response

from traymark.accounts.authentication import AnyActor
from traymark.core.writes import open_write
from traymark.packs.batches import apply_batch, parse_item
from traymark.packs.event_schemas import EventBatch, EventBatchResult
from traymark.packs.expiry import expire_packs
from traymark.packs.schemas import ExpiryResult

router = APIRouter(tags=["packs"])


@router.post("/events", responses={409: {"model": EventBatchResult}})
def post_events(batch: EventBatch, actor: AnyActor, response: Response) -> EventBatchResult:
    """Apply each event in order. The status is 409 if any conflicts; the rest still apply."""
    items = [parse_item(raw_item) for raw_item in batch.events]
    with open_write(actor.center.id) as write:
        result = apply_batch(write, actor, items)
    if result.code is not None:
        response.status_code = 409
    return result


@router.post("/packs/expire")
def post_expiry(actor: AnyActor) -> ExpiryResult:
    """Mark overdue packs as expired, by the server's clock."""
    with open_write(actor.center.id) as write:
        return ExpiryResult(expired_count=expire_packs(write))
