"""Reads every table, so that deletion tests also cover models that are added later."""

from django.db import connection


def dump_tables():
    """Return the set of rows of each table, by table name."""
    with connection.cursor() as cursor:
        return {
            table_name: set(cursor.execute(f"SELECT * FROM {connection.ops.quote_name(table_name)}").fetchall())
            for table_name in connection.introspection.table_names()
        }


def find_tables_containing(text):
    return {table_name for table_name, rows in dump_tables().items() if text in str(rows)}
