from uuid import UUID

from traymark.core.schemas import Schema
from traymark.media.models import MediaKind

MAX_MEDIA_BYTES = 50 * 1024 * 1024
MAX_VIDEO_SECONDS = 120
MAX_AUDIO_SECONDS = 300


class MediaRead(Schema):
    id: UUID
    kind: MediaKind
    content_type: str
    size_bytes: int
    sha256: str
    duration_sec: int | None
