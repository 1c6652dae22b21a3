import pytest

from progress.tests.course import delete_word, edit_draft, save_word, update_profile
from progress.tests.events import build_event

EARLIER = "2026-03-17T10:00:00Z"
LATER = "2026-03-17T11:00:00Z"


def save_sentence(occurred_at, index, text):
    return edit_draft("draftSentenceSaved", occurred_at, sentenceIndex=index, text=text)


def test_notebook_shows_the_current_explanation_language(sync):
    state = sync(save_word(EARLIER), update_profile(explanationLang="es"))["state"]

    assert state["notebook"] == [
        {
            "glossaryId": "book.verb",
            "word": "book",
            "meaning": "reservar",
            "audioUrl": None,
            "sentence": "Book a room.",
            "sourceReadId": "read-1",
            "createdAt": EARLIER,
        }
    ]


def test_notebook_holds_one_entry_for_each_sense(sync):
    assert len(sync(save_word(EARLIER), save_word(LATER))["state"]["notebook"]) == 1


def test_late_save_does_not_revive_a_deleted_word(sync):
    sync(delete_word(LATER))

    assert sync(save_word(EARLIER))["state"]["notebook"] == []


def test_late_deletion_does_not_remove_a_newer_save(sync):
    sync(save_word(LATER))

    assert len(sync(delete_word(EARLIER))["state"]["notebook"]) == 1


def test_drafts_merge_by_sentence_and_the_latest_wins(sync):
    sync(save_sentence(LATER, 0, "Hello,"))

    result = sync(save_sentence(EARLIER, 0, "Hi,"), save_sentence(EARLIER, 2, "Thanks."))

    assert result["state"]["drafts"][0]["sentences"] == ["Hello,", "", "Thanks."]


def test_reset_clears_sentences_and_done_but_keeps_fields(sync):
    sync(edit_draft("draftReset", LATER))

    result = sync(
        save_sentence(EARLIER, 0, "Hi,"),
        edit_draft("draftFieldSaved", EARLIER, field="start_date", value="May 4"),
        edit_draft("draftCompleted", EARLIER),
    )

    assert result["state"]["drafts"] == [
        {
            "templateId": "template-1",
            "sentences": [],
            "fields": {"start_date": "May 4"},
            "done": False,
            "updatedAt": LATER,
        }
    ]


@pytest.mark.parametrize("value", ["<b>{x}</b>", " 007 ", "สมชาย 🙂", "null", ""])
def test_field_value_stays_text(sync, value):
    state = sync(edit_draft("draftFieldSaved", field="sender", value=value))["state"]

    assert state["drafts"][0]["fields"] == {"sender": value}


def test_draft_keeps_its_40_latest_fields(sync):
    events = [
        edit_draft(
            "draftFieldSaved", f"2026-03-17T10:{minute:02d}:00Z", field=f"f{minute}", value=""
        )
        for minute in range(41)
    ]

    assert set(sync(*events)["state"]["drafts"][0]["fields"]) == {f"f{n}" for n in range(1, 41)}


def test_reopened_read_stays_finished_at_its_latest_level(sync):
    result = sync(
        build_event("readOpened", LATER, readId="read-1", level="B2"),
        build_event("readFinished", EARLIER, readId="read-1", level="A2"),
    )

    assert result["state"]["reads"] == [
        {"readId": "read-1", "level": "B2", "openedAt": LATER, "finished": True}
    ]
