from django.db import connection


def release_database_connection() -> None:
    """Return this thread's connection to the pool before a slow call to another service."""
    if not connection.in_atomic_block:
        connection.close()
