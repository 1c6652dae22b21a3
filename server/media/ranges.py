"""HTTP byte ranges (RFC 9110, section 14), which iOS requires for audio and video."""

import re

SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


def parse_byte_range(header: str, size: int) -> range | None:
    """Return the offsets that `header` selects, which are empty if it is unsatisfiable.

    Return None for a missing, malformed or multipart range, which a server may ignore.
    """
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if not match:
        return None
    first, last = match.groups()
    if not first:
        return range(max(size - int(last), 0), size) if last else None
    if not last:
        return range(int(first), size)
    if int(last) < int(first):
        return None
    return range(int(first), min(int(last) + 1, size))
