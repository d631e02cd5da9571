"""Garment outlines as polylines on a 100 x 100 canvas."""

from collections.abc import Sequence

type Point = tuple[float, float]
type Stroke = Sequence[Point]

CURVE_SEGMENT_COUNT = 14


def build_curve(start: Point, control: Point, end: Point) -> Stroke:
    """Approximate a quadratic Bezier curve."""
    steps = (index / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT + 1))
    return [
        (
            (1 - t) ** 2 * start[0] + 2 * t * (1 - t) * control[0] + t**2 * end[0],
            (1 - t) ** 2 * start[1] + 2 * t * (1 - t) * control[1] + t**2 * end[1],
        )
        for t in steps
    ]


def build_arc(left: Point, depth: float) -> Stroke:
    """Connect left to its reflection with a curve whose middle is depth lower."""
    x, y = left
    return build_curve(left, (50, y + 2 * depth), (100 - x, y))


def add_reflections(*strokes: Stroke) -> list[Stroke]:
    """Return strokes and their reflections about x=50."""
    return [*strokes, *([(100 - x, y) for x, y in stroke] for stroke in strokes)]


OUTLINES: dict[str, list[Stroke]] = {
    "Blouse": add_reflections(
        [(39, 26), (28, 29), (14, 49), (24, 55), (31, 45), *build_curve((31, 45), (31, 60), (34, 72))],
        [(17, 45), (26.5, 51)],
        [*build_curve((39, 26), (37, 42), (45, 42)), (50, 45), (50, 74)],
        build_arc((39, 26), 3),
        build_arc((33, 66), 2),
        build_arc((34, 72), 2),
        build_curve((41, 67), (39, 61), (40, 55)),
    ),
    "Kurti": add_reflections(
        [(43, 14), (33, 18), (21, 48), (28, 51), (36, 32), *build_curve((37, 44), (33, 62), (31, 85))],
        [(22.5, 44), (29.5, 47)],
        build_arc((43, 14), 6),
        [(46, 20), (46, 35), (50, 39)],
        build_arc((31.5, 79), 2),
        build_arc((31, 85), 2),
    ),
    "Lehenga": add_reflections(
        [(44, 13), (37, 15), (29, 26), (35, 29.5), (39, 24), (40, 36), (50, 36)],
        build_arc((44, 13), 6),
        [(50, 42), *build_curve((41, 42), (28, 58), (20, 82))],
        build_arc((38, 46.5), 1),
        build_curve((46, 48), (41, 62), (39, 80)),
        build_arc((22.5, 75), 5.5),
        build_arc((20, 82), 6),
    ),
    "Anarkali": add_reflections(
        [(44, 13), (36, 16), (24, 43), (29, 45), (39, 26), *build_curve((41, 38), (31, 56), (22, 82))],
        [(44, 13), (50, 25)],
        build_arc((44, 13), 2),
        build_arc((41, 38), 2),
        build_curve((45, 40), (40, 58), (36, 80)),
        [(50, 40), (50, 81)],
        build_arc((24, 76), 5),
        build_arc((22, 82), 5.5),
    ),
    "Gown": add_reflections(
        [(42, 12), *build_curve((40, 23), (39, 30), (43, 38)), *build_curve((43, 42), (33, 52), (25, 84))],
        build_curve((40, 23), (45, 18), (50, 26)),
        [(43, 38), (50, 38)],
        [(43, 42), (50, 42)],
        build_curve((50, 42), (46, 66), (28, 73)),
        build_curve((25, 84), (31, 90), (38, 86)),
        build_arc((38, 86), 2.5),
    ),
    "Salwar": add_reflections(
        [(50, 14), (37, 14), *build_curve((36, 20), (20, 52), (35, 80)), (35, 86), (44, 86), (44, 80), (50, 44)],
        [(36, 20), (50, 20)],
        [(35, 80), (44, 80)],
        build_curve((42, 20), (35, 42), (37, 60)),
        build_curve((50, 20), (47, 25), (47, 31)),
    ),
    "Sherwani": add_reflections(
        [(44, 17), (31, 22), (22, 57), (29, 59), (35, 36), (36, 52), (32, 86), (45, 87), (50, 64), (50, 20)],
        [(44, 17), (44.5, 12), (50, 13)],
        build_arc((44, 17), 3),
        [(23, 52.5), (30, 54.5)],
        *([(46, y), (50, y)] for y in (28, 35, 42, 49, 56)),
    ),
}
