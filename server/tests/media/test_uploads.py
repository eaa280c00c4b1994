import asyncio
import errno
import hashlib
from unittest.mock import patch
from uuid import UUID, uuid4

import pytest

from tests.concurrency import run_concurrently
from tests.media_builders import (
    JPEG_BYTES,
    PNG_BYTES,
    build_media_fields,
    build_mp4_bytes,
    upload_media,
)
from tests.statements import capture_statements
from traymark.core.database import open_session
from traymark.core.settings import get_settings
from traymark.media.models import Media
from traymark.media.schemas import MAX_MEDIA_BYTES
from traymark.media.storage import load_media_by_owner


def list_files(center):
    directory = get_settings().media_directory / str(center.id)
    return [path for path in directory.rglob("*") if path.is_file()]


def send_partial_upload(api, client, *, fields=None, content_length=None):
    """Send half of an upload and disconnect. Return the status and the number of body reads."""
    request = client.build_request(
        "POST", "/media", data=fields or build_media_fields(), files={"file": PNG_BYTES * 100}
    )
    body = request.read()
    if content_length:
        request.headers["content-length"] = str(content_length)
    messages = [
        {"type": "http.request", "body": body[: len(body) // 2], "more_body": True},
        {"type": "http.disconnect"},
    ]
    responses = []

    async def receive_message():
        return messages.pop(0)

    async def send_message(message):
        responses.append(message)

    headers = [(name.lower(), value) for name, value in request.headers.raw]
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/media",
        "query_string": b"",
        "headers": headers,
    }
    asyncio.run(api(scope, receive_message, send_message))
    return responses[0]["status"], 2 - len(messages)


def test_upload_stores_the_size_and_sha256(center):
    media = upload_media(center.create_client("nurse")).json()

    assert media["sizeBytes"] == len(PNG_BYTES)
    assert media["sha256"] == hashlib.sha256(PNG_BYTES).hexdigest()


@pytest.mark.parametrize(
    ("kind", "content", "expected_type"),
    [
        ("photo", JPEG_BYTES, "image/jpeg"),
        ("signature", PNG_BYTES, "image/png"),
        ("video", build_mp4_bytes(), "video/mp4"),
        ("video", build_mp4_bytes(b"qt  "), "video/quicktime"),
        ("audio", build_mp4_bytes(b"M4A "), "audio/mp4"),
        ("audio", build_mp4_bytes(), "audio/mp4"),
    ],
    ids=["jpeg", "png", "mp4", "mov", "ios_audio", "android_audio"],
)
def test_type_is_read_from_the_content(center, kind, content, expected_type):
    response = upload_media(center.admin, content, kind=kind, durationSec=5)

    assert response.json()["contentType"] == expected_type


@pytest.mark.parametrize(
    "content", [b"", b"<html>Report</html>", build_mp4_bytes()], ids=["empty", "html", "mp4"]
)
def test_photo_that_is_no_image_is_refused(center, content):
    assert upload_media(center.admin, content).json()["code"] == "media_type_unsupported"


@pytest.mark.parametrize(
    ("kind", "duration_sec", "expected_status"),
    [("video", 120, 201), ("video", 121, 422), ("audio", 300, 201), ("audio", 301, 422)],
)
def test_duration_is_limited_by_kind(center, kind, duration_sec, expected_status):
    response = upload_media(center.admin, build_mp4_bytes(), kind=kind, durationSec=duration_sec)

    assert response.status_code == expected_status


def test_recording_without_a_duration_is_refused(center):
    response = upload_media(center.admin, build_mp4_bytes(), kind="video")

    assert (response.status_code, response.json()["field"]) == (422, "durationSec")


def test_invalid_field_is_named(center):
    assert upload_media(center.admin, ownerType="ward").json()["field"] == "ownerType"


def test_file_at_the_size_limit_is_stored(center):
    response = upload_media(center.admin, PNG_BYTES.ljust(MAX_MEDIA_BYTES))

    assert response.status_code == 201


def test_file_over_the_size_limit_is_not_stored(center):
    response = upload_media(center.admin, PNG_BYTES.ljust(MAX_MEDIA_BYTES + 1))

    assert (response.status_code, list_files(center)) == (413, [])


def test_body_over_the_size_limit_is_not_read(api, center):
    assert send_partial_upload(api, center.admin, content_length=2 * MAX_MEDIA_BYTES) == (413, 0)


def test_body_of_an_anonymous_upload_is_not_read(api, anonymous_client):
    assert send_partial_upload(api, anonymous_client) == (401, 0)


def test_interrupted_upload_leaves_no_file_or_row(api, center):
    send_partial_upload(api, center.admin)

    assert (list_files(center), center.list_records(Media)) == ([], [])


def test_interrupted_upload_can_be_sent_again(api, center):
    fields = build_media_fields()
    send_partial_upload(api, center.admin, fields=fields)

    assert upload_media(center.admin, **fields).status_code == 201


@pytest.mark.parametrize("error_number", [errno.ENOSPC, errno.EROFS])
def test_failed_write_is_a_server_error_that_leaves_no_file(center, error_number):
    with patch("os.fsync", side_effect=OSError(error_number, "Write failed")):
        response = upload_media(center.admin)

    assert (response.status_code, response.json()["code"]) == (507, "media_storage_unavailable")
    assert (list_files(center), center.list_records(Media)) == ([], [])


def test_concurrent_repeats_store_one_file(center):
    fields = build_media_fields()

    responses = run_concurrently(*[lambda: upload_media(center.admin, **fields)] * 4)

    assert {response.status_code for response in responses} == {201}
    assert (len(list_files(center)), len(center.list_records(Media))) == (1, 1)


def test_other_content_never_replaces_a_stored_file(center):
    media_id = upload_media(center.admin).json()["id"]

    assert upload_media(center.admin, JPEG_BYTES, id=media_id).status_code == 422
    assert center.admin.get(f"/media/{media_id}").content == PNG_BYTES


def test_id_of_another_center_is_refused(center, other_center):
    media_id = upload_media(other_center.admin).json()["id"]

    assert upload_media(center.admin, id=media_id).status_code == 422


def test_media_of_many_owners_load_in_one_statement(center):
    owner_ids = [uuid4(), uuid4()]
    media_ids = [upload_media(center.admin, ownerId=owner).json()["id"] for owner in owner_ids]

    with open_session() as session, capture_statements() as statements:
        media_by_owner = load_media_by_owner(session, center.id, owner_ids)

    assert [media_by_owner[owner][0].id for owner in owner_ids] == list(map(UUID, media_ids))
    assert len(statements) == 1


def test_attachment_advances_the_change_number_that_devices_watch(center):
    change_number = center.admin.get("/sync").json()["changeNumber"]

    upload_media(center.admin)

    assert center.admin.get("/sync").json()["changeNumber"] > change_number
