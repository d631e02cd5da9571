from contextlib import contextmanager

from django.db import connection, transaction


def dump_tables():
    """Return the set of rows of each table, by table name. It includes models that are added later."""
    with connection.cursor() as cursor:
        return {
            table_name: set(cursor.execute(f"SELECT * FROM {connection.ops.quote_name(table_name)}").fetchall())
            for table_name in connection.introspection.table_names()
        }


def find_tables_containing(text):
    return {table_name for table_name, rows in dump_tables().items() if text in str(rows)}


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
