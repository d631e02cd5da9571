from datetime import timedelta
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from clients.tests.factories import create_client


def build_line(**fields):
    line = {"kind": "service", "description": "Blouse stitching", "qty": "1", "unitPrice": "1000", "gstRate": 5}
    return {**line, **fields}


def build_item_line(item, qty, **fields):
    return build_line(**{"kind": "item", "itemId": item["id"], "description": item["name"], "qty": qty, **fields})


def build_order_body(client, **fields):
    deadline = (timezone.localdate() + timedelta(days=10)).isoformat()
    return {"clientId": client["id"], "garmentType": "Blouse", "deadline": deadline, "lines": [build_line()], **fields}


def create_order(api, client=None, **fields):
    return api.post_ok("/orders", build_order_body(client or create_client(api), **fields))


def create_confirmed_order(api, client=None, **fields):
    return api.post_ok(f"/orders/{create_order(api, client, **fields)['id']}/confirm")


def get_tasks(api, order):
    """Return the order's tasks by stage."""
    return {task["stage"]: task for task in api.get(f"/tasks?orderId={order['id']}").json()["results"]}


def move_task(api, order, stage, action, **body):
    return api.post_ok(f"/tasks/{get_tasks(api, order)[stage]['id']}/{action}", body)


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def upload_sketch(api, order, content=None, headers=None, **fields):
    """Return the response to an upload of content, which defaults to a small PNG."""
    file = SimpleUploadedFile("sketch", content or encode_image(Image.new("RGB", (40, 20), "red")))
    return api.post(f"/orders/{order['id']}/sketches", {"file": file, **fields}, format="multipart", headers=headers)
