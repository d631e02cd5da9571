import pytest

from reports.tests.helpers import get_report
from tests.api_client import get_error_codes
from tests.clock import freeze_clock


@pytest.mark.parametrize(
    ("query", "expected_range"),
    [
        ({}, ("2026-06-01", "2026-06-02")),
        ({"from": "2026-04-01"}, ("2026-04-01", "2026-06-02")),
        ({"to": "2026-03-15"}, ("2026-03-01", "2026-03-15")),
        ({"from": "2026-03-15", "to": "2026-03-15"}, ("2026-03-15", "2026-03-15")),
    ],
)
def test_omitted_dates_default_to_the_month_so_far_in_india(owner, query, expected_range):
    with freeze_clock(owner, "2026-06-02 00:10") as api:
        report = get_report(api, "sales", query)

    assert (report["from"], report["to"]) == expected_range


@pytest.mark.parametrize("path", ["/reports/sales", "/exports/sales-register"])
@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ({"from": "2026-06-02", "to": "2026-06-01"}, {"to": "range_reversed"}),
        ({"from": "2026-02-30"}, {"from": "invalid"}),
        ({"to": "9999-12-31"}, {"to": "out_of_range"}),
    ],
)
def test_invalid_range_is_a_field_error(owner, path, query, expected_errors):
    assert get_error_codes(owner.get(path, query)) == expected_errors
