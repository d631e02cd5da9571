from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from io import BytesIO
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from PIL import Image, ImageOps

from core.errors import FieldError, PayloadTooLargeError
from core.limits import MAX_SKETCH_BYTES, MAX_SKETCH_COUNT, MAX_SKETCH_PIXELS
from orders.models import Order, Sketch
from orders.services import check_open, touch_order

UPLOAD_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85


@contextmanager
def stage_sketch(order: Order, fields: dict[str, Any]) -> Iterator[Sketch]:
    """Store the uploaded image and yield its unsaved Sketch. The file is deleted unless the block saves the row."""
    content = ContentFile(_encode_jpeg(fields.pop("file")))
    sketch = Sketch(boutique_id=order.boutique_id, order_id=order.id, **fields)
    sketch.file.save("sketch.jpg", content, save=False)
    try:
        yield sketch
    finally:
        if not Sketch.objects.filter(id=sketch.id, file=sketch.file.name).exists():
            sketch.file.delete(save=False)


def add_sketch(order: Order, sketch: Sketch) -> Order:
    if order.sketches.filter(id=sketch.id).exists():
        return order
    if Sketch.objects.filter(id=sketch.id).exists():
        raise FieldError("id", "duplicate_id", f"a record with id={sketch.id} already exists")
    check_open(order)
    if order.sketches.count() >= MAX_SKETCH_COUNT:
        raise FieldError("file", "too_many_sketches", f"order_id={order.id} has {MAX_SKETCH_COUNT} sketches already")
    sketch.save(force_insert=True)
    touch_order(order)
    return order


def delete_sketch(order: Order, sketch_id: UUID) -> None:
    """Do nothing if the sketch is already deleted."""
    sketch = order.sketches.filter(id=sketch_id).first()
    if sketch is None:
        return
    check_open(order)
    transaction.on_commit(partial(sketch.file.delete, save=False))
    sketch.delete()
    touch_order(order)


def _encode_jpeg(upload: UploadedFile) -> bytes:
    image = _decode_image(upload)
    image.thumbnail(STORED_SIZE)
    # A new image has none of the upload's metadata, such as its GPS position.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(upload: UploadedFile) -> Image.Image:
    """Return upload as an upright RGBA image."""
    if upload.size > MAX_SKETCH_BYTES:
        raise PayloadTooLargeError("body_too_large", f"file of {upload.size} bytes exceeds {MAX_SKETCH_BYTES} bytes")
    pixel_limit_error = FieldError("file", "too_many_pixels", f"the image exceeds {MAX_SKETCH_PIXELS} pixels")
    try:
        # open() reads only the header.
        with Image.open(upload, formats=UPLOAD_FORMATS) as image:
            if image.width * image.height > MAX_SKETCH_PIXELS:
                raise pixel_limit_error
            ImageOps.exif_transpose(image, in_place=True)
            return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise FieldError("file", "invalid_image", "the file is not a complete JPEG, PNG or WebP image") from error
