import json
from decimal import Decimal
from types import SimpleNamespace

import pytest
from django.conf import settings

from core.totals import calculate_totals

CASES = json.loads((settings.BASE_DIR.parent / "cases" / "totals.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_calculate_totals_matches_shared_case(case):
    lines = [
        SimpleNamespace(
            qty=Decimal(line["qty"]),
            unit_price=Decimal(line["unitPrice"]),
            gst_rate=line["gstRate"],
            client_supplied=line.get("clientSupplied", False),
        )
        for line in case["lines"]
    ]

    totals = calculate_totals(
        lines,
        discount=Decimal(case.get("discount", 0)),
        prices_include_gst=case.get("pricesIncludeGst", False),
        is_interstate=case.get("isInterstate", False),
    )

    actual = {
        "lineTaxables": [str(value) for value in totals.line_taxables],
        "taxable": str(totals.taxable),
        "cgst": str(totals.cgst),
        "igst": str(totals.igst),
        "roundOff": str(totals.round_off),
        "total": str(totals.total),
    }
    assert {key: actual[key] for key in case["expected"]} == case["expected"]
