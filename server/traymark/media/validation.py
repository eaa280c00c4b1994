from typing import BinaryIO

import filetype

from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.media.errors import MediaErrorCode, MediaTooLargeError
from traymark.media.models import MediaKind
from traymark.media.schemas import MAX_AUDIO_SECONDS, MAX_MEDIA_BYTES, MAX_VIDEO_SECONDS, MediaInput

IMAGE_TYPES = {"image/jpeg": "image/jpeg", "image/png": "image/png"}

# For each kind: the detected types that it accepts, and the type that each one is served as.
CONTENT_TYPES = {
    MediaKind.PHOTO: IMAGE_TYPES,
    MediaKind.SIGNATURE: IMAGE_TYPES,
    MediaKind.VIDEO: {"video/mp4": "video/mp4", "video/quicktime": "video/quicktime"},
    # Android marks an audio recording with the same MP4 brand as a video.
    MediaKind.AUDIO: {"audio/mp4": "audio/mp4", "video/mp4": "audio/mp4"},
}

MAX_DURATION_SECONDS = {MediaKind.VIDEO: MAX_VIDEO_SECONDS, MediaKind.AUDIO: MAX_AUDIO_SECONDS}


def check_size(size_bytes: int) -> None:
    if size_bytes > MAX_MEDIA_BYTES:
        detail = f"file has {size_bytes} bytes; the limit is {MAX_MEDIA_BYTES}"
        raise MediaTooLargeError(MediaErrorCode.MEDIA_TOO_LARGE, detail, field="file")


def validate_duration(values: MediaInput) -> int | None:
    """Return the duration to store, which is None for an image."""
    max_seconds = MAX_DURATION_SECONDS.get(values.kind)
    if max_seconds is None:
        return None
    if values.duration_sec is None:
        detail = f"durationSec is required for kind {values.kind}"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="durationSec")
    if values.duration_sec > max_seconds:
        detail = f"durationSec exceeds {max_seconds}, the limit for kind {values.kind}"
        raise InvalidInputError(MediaErrorCode.MEDIA_TOO_LONG, detail, field="durationSec")
    return values.duration_sec


def detect_content_type(kind: MediaKind, content: BinaryIO) -> str:
    """Read the type from the first bytes. The file name and the declared type are not trusted."""
    accepted_types = CONTENT_TYPES[kind]
    detected_type = filetype.guess_mime(content)
    if detected_type not in accepted_types:
        detail = f"file of kind {kind} must be one of {', '.join(accepted_types)}"
        raise InvalidInputError(MediaErrorCode.MEDIA_TYPE_UNSUPPORTED, detail, field="file")
    return accepted_types[detected_type]
