"""The role table. Every route checks it, and each member's permission list is sent to the app."""

from collections.abc import Set
from enum import StrEnum

from django.db import models


class Role(models.TextChoices):
    OWNER = "owner"
    MANAGER = "manager"
    TAILOR = "tailor"
    ACCOUNTANT = "accountant"
    FRONTDESK = "frontdesk", "Front desk"


class Permission(StrEnum):
    APPOINTMENTS_READ = "appointments.read"
    APPOINTMENTS_WRITE = "appointments.write"
    CLIENTS_READ_NAMES = "clients.read_names"
    CLIENTS_READ = "clients.read"
    CLIENTS_WRITE = "clients.write"
    CLIENTS_DELETE = "clients.delete"
    ORDERS_READ = "orders.read"
    ORDERS_READ_DRAFTS = "orders.read_drafts"
    ORDERS_WRITE = "orders.write"
    PRICES_READ = "prices.read"
    TASKS_READ = "tasks.read"
    TASKS_MOVE = "tasks.move"
    TASKS_ASSIGN = "tasks.assign"
    INVENTORY_READ = "inventory.read"
    INVENTORY_READ_COST = "inventory.read_cost"
    INVENTORY_ADD = "inventory.add"
    INVENTORY_WRITE = "inventory.write"
    PURCHASES_READ = "purchases.read"
    PURCHASES_WRITE = "purchases.write"
    INVOICES_READ = "invoices.read"
    INVOICES_ISSUE = "invoices.issue"
    INVOICES_VOID = "invoices.void"
    PAYMENTS_READ = "payments.read"
    PAYMENTS_RECORD = "payments.record"
    PAYMENTS_VOID = "payments.void"
    PAYMENTS_REFUND = "payments.refund"
    REPORTS_READ = "reports.read"
    TEAM_MANAGE = "team.manage"
    BOUTIQUE_MANAGE = "boutique.manage"


_OWNER = {Role.OWNER}
_MANAGEMENT = _OWNER | {Role.MANAGER}
_COUNTER = _MANAGEMENT | {Role.FRONTDESK}
_FINANCE = _MANAGEMENT | {Role.ACCOUNTANT}
_OFFICE = _COUNTER | _FINANCE
_ALL = _OFFICE | {Role.TAILOR}

_ROLES_BY_PERMISSION: dict[Permission, Set[object]] = {
    Permission.APPOINTMENTS_READ: _COUNTER | {Role.TAILOR},
    Permission.APPOINTMENTS_WRITE: _COUNTER,
    Permission.CLIENTS_READ_NAMES: _ALL,
    Permission.CLIENTS_READ: _OFFICE,
    Permission.CLIENTS_WRITE: _COUNTER,
    Permission.CLIENTS_DELETE: _MANAGEMENT,
    Permission.ORDERS_READ: _ALL,
    Permission.ORDERS_READ_DRAFTS: _OFFICE,
    Permission.ORDERS_WRITE: _COUNTER,
    Permission.PRICES_READ: _OFFICE,
    Permission.TASKS_READ: _ALL,
    # Without TASKS_ASSIGN, TASKS_MOVE covers only the member's own and unassigned tasks.
    Permission.TASKS_MOVE: _MANAGEMENT | {Role.TAILOR},
    Permission.TASKS_ASSIGN: _MANAGEMENT,
    Permission.INVENTORY_READ: _OFFICE,
    Permission.INVENTORY_READ_COST: _FINANCE,
    Permission.INVENTORY_ADD: _FINANCE,
    Permission.INVENTORY_WRITE: _MANAGEMENT,
    Permission.PURCHASES_READ: _FINANCE,
    Permission.PURCHASES_WRITE: _FINANCE,
    Permission.INVOICES_READ: _OFFICE,
    Permission.INVOICES_ISSUE: _OFFICE,
    Permission.INVOICES_VOID: _FINANCE,
    Permission.PAYMENTS_READ: _OFFICE,
    Permission.PAYMENTS_RECORD: _OFFICE,
    Permission.PAYMENTS_VOID: _FINANCE,
    Permission.PAYMENTS_REFUND: _FINANCE,
    Permission.REPORTS_READ: _FINANCE,
    Permission.TEAM_MANAGE: _OWNER,
    Permission.BOUTIQUE_MANAGE: _OWNER,
}


def has_permission(role: str, permission: Permission) -> bool:
    return role in _ROLES_BY_PERMISSION[permission]
