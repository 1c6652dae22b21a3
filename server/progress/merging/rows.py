from collections.abc import Collection, Iterable
from typing import Any, TypeVar

from accounts.models import User
from progress.models import LearnerRow

Row = TypeVar("Row", bound=LearnerRow)


def load_rows(model: type[Row], user: User, key_field: str, keys: Iterable[Any]) -> dict[Any, Row]:
    """Return a row for each of `keys`: the stored one, or else a new unsaved one."""
    key_set = set(keys)
    if not key_set:
        return {}
    stored_rows = model._default_manager.filter(user=user, **{f"{key_field}__in": key_set})
    rows = {getattr(row, key_field): row for row in stored_rows}
    for key in key_set - rows.keys():
        rows[key] = model(user=user, **{key_field: key})
    return rows


def save_rows(model: type[Row], rows: Collection[Row]) -> None:
    """Insert or update `rows` in one query."""
    if not rows:
        return
    key_fields = [field.name for field in model._meta.pk_fields]
    value_fields = [
        field.name for field in model._meta.concrete_fields if field.name not in key_fields
    ]
    model._default_manager.bulk_create(
        rows, update_conflicts=True, unique_fields=key_fields, update_fields=value_fields
    )
