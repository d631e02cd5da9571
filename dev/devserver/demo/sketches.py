"""Draws the demo orders' garment sketches."""

from functools import cache
from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageDraw

from devserver.demo.outlines import OUTLINES

IMAGE_SIZE = 640
# ImageDraw does not antialias, so strokes are drawn this many times larger and then reduced.
SUPERSAMPLING_FACTOR = 3
STROKE_WIDTH = 1.7


class Palette(NamedTuple):
    background: str
    stroke: str


ROSE = Palette("#FBE6EE", "#A81E52")
GOLD = Palette("#FCF0D8", "#8F5600")
MINT = Palette("#E1F3EC", "#14705A")
BLUE = Palette("#E5EBFB", "#2F45A8")
PLUM = Palette("#F3E5F5", "#7B2482")
TEAL = Palette("#DFF2F5", "#0A6F7D")


@cache
def draw_sketch(outline_name: str, palette: Palette) -> bytes:
    """Return the outline as a JPEG."""
    mask_size = IMAGE_SIZE * SUPERSAMPLING_FACTOR
    scale = mask_size / 100
    width = round(STROKE_WIDTH * scale)
    mask = Image.new("L", (mask_size, mask_size))
    draw = ImageDraw.Draw(mask)
    for stroke in OUTLINES[outline_name]:
        points = [(x * scale, y * scale) for x, y in stroke]
        draw.line(points, fill=255, width=width)
        for point in points:
            draw.circle(point, width / 2, fill=255)

    image = Image.new("RGB", (IMAGE_SIZE, IMAGE_SIZE), palette.background)
    image.paste(palette.stroke, mask=mask.reduce(SUPERSAMPLING_FACTOR))
    output = BytesIO()
    image.save(output, "JPEG", quality=92)
    return output.getvalue()
