"""Rasterizes the SVG layers in artwork/."""

import hashlib
from functools import cache
from io import BytesIO
from pathlib import Path

import resvg_py
from PIL import Image

ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"
SCENE_SIZE = (720, 540)


def list_backdrops() -> list[str]:
    return sorted(path.stem for path in (ARTWORK_DIRECTORY / "backdrops").glob("*.svg"))


def rasterize_layer(name: str, *, scale: float = 1) -> Image.Image:
    """Return artwork/`name`.svg as an RGBA image."""
    png = resvg_py.svg_to_bytes(
        svg_path=str(ARTWORK_DIRECTORY / f"{name}.svg"), zoom=scale, skip_system_fonts=True
    )
    return Image.open(BytesIO(png)).convert("RGBA")


def composite_layers(names: list[str], *, scale: float = 1) -> Image.Image:
    """Stack the named layers, the first at the bottom."""
    image = rasterize_layer(names[0], scale=scale)
    for name in names[1:]:
        image.alpha_composite(rasterize_layer(name, scale=scale))
    return image


@cache
def compute_artwork_digest(character: str, backdrop: str) -> str:
    paths = sorted((ARTWORK_DIRECTORY / "characters" / character).glob("*.svg"))
    paths += (ARTWORK_DIRECTORY / "backdrops").glob(f"{backdrop}.svg")
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()
