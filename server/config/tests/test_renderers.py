import uuid
from datetime import UTC, date, datetime

from django.utils.translation import gettext_lazy
from rest_framework.renderers import JSONRenderer

from config.renderers import OrjsonRenderer


def test_output_equals_that_of_the_standard_renderer():
    data = {
        "instants": [datetime(2026, 3, 18, 12, 0, 0, value, UTC) for value in (0, 123_000)],
        "date": date(2026, 3, 18),
        "id": uuid.uuid4(),
        "texts": ["ความหมาย", gettext_lazy("Not found.")],
        "values": (0.85, None, True),
    }

    assert OrjsonRenderer().render(data) == JSONRenderer().render(data)
