"""The garments that the demo boutique makes."""

from dataclasses import dataclass

from devserver.demo.sketches import BLUE, GOLD, MINT, PLUM, ROSE, TEAL, Palette
from devserver.demo.stock import BROCADE, CHANDERI, COTTON, GEORGETTE, LINING, RAW_SILK, ZARI, DemoItem


@dataclass(frozen=True)
class Garment:
    name: str
    # A key of BASE_VALUES and of OUTLINES.
    type: str
    palette: Palette
    stitching_price: int
    design_notes: str
    materials: tuple[tuple[DemoItem, float], ...] = ()
    embroidery_price: int = 0


SILK_BLOUSE = Garment("Silk blouse", "Blouse", BLUE, 1000, "Princess cut, front hooks, piping on the neck.")
BRIDAL_BLOUSE = Garment(
    "Bridal blouse", "Blouse", ROSE, 2200, "Deep back with dori, aari work on the sleeves.", ((BROCADE, 1),), 4500
)
KURTI = Garment("Cotton kurti", "Kurti", MINT, 900, "Straight cut, side slits, two pockets.", ((COTTON, 2.5),))
SALWAR = Garment("Patiala salwar", "Salwar", TEAL, 750, "Full pleats, elastic at the back.", ((COTTON, 3),))
ANARKALI = Garment(
    "Anarkali", "Anarkali", PLUM, 3500, "16 kalis, floor length, V neck.", ((GEORGETTE, 5), (LINING, 3)), 1800
)
CHANDERI_ANARKALI = Garment(
    "Chanderi anarkali", "Anarkali", GOLD, 3500, "Churidar sleeves, gota on the hem.", ((CHANDERI, 4),), 1500
)
GOWN = Garment("Evening gown", "Gown", TEAL, 5200, "Sweetheart neck, draped skirt.", ((GEORGETTE, 6), (LINING, 4)))
LEHENGA = Garment(
    "Festive lehenga", "Lehenga", GOLD, 6500, "Box pleats, tassels at the waist.", ((RAW_SILK, 5), (ZARI, 6)), 3500
)
BRIDAL_LEHENGA = Garment(
    "Bridal lehenga",
    "Lehenga",
    ROSE,
    14000,
    "Boat neck, elbow sleeves, gold zardozi on the border. Can-can lining.",
    ((RAW_SILK, 6), (LINING, 5), (ZARI, 9)),
    17500,
)
SHERWANI = Garment(
    "Sherwani", "Sherwani", GOLD, 7500, "Knee length, covered buttons.", ((BROCADE, 3.5), (LINING, 3)), 3000
)
