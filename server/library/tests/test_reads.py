import pytest

from accounts.tests.factories import get_error_code
from content.tests.sources import READ_PATH
from library.models import Read
from library.reads.compilation import split_separator

READ_URL = "/reads/speak-early-in-a-meeting?lang=th"


@pytest.fixture
def published_read(content, db):
    content.cover_reads()
    content.publish()
    return Read.objects.get()


def test_list_has_minutes_of_each_level(api_client, published_read):
    [summary] = api_client.get("/reads?lang=vi").json()

    assert summary["levels"] == [
        {"level": "A2", "minutes": 2},
        {"level": "B1", "minutes": 3},
        {"level": "B2", "minutes": 4},
    ]


def test_tokens_concatenate_to_source_paragraphs(api_client, content, published_read):
    variant = api_client.get(READ_URL).json()["variants"][2]

    paragraphs = [
        "".join(
            token["before"] + token["text"] + token["after"]
            for sentence in paragraph["sentences"]
            for token in sentence
        )
        for paragraph in variant["paragraphs"]
    ]

    with content.edit(READ_PATH) as read:
        assert paragraphs == read["levels"]["B2"].strip().split("\n\n")


def test_token_points_at_meaning_in_requested_language(api_client, published_read):
    read = api_client.get(READ_URL).json()

    entry = read["glossary"][read["titleTokens"][0]["entryIndex"]]

    assert (entry["id"], entry["meaning"]) == ("speak.verb", "ความหมาย")


def test_sixth_read_of_month_is_refused(api_client, published_read):
    for number in range(5):
        Read.objects.create(id=f"read-{number}", document=published_read.document)
        assert api_client.get(f"/reads/read-{number}?lang=th").status_code == 200

    response = api_client.get(READ_URL)

    assert (response.status_code, get_error_code(response)) == (403, "free_limit_reached")


def test_unknown_read_is_not_found(api_client):
    assert api_client.get("/reads/absent?lang=vi").status_code == 404


@pytest.mark.parametrize(
    ("separator", "expected"),
    [(', "', (", ", '"')), ('," ', ('," ', "")), ("-", ("-", "")), (" (", (" ", "("))],
)
def test_opening_punctuation_joins_next_token(separator, expected):
    assert split_separator(separator) == expected


def test_word_count_must_fit_level(content):
    with content.edit(READ_PATH) as read:
        read["levels"]["A2"] = "Speak early."

    assert content.list_errors() == [f"{READ_PATH}: levels.A2: has 2 words; expected 120 to 160"]


def test_mean_sentence_length_must_fit_level(content):
    with content.edit(READ_PATH) as read:
        read["levels"]["A2"] = f"Speak {'very ' * 11}early. " * 10

    assert content.list_errors() == [
        f"{READ_PATH}: levels.A2: has a mean sentence length of 13.0; expected at most 12"
    ]


def test_case_study_needs_sources(content):
    with content.edit(READ_PATH) as read:
        read["kind"] = "case-study"

    assert content.list_errors() == [f"{READ_PATH}: sources is required in a case study"]


def test_read_needs_every_level(content):
    with content.edit(READ_PATH) as read:
        del read["levels"]["B1"]

    assert content.list_errors() == [f"{READ_PATH}: levels lacks B1"]
