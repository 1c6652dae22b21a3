"""Composites video frames from cached layers."""

from functools import cache
from typing import NamedTuple

from PIL import Image

from media.animation import Pose
from media.errors import RenderError
from media.layers import list_backdrops, rasterize_layer

NECK_PIVOT = (360, 350)
ROTATION_MARGIN = 10


class Sprite(NamedTuple):
    image: Image.Image
    left: int
    top: int


def draw_frame(character: str, backdrop: str, pose: Pose) -> Image.Image:
    frame = _load_backdrop(backdrop).copy()
    for sprite in (
        _rotate_sprite(character, "back_hair", pose.head_angle),
        _load_sprite(character, "body"),
        _rotate_sprite(character, "head", pose.head_angle),
        _rotate_sprite(character, f"eyes_{pose.eyelids}_{pose.eyebrows}", pose.head_angle),
        _rotate_sprite(character, f"mouth_{pose.viseme}", pose.head_angle),
    ):
        frame.paste(sprite.image, (sprite.left, sprite.top), mask=sprite.image)
    return frame


@cache
def _load_backdrop(backdrop: str) -> Image.Image:
    if backdrop not in list_backdrops():
        raise RenderError(f"backdrop={backdrop!r} has no file in media/artwork/backdrops.")
    return rasterize_layer(f"backdrops/{backdrop}").convert("RGB")


@cache
def _load_sprite(character: str, layer: str) -> Sprite:
    image = rasterize_layer(f"characters/{character}/{layer}")
    # A layer may be empty, as Daniel's back_hair is.
    left, top, right, bottom = image.getbbox() or (0, 0, 0, 0)
    left, top = left - ROTATION_MARGIN, top - ROTATION_MARGIN
    cropped = image.crop((left, top, right + ROTATION_MARGIN, bottom + ROTATION_MARGIN))
    return Sprite(cropped, left, top)


@cache
def _rotate_sprite(character: str, layer: str, angle: float) -> Sprite:
    image, left, top = _load_sprite(character, layer)
    center = (NECK_PIVOT[0] - left, NECK_PIVOT[1] - top)
    return Sprite(image.rotate(angle, Image.Resampling.BICUBIC, center=center), left, top)
