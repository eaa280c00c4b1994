from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from traymark.accounts.authentication import AnyActor
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.errors import CoreErrorCode, InvalidInputError, NotFoundError
from traymark.core.records import get_record
from traymark.core.writes import open_write
from traymark.media.errors import MediaStorageError
from traymark.media.files import get_media_path
from traymark.media.models import Media, MediaKind
from traymark.media.schemas import MAX_MEDIA_BYTES, MediaForm, MediaRead, build_inline_schema
from traymark.media.storage import store_media

router = APIRouter(tags=["media"])

FORM_OVERHEAD_BYTES = 64 * 1024
MAX_FIELD_BYTES = 1024
# The route reads its own body, so FastAPI cannot derive this part of the OpenAPI file.
FORM_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": build_inline_schema(MediaForm)}},
}
DOWNLOAD_HEADERS = {"X-Content-Type-Options": "nosniff", "Cache-Control": "private, no-cache"}


async def read_media_form(request: Request, _actor: AnyActor) -> AsyncIterator[MediaForm]:
    """Read the body after authentication. A `Form` parameter would spool it before."""
    try:
        form = await request.form(
            max_files=1, max_fields=len(MediaForm.model_fields), max_part_size=MAX_FIELD_BYTES
        )
    except ClientDisconnect as error:
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, "The body is incomplete") from error
    except OSError as error:
        raise MediaStorageError(error) from error
    try:
        yield parse_media_form(dict(form))
    finally:
        await form.close()


def parse_media_form(fields: dict[str, object]) -> MediaForm:
    try:
        return MediaForm.model_validate(fields)
    except ValidationError as error:
        errors = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_MEDIA_BYTES + FORM_OVERHEAD_BYTES,
    openapi_extra={"requestBody": FORM_REQUEST_BODY},
)
def post_media(actor: AnyActor, form: Annotated[MediaForm, Depends(read_media_form)]) -> MediaRead:
    """Store a file under the id that the device chose. A repeat returns the stored file."""
    with open_session() as session:
        media = store_media(
            session, form, form.file.file, uploader=actor.user, now=get_current_time()
        )
    if media.kind is not MediaKind.SIGNATURE:
        # An attachment arrives after its record, which other devices may already be showing.
        with open_write(actor.center.id) as write:
            write.topics.add("pack")
    return MediaRead.model_validate(media)


@router.get("/media/{media_id}", response_class=FileResponse)
def get_media(media_id: UUID, actor: AnyActor) -> FileResponse:
    """Serve a file of the user's center. Range requests are supported."""
    with open_session() as session:
        media = get_record(session, Media, actor.center.id, media_id)
    path = get_media_path(media.center_id, media.sha256)
    if not path.is_file():
        raise NotFoundError(f"The file of Media {media_id} is missing from MEDIA_DIRECTORY")
    return FileResponse(path, media_type=media.content_type, headers=DOWNLOAD_HEADERS)
