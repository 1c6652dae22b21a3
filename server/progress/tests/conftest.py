import pytest

from progress.tests.course import create_content


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """Wednesday, noon in UTC."""
    time_machine.move_to("2026-03-18T12:00:00Z", tick=False)


@pytest.fixture
def content(db):
    create_content()


@pytest.fixture
def sync(api_client, content):
    def send_events(*events):
        response = api_client.post("/sync", {"events": events})
        assert response.status_code == 200
        return response.json()

    return send_events
