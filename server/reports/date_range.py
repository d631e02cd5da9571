from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.db.models import Q
from django.utils import timezone


@dataclass(frozen=True)
class DateRange:
    """Dates in India time. Both ends are inclusive."""

    from_: date
    to: date

    @property
    def start(self) -> datetime:
        return timezone.make_aware(datetime.combine(self.from_, time.min))

    @property
    def end(self) -> datetime:
        """The first instant after the range."""
        return timezone.make_aware(datetime.combine(self.to + timedelta(days=1), time.min))

    @property
    def day_count(self) -> int:
        return (self.to - self.from_).days + 1

    def build_date_filter(self, field_name: str) -> Q:
        return Q(**{f"{field_name}__range": (self.from_, self.to)})

    def build_datetime_filter(self, field_name: str) -> Q:
        return Q(**{f"{field_name}__gte": self.start, f"{field_name}__lt": self.end})
