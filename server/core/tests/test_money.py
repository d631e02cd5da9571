from decimal import Decimal

import pytest

from core.money import format_rupees


@pytest.mark.parametrize(
    ("amount", "expected"),
    [("125050", "₹1,25,050.00"), ("999", "₹999.00"), ("-0.06", "−₹0.06"), ("999999999.99", "₹99,99,99,999.99")],
)
def test_format_rupees_uses_indian_grouping(amount, expected):
    assert format_rupees(Decimal(amount)) == expected
