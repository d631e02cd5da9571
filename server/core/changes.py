"""The change log that sync reads. Call these functions inside the write's transaction."""

from collections.abc import Mapping
from typing import Any

from core.models import BoutiqueRecord, Change


def log_changes(*records: BoutiqueRecord) -> None:
    """Log records that were created or updated, or that are about to be deleted."""
    Change.objects.bulk_create(
        Change(boutique_id=record.boutique_id, resource_name=record.resource_name, record_id=record.id)
        for record in records
    )


def update_record(record: BoutiqueRecord, changes: Mapping[str, Any]) -> None:
    """Assign changes to record, save only those columns and log the record."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    record.save(update_fields=list(changes))
    log_changes(record)
