from django.db import connection
from django.test.utils import CaptureQueriesContext


def capture_queries(api, path):
    """Return the SQL of each query that a successful GET of path runs."""
    with CaptureQueriesContext(connection) as context:
        assert api.get(path).status_code == 200
    return [query["sql"] for query in context]


def explain_query(sql):
    """Return the first step of SQLite's plan, which names the index and the columns that it searches."""
    with connection.cursor() as cursor:
        return cursor.execute(f"EXPLAIN QUERY PLAN {sql}").fetchall()[0][-1]
