def create_item(api, **fields):
    return api.post_ok("/items", {"name": "Banarasi silk", "category": "fabric", "unit": "m", **fields})


def get_stock(api, item):
    """Return the item's (onHand, reserved, available)."""
    current = api.get(f"/items/{item['id']}").json()
    return current["onHand"], current["reserved"], current["available"]


def get_moves(api, item):
    """Return the item's moves as (reason, qty), oldest first."""
    moves = api.get("/stock-moves", {"itemId": item["id"]}).json()["results"]
    return [(move["reason"], move["qty"]) for move in reversed(moves)]
