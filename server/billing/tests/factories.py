from django.utils import timezone


def issue_invoice(api, order, **fields):
    return api.post_ok("/invoices", {"orderId": order["id"], **fields})


def build_payment(order, amount, **fields):
    today = timezone.localdate().isoformat()
    return {"orderId": order["id"], "amount": str(amount), "method": "cash", "at": today, **fields}


def record_payment(api, order, amount, **fields):
    return api.post_ok("/payments", build_payment(order, amount, **fields))
