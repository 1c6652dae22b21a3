"""The acoustic model's output classes: three states for each phoneme, then silence."""

from speech.text.phonemes import PHONEME_INDICES, PHONEMES

STATES_PER_PHONEME = 3
SILENCE_STATE = len(PHONEMES) * STATES_PER_PHONEME
STATE_COUNT = SILENCE_STATE + 1


def get_states(phoneme: str) -> range:
    first_state = PHONEME_INDICES[phoneme] * STATES_PER_PHONEME
    return range(first_state, first_state + STATES_PER_PHONEME)
