import pytest

from content.tests.sources import ContentDirectory


@pytest.fixture
def content(tmp_path):
    return ContentDirectory(tmp_path / "content")
