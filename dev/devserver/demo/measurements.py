"""The demo's measurement sets, in inches."""

from devserver.demo.clients import CLIENT_NAMES
from devserver.demo.context import DemoContext, Record

SLEEVE_AND_NECK = {"armhole": 16, "sleeve": 10.5, "sleeve opening": 11, "front neck": 7, "back neck": 8.5}
BLOUSE = {
    **{"length": 15, "shoulder": 14.25, "upper chest": 34, "bust": 36, "under-bust": 31, "waist": 30},
    **SLEEVE_AND_NECK,
    "apex": 9.75,
}
KURTI = {"length": 42, "shoulder": 14.25, "bust": 36, "waist": 30, "hip": 39, **SLEEVE_AND_NECK, "sleeve": 17}

BASE_VALUES: dict[str, dict[str, float]] = {
    "Blouse": BLOUSE,
    "Kurti": KURTI,
    "Anarkali": {**KURTI, "length": 52},
    "Gown": {**KURTI, "length": 56},
    "Lehenga": {**BLOUSE, "skirt waist": 32, "hip": 39, "skirt length": 41},
    "Salwar": {
        **{"length": 38, "waist": 30, "hip": 39, "thigh": 23, "knee": 16},
        **{"calf": 14, "bottom opening": 12.5, "crotch": 12},
    },
    "Sherwani": {
        **{"length": 43, "neck": 15.5, "shoulder": 18, "chest": 40, "waist": 34},
        **{"hip": 41, "sleeve": 25, "cuff": 10.5},
    },
}
GIRTH_FIELDS = frozenset({"upper chest", "bust", "under-bust", "chest", "waist", "skirt waist", "hip", "thigh"})
GIRTH_OFFSETS = (-2, 0, 3, 1, -1, 4.5, 2)
# Sets older than this are half an inch smaller, so that a client's history shows a change.
RECENT_DAY_OFFSET = -40


def create_measurement_set(demo: DemoContext, client_name: str, garment_type: str, day_offset: int) -> Record:
    girth_offset = GIRTH_OFFSETS[CLIENT_NAMES.index(client_name) % len(GIRTH_OFFSETS)]
    if day_offset >= RECENT_DAY_OFFSET:
        girth_offset += 0.5
    values = {
        name: value + girth_offset if name in GIRTH_FIELDS else value
        for name, value in BASE_VALUES[garment_type].items()
    }
    body = {"clientId": demo.client_ids[client_name], "garmentType": garment_type, "unit": "in", "values": values}
    return demo.post("frontdesk", "/measurement-sets", body)
