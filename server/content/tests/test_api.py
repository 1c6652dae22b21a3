from unittest.mock import patch

import pytest

from content.models import Lesson, Roleplay

LIST_PATHS = ["/content/courses", "/concepts", "/tips", "/badges", "/templates", "/reads"]
DETAIL_PATHS = [
    "/missions/introducing-yourself",
    "/lessons/say-hello",
    "/roleplays/introducing-yourself-roleplay",
    "/templates/sick-day-follow-up",
]


@pytest.fixture(autouse=True)
def publish_content(content, db):
    content.publish()


@pytest.fixture(autouse=True)
def render_task():
    with patch("media.services.render_media_files.delay") as delay:
        yield delay


def test_course_map_holds_missions_and_lessons(api_client):
    [course] = api_client.get("/content/courses?lang=es").json()

    [mission] = course["units"][0]["missions"]
    assert (mission["id"], mission["order"]) == ("introducing-yourself", 1)
    assert mission["lessons"][0] == {
        "id": "say-hello",
        "title": {"en": "Say hello and give your name", "local": "significado"},
        "estMinutes": 5,
        "conceptIds": ["nice-to-meet-you", "call-me", "welcome-to", "im-name"],
    }


@pytest.mark.parametrize(("language", "expected"), [("th", "ความหมาย"), ("id", "arti")])
def test_lesson_has_requested_language(api_client, language, expected):
    lesson = api_client.get(f"/lessons/say-hello?lang={language}").json()

    assert lesson["concepts"][0]["steps"][2]["challenge"]["hint"] == expected


@pytest.mark.parametrize("query", ["", "?lang=fr"])
def test_missing_or_unknown_language_is_refused(api_client, query):
    response = api_client.get(f"/content/courses{query}")

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, "lang")


def test_content_needs_token(anonymous_client):
    statuses = {anonymous_client.get(f"{path}?lang=vi").status_code for path in DETAIL_PATHS}

    assert statuses == {401}


def test_unpublished_lesson_is_not_found(api_client):
    Lesson.objects.update(is_published=False)

    assert api_client.get("/lessons/say-hello?lang=vi").status_code == 404


def test_matching_etag_gives_304(api_client):
    etag = api_client.get("/content/courses?lang=vi")["ETag"]

    response = api_client.get("/content/courses?lang=vi", headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_publication_changes_etag(api_client, content):
    etag = api_client.get("/lessons/say-hello?lang=vi")["ETag"]
    with content.edit_concept() as concept:
        concept["meaning"]["vi"] = "rất vui được gặp bạn"
    content.publish()

    response = api_client.get("/lessons/say-hello?lang=vi", headers={"If-None-Match": etag})

    assert response.status_code == 200


def test_publication_replaces_a_cached_list(api_client, content):
    api_client.get("/concepts?lang=vi")
    with content.edit_concept() as concept:
        concept["meaning"]["vi"] = "rất vui được gặp bạn"
    content.publish()

    assert api_client.get("/concepts?lang=vi").json()[0]["meaning"] == "rất vui được gặp bạn"


def test_each_language_has_its_own_cached_list(api_client):
    replies = [api_client.get(f"/concepts?lang={language}").json() for language in ("th", "id")]

    assert [concepts[0]["meaning"] for concepts in replies] == ["ความหมาย", "arti"]


@pytest.mark.parametrize("path", LIST_PATHS)
def test_first_list_needs_two_queries_after_authentication(
    api_client, user, django_assert_num_queries, path
):
    api_client.force_authenticate(user)

    with django_assert_num_queries(2):
        assert api_client.get(f"{path}?lang=vi").status_code == 200


@pytest.mark.parametrize("path", DETAIL_PATHS)
def test_detail_needs_one_query_after_authentication(
    api_client, user, django_assert_num_queries, path
):
    api_client.force_authenticate(user)

    with django_assert_num_queries(1):
        assert api_client.get(f"{path}?lang=vi").status_code == 200


def test_fetching_lesson_queues_its_media(api_client, render_task):
    api_client.get("/lessons/say-hello?lang=vi")

    render_task.assert_called_once_with(Lesson.objects.get(id="say-hello").media_keys)


def test_fetching_roleplay_queues_its_media(api_client, render_task):
    api_client.get("/roleplays/introducing-yourself-roleplay?lang=vi")

    render_task.assert_called_once_with(Roleplay.objects.get().media_keys)


def test_export_equals_api_replies(api_client, content):
    def get_reply(path):
        return api_client.get(f"{path}?lang=ja").json()

    exported = content.export("ja")

    assert exported == {
        "courses": get_reply("/content/courses"),
        "lessons": [get_reply(f"/lessons/{lesson.id}") for lesson in Lesson.objects.all()],
        "roleplays": [get_reply("/roleplays/introducing-yourself-roleplay")],
        "concepts": get_reply("/concepts"),
        "badges": get_reply("/badges"),
        "tips": get_reply("/tips"),
        "templates": [get_reply("/templates/sick-day-follow-up")],
    }
