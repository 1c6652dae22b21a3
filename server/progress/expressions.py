from django.db.models import Func, TextField


class IsoInstant(Func):
    """Formats an instant as ISO 8601 text in PostgreSQL, to the millisecond.

    Django parses each timestamp in Python, which dominates a query that returns hundreds of them.
    """

    template = (
        "replace(to_char(%(expressions)s AT TIME ZONE 'UTC', "
        """'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '.000Z', 'Z')"""
    )
    output_field = TextField()
