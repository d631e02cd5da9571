"""Runs seeded random sequences of stock operations, and compares the server with a model after every step."""

from collections import Counter
from decimal import Decimal

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule, run_state_machine_as_test

from clients.tests.factories import create_client
from inventory.tests.factories import create_item, get_moves, get_stock
from orders.tests.factories import build_item_line, create_order
from purchases.tests.factories import build_purchase_line, create_purchase, create_vendor
from tests.api_client import ApiClient
from tests.factories import create_boutique, create_member

ITEM_INDEXES = range(2)
OPENING_QTY = Decimal("6.6")
QUANTITIES = st.sampled_from([Decimal(text) for text in ("0.001", "0.1", "0.2", "1.1", "2.2", "3.3", "6.6")])
LINES = st.lists(st.tuples(st.sampled_from(ITEM_INDEXES), QUANTITIES), min_size=1, max_size=3)


def sum_lines(lines):
    return sum((Counter({index: qty}) for index, qty in lines), Counter())


class StockMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.api = ApiClient(create_member(create_boutique(), "owner"))
        self.client = create_client(self.api)
        self.vendor = create_vendor(self.api)
        self.items = [create_item(self.api, openingQty=str(OPENING_QTY)) for _ in ITEM_INDEXES]
        self.on_hand = Counter(dict.fromkeys(ITEM_INDEXES, OPENING_QTY))
        # Quantities by item index, by order id and by purchase id.
        self.reservations = {}
        self.purchases = {}

    def get_reserved(self):
        return sum(self.reservations.values(), Counter())

    def check_outcome(self, response, required):
        """Assert that response succeeded exactly if the required quantities were available, and return which."""
        is_available = required <= self.on_hand - self.get_reserved()
        assert response.status_code == (200 if is_available else 409), response.content
        return is_available

    def build_order_lines(self, lines):
        return [build_item_line(self.items[index], str(qty)) for index, qty in lines]

    @rule(lines=LINES)
    def record_purchase(self, lines):
        purchase_lines = [build_purchase_line(self.items[index], qty=str(qty)) for index, qty in lines]
        self.purchases[create_purchase(self.api, self.vendor, lines=purchase_lines)["id"]] = sum_lines(lines)
        self.on_hand += sum_lines(lines)

    @precondition(lambda self: self.purchases)
    @rule(random=st.randoms())
    def void_purchase(self, random):
        purchase_id = random.choice(list(self.purchases))
        response = self.api.post(f"/purchases/{purchase_id}/void", {"reason": "Entered twice"})
        if self.check_outcome(response, self.purchases[purchase_id]):
            self.on_hand -= self.purchases.pop(purchase_id)

    @rule(index=st.sampled_from(ITEM_INDEXES), qty=QUANTITIES, sign=st.sampled_from([-1, 1]))
    def adjust_stock(self, index, qty, sign):
        response = self.api.post(f"/items/{self.items[index]['id']}/adjust", {"qty": str(sign * qty), "note": "Count"})
        if self.check_outcome(response, Counter({index: -sign * qty})):
            self.on_hand[index] += sign * qty

    @rule(lines=LINES)
    def confirm_order(self, lines):
        order = create_order(self.api, self.client, lines=self.build_order_lines(lines))
        if self.check_outcome(self.api.post(f"/orders/{order['id']}/confirm", {}), sum_lines(lines)):
            self.reservations[order["id"]] = sum_lines(lines)

    @precondition(lambda self: self.reservations)
    @rule(random=st.randoms(), lines=LINES)
    def edit_order(self, random, lines):
        order_id = random.choice(list(self.reservations))
        response = self.api.patch(f"/orders/{order_id}", {"lines": self.build_order_lines(lines)})
        if self.check_outcome(response, sum_lines(lines) - self.reservations[order_id]):
            self.reservations[order_id] = sum_lines(lines)

    @precondition(lambda self: self.reservations)
    @rule(random=st.randoms())
    def cancel_order(self, random):
        order_id = random.choice(list(self.reservations))
        self.api.post_ok(f"/orders/{order_id}/cancel")
        del self.reservations[order_id]

    @precondition(lambda self: self.reservations)
    @rule(random=st.randoms())
    def deliver_order(self, random):
        order_id = random.choice(list(self.reservations))
        self.api.post_ok(f"/orders/{order_id}/deliver")
        self.on_hand -= self.reservations.pop(order_id)

    @invariant()
    def check_figures_match_the_model_and_the_moves(self):
        for index, item in enumerate(self.items):
            on_hand, reserved, available = map(Decimal, get_stock(self.api, item))
            moves = [(reason, Decimal(qty)) for reason, qty in get_moves(self.api, item)]
            assert (on_hand, reserved) == (self.on_hand[index], self.get_reserved()[index])
            assert available == on_hand - reserved >= 0
            assert sum(qty for reason, qty in moves if reason in ("purchase", "adjust", "consume")) == on_hand
            assert sum(qty for reason, qty in moves if reason in ("reserve", "release", "consume")) == reserved


@pytest.mark.django_db
def test_random_operations_keep_stock_non_negative_and_equal_to_its_moves():
    run_state_machine_as_test(
        StockMachine, settings=settings(derandomize=True, max_examples=10, stateful_step_count=25, deadline=None)
    )
