from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from orders.tests.factories import create_confirmed_order, create_order, encode_image, upload_sketch
from tests.api_client import build_idempotency_header, get_error_codes

TEN_MEGABYTES = 10 * 1024 * 1024


@pytest.fixture
def order(owner):
    return create_order(owner)


def count_files(media_root):
    return len(list(media_root.rglob("*.jpg")))


def upload_and_download(api, order, content):
    [url] = upload_sketch(api, order, content).json()["sketchUrls"]
    return Image.open(BytesIO(api.get(url).getvalue()))


def test_download_returns_privately_cached_jpeg(owner, order):
    [url] = upload_sketch(owner, order).json()["sketchUrls"]

    response = owner.get(url)

    assert Image.open(BytesIO(response.getvalue())).format == "JPEG"
    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "private, max-age=31536000, immutable"


def test_upload_applies_exif_orientation(owner, order):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)

    assert upload_and_download(owner, order, content).size == (20, 40)


def test_upload_removes_metadata(owner, order):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone"
    content = encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif, comment="Home address")

    assert not {"exif", "comment"} & set(upload_and_download(owner, order, content).info)


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})])
def test_upload_renders_transparency_on_white(owner, order, mode, options):
    image = upload_and_download(owner, order, encode_image(Image.new(mode, (8, 8)), **options))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_upload_reduces_longer_side_to_1600_pixels(owner, order):
    assert upload_and_download(owner, order, encode_image(Image.new("L", (80_000, 100)))).size == (1600, 2)


@pytest.mark.parametrize(
    "content",
    [b"not an image", encode_image(Image.linear_gradient("L"))[:100], encode_image(Image.new("RGB", (8, 8)), "TIFF")],
    ids=["text", "truncated", "unsupported format"],
)
def test_upload_returns_422_for_unreadable_image(owner, order, content):
    assert get_error_codes(upload_sketch(owner, order, content)) == {"file": "invalid_image"}


@pytest.mark.parametrize("size", [(8000, 5001), (20_000, 10_000)])
def test_upload_checks_pixel_limit_before_decoding(owner, order, size):
    header = encode_image(Image.new("1", size))[:100]

    assert get_error_codes(upload_sketch(owner, order, header)) == {"file": "too_many_pixels"}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (100_000, 413)])
def test_upload_is_limited_to_10_megabytes(owner, order, excess_bytes, expected_status):
    content = encode_image(Image.new("RGB", (8, 8))).ljust(TEN_MEGABYTES + excess_bytes, b"\0")

    assert upload_sketch(owner, order, content).status_code == expected_status


def test_thirteenth_upload_is_refused_and_leaves_no_file(owner, order, media_root):
    for _ in range(12):
        upload_sketch(owner, order)

    assert get_error_codes(upload_sketch(owner, order)) == {"file": "too_many_sketches"}
    assert count_files(media_root) == 12


@pytest.mark.parametrize("options", [{"id": uuid4()}, {"headers": build_idempotency_header()}])
def test_repeated_upload_stores_one_sketch(owner, order, media_root, options):
    first, second = (upload_sketch(owner, order, **options).json() for _ in range(2))

    assert second == first
    assert count_files(media_root) == 1
    assert owner.get(second["sketchUrls"][0]).getvalue().startswith(b"\xff\xd8")


def test_upload_returns_422_for_id_of_sketch_on_other_order(owner, order, media_root):
    sketch_id = uuid4()
    upload_sketch(owner, create_order(owner), id=sketch_id)

    assert get_error_codes(upload_sketch(owner, order, id=sketch_id)) == {"id": "duplicate_id"}
    assert count_files(media_root) == 1


def test_sketches_of_cancelled_order_are_read_only(owner, order, media_root):
    [url] = upload_sketch(owner, order).json()["sketchUrls"]
    owner.post_ok(f"/orders/{order['id']}/cancel")

    assert (upload_sketch(owner, order).status_code, owner.delete(url).status_code) == (409, 409)
    assert count_files(media_root) == 1


def test_download_returns_404_when_file_is_missing(owner, order, media_root):
    [url] = upload_sketch(owner, order).json()["sketchUrls"]
    next(media_root.rglob("*.jpg")).unlink()

    assert owner.get(url).status_code == 404


def test_download_follows_visibility_of_order(owner, tailor, order):
    [draft_url] = upload_sketch(owner, order).json()["sketchUrls"]
    confirmed_order = create_confirmed_order(owner)

    assert tailor.get(draft_url).status_code == 404
    assert tailor.get(draft_url.replace(order["id"], confirmed_order["id"])).status_code == 404


def test_delete_removes_sketch_and_file(owner, order, media_root, django_capture_on_commit_callbacks):
    [url] = upload_sketch(owner, order).json()["sketchUrls"]

    with django_capture_on_commit_callbacks(execute=True):
        statuses = [owner.delete(url).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert owner.get(f"/orders/{order['id']}").json()["sketchUrls"] == []
    assert count_files(media_root) == 0
