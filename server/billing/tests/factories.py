from django.utils import timezone


def issue_invoice(api, order, **fields):
    return api.post_ok("/invoices", {"orderId": order["id"], **fields})


def void_invoice(api, invoice):
    api.post_ok(f"/invoices/{invoice['id']}/void", {"reason": "Entered twice"})


def build_payment(order, amount, **fields):
    today = timezone.localdate().isoformat()
    return {"orderId": order["id"], "amount": str(amount), "method": "cash", "at": today, **fields}


def record_payment(api, order, amount, **fields):
    return api.post_ok("/payments", build_payment(order, amount, **fields))
