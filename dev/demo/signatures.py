"""Draws a signature-like stroke for each nurse, and attaches it to handovers."""

import math
import struct
import zlib
from dataclasses import replace
from datetime import datetime
from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from dev.demo.hospital import Hospital
from traymark.accounts.models import User
from traymark.media.models import MediaKind, MediaOwnerType
from traymark.media.schemas import MediaInput
from traymark.media.storage import store_media

WIDTH = 480
HEIGHT = 160
POINT_COUNT = 4000
PEN_WIDTH = 3
WHITE = 255
INK = 40


def draw_signature(name: str) -> bytes:
    random = Random(name)
    loop_count, phase = random.uniform(5, 8), random.uniform(0, math.tau)
    rows = [bytearray([WHITE]) * WIDTH for _ in range(HEIGHT)]
    for index in range(POINT_COUNT):
        progress = index / POINT_COUNT
        angle = progress * loop_count * math.tau
        amplitude = (52 - 34 * progress) * (0.65 + 0.35 * math.sin(angle * 0.37 + phase))
        x = round(50 + 380 * progress + 0.55 * amplitude * math.cos(angle + 0.7))
        y = round(88 - 16 * progress - amplitude * math.sin(angle))
        for row in rows[y : y + PEN_WIDTH]:
            row[x : x + PEN_WIDTH] = [INK] * PEN_WIDTH
    return encode_grayscale_png(rows)


def encode_grayscale_png(rows: list[bytearray]) -> bytes:
    chunks = {
        b"IHDR": struct.pack(">IIBBBBB", WIDTH, HEIGHT, 8, 0, 0, 0, 0),
        b"IDAT": zlib.compress(b"".join(b"\x00" + row for row in rows)),
        b"IEND": b"",
    }
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(data)) + kind + data + struct.pack(">I", zlib.crc32(kind + data))
        for kind, data in chunks.items()
    )


def add_signature(hospital: Hospital, nurse: User, event_client_id: UUID, at: datetime) -> UUID:
    """Return the id of a new media row. All of a nurse's rows share one file."""
    if first_signature := hospital.signatures_by_user_id.get(nurse.id):
        media = replace(first_signature, id=uuid4(), owner_id=event_client_id, uploaded_at=at)
        hospital.session.add(media)
        return media.id
    values = MediaInput(
        id=uuid4(),
        owner_type=MediaOwnerType.EVENT,
        owner_id=event_client_id,
        kind=MediaKind.SIGNATURE,
    )
    content = BytesIO(draw_signature(nurse.display_name))
    media = store_media(hospital.session, values, content, uploader=nurse, now=at)
    hospital.signatures_by_user_id[nurse.id] = media
    return media.id
