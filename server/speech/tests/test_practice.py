import uuid

import pytest
from django.utils import timezone

from accounts.tests.factories import create_user
from content.models import SpeechTarget
from content.tests.factories import create_mission, create_speech_target
from progress.models import KnowledgeItem
from speech.models import Attempt

CONCEPT_ID = "mission-1-lesson-1-concept-1"


@pytest.fixture(autouse=True)
def mission(db):
    return create_mission()


@pytest.fixture
def target():
    return create_speech_target(answers=["I think so, thanks."], concept_id=CONCEPT_ID)


def create_attempt(user, target, confidences, word_confidence=0.7):
    """Create a one-word attempt with the phoneme samples in `confidences`."""
    phonemes = [
        {"phoneme": phoneme, "confidence": confidence}
        for phoneme, samples in confidences.items()
        for confidence in samples
    ]
    words = [{"status": "matched", "confidence": word_confidence, "phonemes": phonemes}]
    Attempt.objects.create(
        user=user, target=target, audio_key=uuid.uuid4(), outcome="scored", words=words
    )


def learn_concept(user, concept_id):
    now = timezone.now()
    KnowledgeItem.objects.create(user=user, concept_id=concept_id, due_at=now, last_seen=now)


def test_sounds_lists_weakest_phoneme_first(api_client, user, target):
    create_attempt(user, target, {"R": [0.7, 0.7, 0.9, 0.9], "TH": [0.2] * 3, "S": [0.9] * 3})

    assert api_client.get("/sounds").json() == [
        {"phoneme": "TH", "ipa": "θ", "score": 0, "sampleCount": 3},
        {"phoneme": "R", "ipa": "r", "score": 75, "sampleCount": 4},
    ]


@pytest.mark.parametrize("samples", [[0.2, 0.2], [0.2, 0.9, 0.9]])
def test_sounds_needs_repeated_evidence(api_client, user, target, samples):
    create_attempt(user, target, {"TH": samples})

    assert api_client.get("/sounds").json() == []


def test_sounds_lists_at_most_five(api_client, user, target):
    create_attempt(user, target, {name: [0.2] * 3 for name in ["B", "D", "F", "G", "K", "L"]})

    assert len(api_client.get("/sounds").json()) == 5


def test_sounds_ignores_attempt_with_another_sentence(api_client, user, target):
    create_attempt(user, target, {"TH": [0.2] * 3}, word_confidence=0.3)

    assert api_client.get("/sounds").json() == []


def test_sounds_drops_phoneme_after_successful_practice(api_client, user, target):
    create_attempt(user, target, {"TH": [0.2] * 20})
    create_attempt(user, target, {"TH": [0.9] * 20})

    assert api_client.get("/sounds").json() == []


def test_sounds_ignores_other_learners(api_client, target):
    create_attempt(create_user(), target, {"TH": [0.2] * 3})

    assert api_client.get("/sounds").json() == []


def test_drill_highlights_words_with_phoneme(api_client, user, target):
    learn_concept(user, CONCEPT_ID)

    assert api_client.get("/sounds/TH/drill").json() == [
        {
            "refId": "target-1",
            "sentence": {
                "text": "I think so, thanks.",
                "highlights": [{"start": 2, "end": 7}, {"start": 12, "end": 18}],
                "audioUrl": "/media/target-1.m4a",
                "slowAudioUrl": "/media/target-1-slow.m4a",
            },
        }
    ]


def test_drill_omits_concepts_not_yet_met(api_client, target):
    learn_concept(create_user(), CONCEPT_ID)

    assert api_client.get("/sounds/TH/drill").json() == []


def test_drill_includes_concept_of_unfinished_lesson(api_client, user, target):
    create_attempt(user, target, {})

    assert len(api_client.get("/sounds/TH/drill").json()) == 1


def test_drill_omits_sentences_without_phoneme(api_client, user, target):
    learn_concept(user, CONCEPT_ID)

    assert api_client.get("/sounds/ZH/drill").json() == []


def test_drill_omits_unpublished_sentences(api_client, user, target):
    learn_concept(user, CONCEPT_ID)
    SpeechTarget.objects.update(is_published=False)

    assert api_client.get("/sounds/TH/drill").json() == []


def test_drill_rejects_unknown_phoneme(api_client):
    assert api_client.get("/sounds/XX/drill").status_code == 404
