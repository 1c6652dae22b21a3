"""The replies that list every published row of a model."""

from functools import lru_cache
from typing import Any

from config.serializers import CamelCaseSerializer, serialize_data
from content.models import DocumentModel, Publication

# Six lists in six languages.
MAX_CACHED_LIST_COUNT = 36


def list_published(
    model: type[DocumentModel],
    serializer_class: type[CamelCaseSerializer],
    language: str,
    column: str = "document",
) -> Any:
    """Return the serialized rows. Each process computes them once for each publication."""
    publication_id = Publication.objects.values_list("id", flat=True).last()
    return serialize_published(model, serializer_class, language, column, publication_id)


@lru_cache(maxsize=MAX_CACHED_LIST_COUNT)
def serialize_published(
    model: type[DocumentModel],
    serializer_class: type[CamelCaseSerializer],
    language: str,
    column: str,
    publication_id: int | None,
) -> Any:
    """`publication_id` is only a part of the cache key."""
    documents = model._default_manager.filter(is_published=True).values_list(column, flat=True)
    return serialize_data(serializer_class, list(documents), language=language)
