"""The status that each caller gets for a valid request to each route."""

import pytest
from rest_framework.schemas.generators import EndpointEnumerator

from tests.routes import ROUTES, send_request

CALLERS = ("owner", "manager", "frontdesk", "accountant", "tailor", "anonymous", "other_owner")

# The columns follow CALLERS. Ids in paths and bodies belong to the populated boutique, not to other_owner's.
# fmt: off
EXPECTED_STATUSES = {
    "GET /health":                             (200, 200, 200, 200, 200, 200, 200),
    "GET /track/{token}":                      (200, 200, 200, 200, 200, 200, 200),
    "GET /track/{token}/invoice":              (200, 200, 200, 200, 200, 200, 200),
    "POST /auth/signup":                       (201, 201, 201, 201, 201, 201, 201),
    "POST /auth/login":                        (200, 200, 200, 200, 200, 200, 200),
    "POST /auth/refresh":                      (200, 200, 200, 200, 200, 200, 200),
    "POST /auth/logout":                       (204, 204, 204, 204, 204, 204, 204),
    "POST /auth/forgot-password":              (204, 204, 204, 204, 204, 204, 204),
    # The request's code was never issued.
    "POST /auth/reset-password":               (422, 422, 422, 422, 422, 422, 422),

    "GET /me":                                 (200, 200, 200, 200, 200, 401, 200),
    "POST /me/password":                       (204, 204, 204, 204, 204, 401, 204),
    # Each signed-in caller already has a membership.
    "POST /me/membership":                     (409, 409, 409, 409, 409, 401, 409),
    # other_owner is the last owner of their boutique.
    "POST /me/delete":                         (204, 204, 204, 204, 204, 401, 409),
    "GET /sync":                               (200, 200, 200, 200, 200, 401, 200),

    "GET /boutique":                           (200, 200, 200, 200, 200, 401, 200),
    "PATCH /boutique":                         (200, 403, 403, 403, 403, 401, 200),
    "POST /boutique/delete":                   (204, 403, 403, 403, 403, 401, 422),
    "GET /members":                            (200, 200, 200, 200, 200, 401, 200),
    "GET /members/{id}":                       (200, 200, 200, 200, 200, 401, 404),
    "PATCH /members/{id}":                     (200, 403, 403, 403, 403, 401, 404),
    "DELETE /members/{id}":                    (204, 403, 403, 403, 403, 401, 404),
    "GET /invites":                            (200, 403, 403, 403, 403, 401, 200),
    "POST /invites":                           (201, 403, 403, 403, 403, 401, 201),
    "GET /invites/{id}":                       (200, 403, 403, 403, 403, 401, 404),
    "DELETE /invites/{id}":                    (204, 403, 403, 403, 403, 401, 404),

    "GET /notifications":                      (200, 200, 200, 200, 200, 401, 200),
    "POST /notifications":                     (201, 201, 201, 403, 403, 401, 422),
    # The notification is addressed to the owner.
    "GET /notifications/{id}":                 (200, 404, 404, 404, 404, 401, 404),
    "POST /notifications/{id}/read":           (200, 404, 404, 404, 404, 401, 404),

    "GET /appointments":                       (200, 200, 200, 403, 200, 401, 200),
    "POST /appointments":                      (201, 201, 201, 403, 403, 401, 422),
    "GET /appointments/{id}":                  (200, 200, 200, 403, 200, 401, 404),
    "PATCH /appointments/{id}":                (200, 200, 200, 403, 403, 401, 404),
    "POST /appointments/{id}/mark-reminded":   (200, 200, 200, 403, 403, 401, 404),

    "GET /clients":                            (200, 200, 200, 200, 200, 401, 200),
    "POST /clients":                           (201, 201, 201, 403, 403, 401, 201),
    "GET /clients/{id}":                       (200, 200, 200, 200, 200, 401, 404),
    "PATCH /clients/{id}":                     (200, 200, 200, 403, 403, 401, 404),
    "DELETE /clients/{id}":                    (204, 204, 403, 403, 403, 401, 404),
    "GET /measurement-sets":                   (200, 200, 200, 200, 200, 401, 200),
    "POST /measurement-sets":                  (201, 201, 201, 403, 403, 401, 422),
    "GET /measurement-sets/{id}":              (200, 200, 200, 200, 200, 401, 404),
    "PATCH /measurement-sets/{id}":            (200, 200, 200, 403, 403, 401, 404),

    "GET /orders":                             (200, 200, 200, 200, 200, 401, 200),
    "POST /orders":                            (201, 201, 201, 403, 403, 401, 422),
    "GET /orders/{id}":                        (200, 200, 200, 200, 200, 401, 404),
    "PATCH /orders/{id}":                      (200, 200, 200, 403, 403, 401, 404),
    "POST /orders/{id}/confirm":               (200, 200, 200, 403, 403, 401, 404),
    "POST /orders/{id}/deliver":               (200, 200, 200, 403, 403, 401, 404),
    "POST /orders/{id}/cancel":                (200, 200, 200, 403, 403, 401, 404),
    "POST /orders/{id}/replace-link":          (200, 200, 200, 403, 403, 401, 404),
    "POST /orders/{id}/sketches":              (200, 200, 200, 403, 403, 401, 404),
    "GET /orders/{id}/sketches/{sketchId}":    (200, 200, 200, 200, 200, 401, 404),
    "DELETE /orders/{id}/sketches/{sketchId}": (204, 204, 204, 403, 403, 401, 404),
    "GET /orders/{id}/job-card":               (200, 200, 200, 200, 200, 401, 404),
    "GET /orders/{id}/slip":                   (200, 200, 200, 200, 403, 401, 404),

    "GET /tasks":                              (200, 200, 200, 200, 200, 401, 200),
    "GET /tasks/{id}":                         (200, 200, 200, 200, 200, 401, 404),
    "PATCH /tasks/{id}":                       (200, 200, 403, 403, 403, 401, 404),
    # The task is assigned to the tailor.
    "POST /tasks/{id}/start":                  (200, 200, 403, 403, 200, 401, 404),
    "POST /tasks/{id}/complete":               (200, 200, 403, 403, 200, 401, 404),
    "POST /tasks/{id}/reopen":                 (200, 200, 403, 403, 200, 401, 404),
    "POST /tasks/{id}/skip":                   (200, 200, 403, 403, 403, 401, 404),

    "GET /items":                              (200, 200, 200, 200, 403, 401, 200),
    "POST /items":                             (201, 201, 403, 201, 403, 401, 201),
    "GET /items/{id}":                         (200, 200, 200, 200, 403, 401, 404),
    "PATCH /items/{id}":                       (200, 200, 403, 403, 403, 401, 404),
    "POST /items/{id}/adjust":                 (200, 200, 403, 403, 403, 401, 404),
    "GET /stock-moves":                        (200, 200, 200, 200, 403, 401, 200),
    "GET /stock-moves/{id}":                   (200, 200, 200, 200, 403, 401, 404),

    "GET /vendors":                            (200, 200, 403, 200, 403, 401, 200),
    "POST /vendors":                           (201, 201, 403, 201, 403, 401, 201),
    "GET /vendors/{id}":                       (200, 200, 403, 200, 403, 401, 404),
    "PATCH /vendors/{id}":                     (200, 200, 403, 200, 403, 401, 404),
    "GET /purchases":                          (200, 200, 403, 200, 403, 401, 200),
    "POST /purchases":                         (201, 201, 403, 201, 403, 401, 422),
    "GET /purchases/{id}":                     (200, 200, 403, 200, 403, 401, 404),
    "POST /purchases/{id}/void":               (200, 200, 403, 200, 403, 401, 404),

    "GET /invoices":                           (200, 200, 200, 200, 403, 401, 200),
    "POST /invoices":                          (201, 201, 201, 201, 403, 401, 422),
    "GET /invoices/{id}":                      (200, 200, 200, 200, 403, 401, 404),
    "GET /invoices/{id}/document":             (200, 200, 200, 200, 403, 401, 404),
    "GET /invoices/{id}/upi-qr":               (200, 200, 200, 200, 403, 401, 404),
    "POST /invoices/{id}/void":                (200, 200, 403, 200, 403, 401, 404),
    "GET /payments":                           (200, 200, 200, 200, 403, 401, 200),
    "POST /payments":                          (201, 201, 201, 201, 403, 401, 422),
    "GET /payments/{id}":                      (200, 200, 200, 200, 403, 401, 404),
    "POST /payments/{id}/void":                (200, 200, 403, 200, 403, 401, 404),

    "GET /reports/sales":                      (200, 200, 403, 200, 403, 401, 200),
    "GET /reports/pending-payments":           (200, 200, 403, 200, 403, 401, 200),
    "GET /reports/purchase-costs":             (200, 200, 403, 200, 403, 401, 200),
    "GET /reports/production":                 (200, 200, 403, 200, 403, 401, 200),
    "GET /exports/clients":                    (200, 200, 403, 200, 403, 401, 200),
    "GET /exports/sales-register":             (200, 200, 403, 200, 403, 401, 200),
    "GET /exports/hsn-summary":                (200, 200, 403, 200, 403, 401, 200),
    "GET /exports/payments":                   (200, 200, 403, 200, 403, 401, 200),
    "GET /exports/purchases":                  (200, 200, 403, 200, 403, 401, 200),
    "GET /exports/all":                        (200, 403, 403, 403, 403, 401, 200),
}
# fmt: on


class RouteEnumerator(EndpointEnumerator):
    def should_include_endpoint(self, path, callback):
        # The default silently omits plain Django views and views without a schema.
        assert hasattr(callback, "cls"), f"{path} is not served by an ApiView"
        return True


def test_every_route_of_the_url_configuration_has_a_row():
    configured_routes = {f"{method} {path}" for path, method, _ in RouteEnumerator().get_api_endpoints()}

    assert configured_routes == set(EXPECTED_STATUSES)


def test_every_row_is_a_route_of_the_openapi_file():
    assert set(EXPECTED_STATUSES) == {str(route) for route in ROUTES}


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_returns_the_expected_status_to_each_caller(populated, route):
    statuses = {caller: send_request(populated, populated.callers[caller], route).status_code for caller in CALLERS}

    assert statuses == dict(zip(CALLERS, EXPECTED_STATUSES[str(route)], strict=True))
