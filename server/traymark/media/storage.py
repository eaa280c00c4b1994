import hashlib
import io
import logging
from collections import defaultdict
from collections.abc import Collection
from dataclasses import asdict
from datetime import datetime
from typing import BinaryIO, cast
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from traymark.accounts.models import User
from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.media.errors import MediaStorageError
from traymark.media.files import get_media_path, write_media_file
from traymark.media.models import Media
from traymark.media.schemas import MediaInput, MediaRead
from traymark.media.validation import check_size, detect_content_type, validate_duration

logger = logging.getLogger(__name__)


def store_media(
    session: Session, values: MediaInput, content: BinaryIO, *, uploader: User, now: datetime
) -> Media:
    """Store the file and then its row, so that no row lacks its file. A repeat changes nothing."""
    size_bytes = content.seek(0, io.SEEK_END)
    check_size(size_bytes)
    media = Media(
        id=values.id,
        center_id=uploader.center_id,
        owner_type=values.owner_type,
        owner_id=values.owner_id,
        kind=values.kind,
        duration_sec=validate_duration(values),
        content_type=detect_content_type(values.kind, content),
        size_bytes=size_bytes,
        sha256=compute_sha256(content),
        uploaded_by=uploader.id,
        uploaded_at=now,
    )
    try:
        write_media_file(get_media_path(media.center_id, media.sha256), content)
    except OSError as error:
        logger.error("Cannot write to MEDIA_DIRECTORY", exc_info=error)
        raise MediaStorageError(error) from error
    session.execute(insert(Media).values(asdict(media)).on_conflict_do_nothing())
    stored_media = session.get_one(Media, media.id)
    if (stored_media.center_id, stored_media.sha256) != (media.center_id, media.sha256):
        detail = f"Id {media.id} is in use by another file"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="id")
    return stored_media


def compute_sha256(content: BinaryIO) -> str:
    """Hash all of `content`, and leave it positioned at its start."""
    content.seek(0)
    digest = hashlib.file_digest(cast(io.BufferedReader, content), "sha256")
    content.seek(0)
    return digest.hexdigest()


def load_media_by_owner(
    session: Session, center_id: UUID, owner_ids: Collection[UUID]
) -> defaultdict[UUID, list[MediaRead]]:
    """Return each owner's media in upload order, in one statement. Others map to an empty list."""
    query = (
        select(Media)
        .where(Media.center_id == center_id, Media.owner_id.in_(owner_ids))
        .order_by(Media.uploaded_at, Media.id)
    )
    media_by_owner = defaultdict(list)
    for media in session.scalars(query):
        media_by_owner[media.owner_id].append(MediaRead.model_validate(media))
    return media_by_owner
