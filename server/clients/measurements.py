from typing import Any

from accounts.models import Member
from clients.models import MeasurementSet, MeasurementUnit
from core.changes import log_changes, update_record
from core.errors import ConflictError, FieldError
from core.limits import MAX_MEASUREMENT_CM, MAX_MEASUREMENT_FIELD_COUNT

CENTIMETRES_PER_INCH = 2.54


def create_measurement_set(member: Member, fields: dict[str, Any]) -> MeasurementSet:
    _check_values(fields["values"], fields["unit"])
    measurement_set = MeasurementSet.objects.create(boutique_id=member.boutique_id, **fields)
    log_changes(measurement_set)
    return measurement_set


def update_measurement_set(measurement_set: MeasurementSet, patch: dict[str, Any]) -> MeasurementSet:
    changes = {name: value for name, value in patch.items() if name != "base"}
    _check_concurrent_edit(measurement_set, changes, patch.get("base", {}))
    merged_values = {**measurement_set.values, **changes.get("values", {})}
    values = {key: value for key, value in merged_values.items() if value is not None}
    _check_values(values, changes.get("unit", measurement_set.unit))
    update_record(measurement_set, {**changes, "values": values})
    return measurement_set


def _check_concurrent_edit(current: MeasurementSet, changes: dict[str, Any], base: dict[str, Any]) -> None:
    """Refuse changes that would overwrite an edit made since base was read. Edits to different keys merge."""
    conflicts = []
    if base.get("unit", current.unit) != current.unit:
        conflicts.append("unit")
    if "notes" in base and "notes" in changes and current.notes not in (base["notes"], changes["notes"]):
        conflicts.append("notes")
    if "values" in base:
        changed_values = changes.get("values", {})
        # A unit change reinterprets every value, so it conflicts with an edit to any key.
        is_unit_changed = changes.get("unit", current.unit) != current.unit
        for key in current.values.keys() | changed_values.keys() if is_unit_changed else changed_values:
            accepted_values = [base["values"].get(key), *([changed_values[key]] if key in changed_values else [])]
            if current.values.get(key) not in accepted_values:
                conflicts.append(f"values.{key}")
    if conflicts:
        raise ConflictError("stale_version", f"{', '.join(conflicts)} changed since base for id={current.id}")


def _check_values(values: dict[str, float], unit: str) -> None:
    if len(values) > MAX_MEASUREMENT_FIELD_COUNT:
        raise FieldError("values", "max_length", f"{len(values)} values exceed {MAX_MEASUREMENT_FIELD_COUNT}")
    centimetres_per_unit = CENTIMETRES_PER_INCH if unit == MeasurementUnit.INCH else 1
    for key, value in values.items():
        if not 0 < value * centimetres_per_unit < MAX_MEASUREMENT_CM:
            message = f"{value} {unit} is not between 0 and {MAX_MEASUREMENT_CM} cm"
            raise FieldError(f"values.{key}", "out_of_range", message)
