"""Querysets whose SQL is generated once, for the reads that nearly every request makes.

Building and compiling a queryset costs more CPU time than running a short query. Use a plain
queryset everywhere else.
"""

from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import connection
from django.db.models import Model, QuerySet
from django.db.models.expressions import RawSQL

ModelType = TypeVar("ModelType", bound=Model)


@dataclass(frozen=True)
class Placeholder:
    name: str


def build_parameter(name: str) -> Any:
    """Return an expression that takes its value from the fetch call's keyword argument `name`."""
    return RawSQL("%s", [Placeholder(name)])


class CompiledQuery(Generic[ModelType]):
    def __init__(self, queryset: QuerySet[ModelType, Any]) -> None:
        self.queryset = queryset

    def fetch_rows(self, **arguments: Any) -> list[Any]:
        """Run a `values_list` queryset and return its tuples. A JSON column is returned as text."""
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            return list(cursor.fetchall())

    def fetch_instance(self, **arguments: Any) -> ModelType | None:
        """Run a queryset that selects at most one instance. Django refuses a composite key."""
        instances = self.queryset.model._default_manager.raw(*self._bind_arguments(arguments))
        return next(iter(instances), None)

    def _bind_arguments(self, arguments: dict[str, Any]) -> tuple[str, list[Any]]:
        sql, values = self._statement
        return sql, [
            arguments[value.name] if isinstance(value, Placeholder) else value for value in values
        ]

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        return self.queryset.query.sql_with_params()
