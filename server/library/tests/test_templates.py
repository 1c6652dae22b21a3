import pytest

from content.tests.sources import TEMPLATE_PATH


def export_template(content):
    return content.export("es")["templates"][0]


def test_template_lists_used_fields_then_sender(content):
    field_ids = [field["id"] for field in export_template(content)["fields"]]

    assert field_ids == ["manager", "colleague", "return_date", "date", "sender"]


def test_field_is_one_tile(content):
    greeting = export_template(content)["sentences"][0]

    assert sorted(greeting["tiles"]) == ["hi", "mister", "{manager}"]


def test_shared_cue_is_resolved(content):
    greeting = export_template(content)["sentences"][0]

    assert greeting["cue"] == "Salude a su jefe por su nombre, en tono cordial."


def test_paragraphs_start_at_greeting_body_marked_sentence_and_sign_off(content):
    flags = [sentence["startsParagraph"] for sentence in export_template(content)["sentences"]]

    assert flags == [True, True, False, True, False, True]


def test_list_has_sentence_count(content, api_client):
    content.publish()

    [summary] = api_client.get("/templates?lang=vi").json()

    assert (summary["category"], summary["sentenceCount"]) == ("leave", 6)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("cue", "greet-dog", "body[0].cue: 'greet-dog' is not in template-cues.yaml"),
        ("text", "I called {doctor} today.", "{doctor}: is not in template-fields.yaml"),
        ("text", "I called {manager today.", "body[0].text: has an unbalanced brace"),
        ("accepted", ["Thanks, {client}."], "body[0].accepted[0]: uses {client}, which no text"),
        ("distractors", [], "body[0].distractors: List should have at least 1 item"),
        ("distractors", ["take", "Take"], "body[0].distractors: repeats an item"),
    ],
)
def test_sentence_error_names_file_and_field(content, field, value, expected):
    with content.edit(TEMPLATE_PATH) as template:
        template["body"][0][field] = value

    [error] = content.list_errors()

    assert error.startswith(f"{TEMPLATE_PATH}: {expected}")


def test_body_sentence_is_unique_across_templates(content):
    content.write("templates/copy.yaml", content.read(TEMPLATE_PATH))

    errors = content.list_errors("templates/copy.yaml")

    assert sum("template sentence" in error for error in errors) == 4
