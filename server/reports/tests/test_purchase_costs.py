from reports.tests.helpers import JUNE, get_report


def test_purchases_in_range_are_summed_by_vendor_without_void_ones(accountant, vendors):
    report = get_report(accountant, "purchase-costs", JUNE)

    assert (report["total"], report["cost"]) == ("1400.31", "1350.30")
    assert [tuple(row.values()) for row in report["rows"]] == [
        (vendors["textiles"]["id"], "Mangaldas Textiles", 2, "1250.31", "1200.30"),
        (vendors["trims"]["id"], "Bharat Trims", 1, "150.00", "150.00"),
    ]
