"""Builds and uploads files that have the first bytes of each accepted format."""

from uuid import uuid4

PNG_BYTES = b"\x89PNG\r\n\x1a\n" + bytes(range(64))
JPEG_BYTES = b"\xff\xd8\xff\xe0" + bytes(range(64))


def build_mp4_bytes(brand=b"mp42"):
    return b"\x00\x00\x00\x14ftyp" + brand + bytes(4) + brand + bytes(64)


def build_media_fields(**values):
    defaults = {"id": uuid4(), "ownerType": "issue", "ownerId": uuid4(), "kind": "photo"}
    return {name: str(value) for name, value in (defaults | values).items()}


def upload_media(client, content=PNG_BYTES, **values):
    """Upload a photo. `values` overrides its camelCase fields."""
    return client.post(
        "/media", data=build_media_fields(**values), files={"file": ("file", content)}
    )
