from typing import Annotated, Any
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from traymark.core.schemas import Schema
from traymark.media.models import MediaKind, MediaOwnerType

MAX_MEDIA_BYTES = 50 * 1024 * 1024
MAX_VIDEO_SECONDS = 120
MAX_AUDIO_SECONDS = 300


class MediaInput(Schema):
    id: UUID
    owner_type: MediaOwnerType
    owner_id: UUID
    kind: MediaKind
    duration_sec: Annotated[int, Field(ge=0)] | None = None


class MediaForm(MediaInput):
    file: UploadFile


class MediaRead(Schema):
    id: UUID
    kind: MediaKind
    content_type: str
    size_bytes: int
    sha256: str
    duration_sec: int | None


def build_inline_schema(model: type[Schema]) -> dict[str, Any]:
    """Return the JSON schema of a flat `model`, with each enum in place of its reference."""
    schema = model.model_json_schema(ref_template="{model}")
    definitions = schema.pop("$defs")
    schema["properties"] = {
        name: definitions[field["$ref"]] if "$ref" in field else field
        for name, field in schema["properties"].items()
    }
    return schema
