from dataclasses import dataclass
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from traymark.accounts.authentication import AdminActor
from traymark.accounts.models import Language
from traymark.core.database import open_session, open_snapshot
from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.core.schemas import MAX_NAME_LENGTH
from traymark.core.spreadsheets import SpreadsheetResponse
from traymark.core.writes import open_write
from traymark.imports.cells import clean_text
from traymark.imports.exports import build_export
from traymark.imports.plans import build_plan, parse_file
from traymark.imports.previews import build_preview
from traymark.imports.samples import list_sample_records
from traymark.imports.saving import apply_plan
from traymark.imports.schemas import MAX_IMPORT_BYTES, ImportKind, ImportPreview, ImportResult
from traymark.imports.stored_records import load_materials, load_stored_records

router = APIRouter(tags=["imports"])

MAX_FORM_BYTES = MAX_IMPORT_BYTES + 64 * 1024
# The routes read their own body, so FastAPI cannot derive this part of the OpenAPI file.
FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


@dataclass(frozen=True)
class UploadedFile:
    name: str
    content: bytes


async def read_uploaded_file(request: Request, _actor: AdminActor) -> UploadedFile:
    """Read the body after authentication. An `UploadFile` parameter would spool it before."""
    try:
        async with request.form(max_files=1, max_fields=1) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                detail = "The form has no file named file"
                raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="file")
            # React Native percent-encodes the name of a file.
            name = clean_text(unquote(file.filename or ""))[:MAX_NAME_LENGTH]
            return UploadedFile(name, await file.read())
    except ClientDisconnect as error:
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, "The body is incomplete") from error


Upload = Annotated[UploadedFile, Depends(read_uploaded_file)]
DefaultMaterialId = Annotated[UUID | None, Query(alias="defaultMaterialId")]


@router.post("/imports/{kind}/preview", max_body_size=MAX_FORM_BYTES, openapi_extra=FORM_OPENAPI)
def post_import_preview(
    kind: ImportKind, actor: AdminActor, upload: Upload, material_id: DefaultMaterialId = None
) -> ImportPreview:
    """Report what the file would add or change, and its problems. Nothing is stored."""
    file = parse_file(upload.content, kind)
    with open_snapshot() as session:
        return build_preview(build_plan(session, actor.center.id, file, material_id), file.table)


@router.post("/imports/{kind}", max_body_size=MAX_FORM_BYTES, openapi_extra=FORM_OPENAPI)
def post_import(
    kind: ImportKind,
    fingerprint: str,
    actor: AdminActor,
    upload: Upload,
    material_id: DefaultMaterialId = None,
) -> ImportResult:
    """Make all the changes of the preview that had `fingerprint`, or none."""
    file = parse_file(upload.content, kind)
    with open_write(actor.center.id) as write:
        plan = build_plan(write.session, actor.center.id, file, material_id)
        return apply_plan(
            write, plan, fingerprint=fingerprint, user=actor.user, file_name=upload.name
        )


@router.get("/imports/{kind}/sample", response_class=SpreadsheetResponse)
def get_import_sample(
    kind: ImportKind, actor: AdminActor, language: Language | None = None
) -> SpreadsheetResponse:
    with open_session() as session:
        materials = load_materials(session, actor.center.id)
    material = next((material for material in materials if material.active), None)
    language = language or actor.language
    records = list_sample_records(kind, language, material)
    return SpreadsheetResponse(build_export(kind, records, language), f"{kind}-sample")


@router.get("/imports/{kind}/export", response_class=SpreadsheetResponse)
def get_import_export(
    kind: ImportKind, actor: AdminActor, language: Language | None = None
) -> SpreadsheetResponse:
    """Return the center's records as a workbook that imports again without a change."""
    with open_snapshot() as session:
        records = load_stored_records(session, actor.center.id, kind)
    contents = [stored.contents for stored in records]
    return SpreadsheetResponse(build_export(kind, contents, language or actor.language), kind)
