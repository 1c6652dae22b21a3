"""Turns text into media URLs, and collects the requests that the publisher must register."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from content.constants import Speaker
from media.services import (
    MediaRequest,
    describe_audio,
    describe_video,
    describe_word_audio,
    get_media_url,
)

# The input of an API serializer: snake_case keys, and a map of languages for localized text.
Document = dict[str, Any]


class MediaCollector:
    def __init__(self) -> None:
        self.sentence_requests: list[MediaRequest] = []
        self.word_requests: dict[str, MediaRequest] = {}
        self.word_urls: dict[str, str] = {}

    def list_requests(self) -> list[MediaRequest]:
        return [*self.sentence_requests, *self.word_requests.values()]

    def add_audio(self, text: str, speaker: Speaker, spoken_text: str | None = None) -> Document:
        normal = describe_audio(text, speaker, "normal", spoken_text)
        slow = describe_audio(text, speaker, "slow", spoken_text)
        self.sentence_requests += [normal, slow]
        return {"audio_url": get_media_url(normal), "slow_audio_url": get_media_url(slow)}

    def add_video(self, text: str, speaker: Speaker, backdrop: str, spoken_text: str | None) -> str:
        request = describe_video(text, speaker, backdrop, spoken_text)
        self.sentence_requests.append(request)
        return get_media_url(request)

    def add_word_audio(self, word: str) -> str:
        if word not in self.word_requests:
            self.word_requests[word] = describe_word_audio(word)
            self.word_urls[word] = get_media_url(self.word_requests[word])
        return self.word_urls[word]

    @contextmanager
    def record_keys(self) -> Iterator[list[str]]:
        """On exit, fill the yielded list with the keys of the sentence media added meanwhile."""
        start = len(self.sentence_requests)
        keys: list[str] = []
        yield keys
        keys.extend(dict.fromkeys(request.key for request in self.sentence_requests[start:]))
