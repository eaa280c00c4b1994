"""The center's refused events, as a quality manager reads them."""

from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Session, aliased

from traymark.accounts.models import User
from traymark.catalog.models import Department
from traymark.core.pagination import build_page, select_page
from traymark.core.schemas import Page
from traymark.packs.models import RefusedEvent
from traymark.sync.review_schemas import ReviewItem, ReviewQuery, ReviewRecord


def list_review_items(session: Session, center_id: UUID, page: ReviewQuery) -> Page[ReviewItem]:
    is_open = RefusedEvent.resolution.is_(None)
    query = select_review_rows().where(
        RefusedEvent.center_id == center_id, is_open if page.status == "open" else ~is_open
    )
    rows = session.execute(select_page(query, page, RefusedEvent.received_at, RefusedEvent.id))
    items = [build_review_item(row) for row in rows]
    return build_page(items, page, lambda item: (item.received_at, item.id))


def read_review_item(session: Session, refusal: RefusedEvent) -> ReviewItem:
    query = select_review_rows().where(RefusedEvent.id == refusal.id)
    return build_review_item(session.execute(query).one())


def select_review_rows() -> Select[RefusedEvent, str, str, str, str]:
    author, sender, resolver = aliased(User), aliased(User), aliased(User)
    return (
        select(
            RefusedEvent,
            author.display_name,
            sender.display_name,
            Department.name,
            resolver.display_name,
        )
        .join(author, author.id == RefusedEvent.user_id)
        .join(sender, sender.id == RefusedEvent.sent_by)
        .outerjoin(Department, Department.id == RefusedEvent.dept_id)
        .outerjoin(resolver, resolver.id == RefusedEvent.resolved_by)
    )


def build_review_item(row: Row[RefusedEvent, str, str, str, str]) -> ReviewItem:
    refusal, user_name, sent_by_name, dept_name, resolved_by_name = row
    return ReviewItem(
        **dict(ReviewRecord.model_validate(refusal)),
        user_name=user_name,
        sent_by_name=sent_by_name,
        dept_name=dept_name,
        resolved_by_name=resolved_by_name,
    )
