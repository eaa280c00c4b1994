import pytest

from tests.media_builders import PNG_BYTES, upload_media
from traymark.media.files import get_media_path
from traymark.media.models import Media


@pytest.fixture
def media_url(center):
    return f"/media/{upload_media(center.admin).json()['id']}"


def test_user_of_the_center_receives_the_file(center, media_url):
    assert center.create_client("decon").get(media_url).content == PNG_BYTES


def test_response_fixes_the_content_type(center, media_url):
    headers = center.admin.get(media_url).headers

    assert (headers["content-type"], headers["x-content-type-options"]) == ("image/png", "nosniff")


def test_range_request_receives_a_part(center, media_url):
    response = center.admin.get(media_url, headers={"Range": "bytes=8-11"})

    assert (response.status_code, response.content) == (206, PNG_BYTES[8:12])


def test_anonymous_request_is_refused(anonymous_client, media_url):
    assert anonymous_client.get(media_url).status_code == 401


def test_user_of_another_center_finds_no_file(other_center, media_url):
    assert other_center.admin.get(media_url).status_code == 404


def test_file_missing_from_the_directory_is_not_found(center, media_url):
    [media] = center.list_records(Media)
    get_media_path(center.id, media.sha256).unlink()

    assert center.admin.get(media_url).status_code == 404
