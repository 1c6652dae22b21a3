from accounts.models import User
from progress.events import Event, filter_events
from progress.merging.rows import load_rows, save_rows
from progress.models import NotebookEntry, ReadProgress, TemplateDraft

MAX_DRAFT_FIELD_COUNT = 40


def merge_reads(user: User, events: list[Event]) -> None:
    events = filter_events(events, "readOpened", "readFinished")
    reads = load_rows(ReadProgress, user, "read_id", [event.data["read_id"] for event in events])
    for event in events:
        read = reads[event.data["read_id"]]
        read.finished = read.finished or event.type == "readFinished"
        if event.version > read.opened_version:
            read.opened_version = event.version
            read.opened_at = event.occurred_at
            read.level = event.data["level"]
    save_rows(ReadProgress, reads.values())


def merge_notebook(user: User, events: list[Event]) -> None:
    events = filter_events(events, "wordSaved", "wordDeleted")
    glossary_ids = [event.data["glossary_id"] for event in events]
    entries = load_rows(NotebookEntry, user, "glossary_id", glossary_ids)
    for event in events:
        entry = entries[event.data["glossary_id"]]
        if event.type == "wordDeleted":
            entry.deleted_version = max(entry.deleted_version, event.version)
        elif event.version > entry.saved_version:
            entry.saved_version = event.version
            entry.created_at = event.occurred_at
            entry.word = event.data["word"]
            entry.meaning = event.data["meaning"]
            entry.sentence = event.data["sentence"]
            entry.source_read_id = event.data["read_id"]
    save_rows(NotebookEntry, entries.values())


def merge_drafts(user: User, events: list[Event]) -> None:
    events = filter_events(
        events, "draftSentenceSaved", "draftFieldSaved", "draftCompleted", "draftReset"
    )
    template_ids = [event.data["template_id"] for event in events]
    drafts = load_rows(TemplateDraft, user, "template_id", template_ids)
    for event in events:
        draft = drafts[event.data["template_id"]]
        draft.updated_at = max(event.occurred_at, draft.updated_at or event.occurred_at)
        match event.type:
            case "draftSentenceSaved":
                index = str(event.data["sentence_index"])
                _keep_latest(draft.versioned_sentences, index, [event.version, event.data["text"]])
            case "draftFieldSaved":
                fields = draft.versioned_fields
                _keep_latest(fields, event.data["field"], [event.version, event.data["value"]])
                if len(fields) > MAX_DRAFT_FIELD_COUNT:
                    del fields[min(fields, key=fields.get)]
            case "draftCompleted":
                draft.completed_version = max(draft.completed_version, event.version)
            case "draftReset":
                draft.reset_version = max(draft.reset_version, event.version)
    save_rows(TemplateDraft, drafts.values())


def _keep_latest(values: dict[str, list[str]], key: str, versioned_value: list[str]) -> None:
    values[key] = max(values.get(key, versioned_value), versioned_value)
