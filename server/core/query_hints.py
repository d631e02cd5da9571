from django.db.models import BooleanField, Func, Q


def build_broad_filter(condition: Q) -> Func:
    """Tell SQLite's query planner that condition matches many rows.

    Without statistics, the planner assumes that an equality on an indexed column matches about ten rows. It then
    scans all of a boutique's rows in preference to an index on a selective column, such as order_id.
    """
    return Func(condition, template="likelihood(%(expressions)s, 0.05)", output_field=BooleanField())
