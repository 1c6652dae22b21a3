"""Exports the images that the mobile app bundles, from the artwork that the videos use."""

from pathlib import Path

from PIL import Image, ImageDraw

from media.layers import composite_layers, list_backdrops, rasterize_layer

SCENE_SCALE = 1.5
BRAND_COLOR = "#CC4710"
TRANSPARENT = (255, 255, 255, 0)
MARK_SVG_SIZE = 100
PORTRAIT_MOUTHS = {"maya": "mouth_smile", "daniel": "mouth_rest"}
AVATAR_COLORS = {"maya": "#FCE0CF", "daniel": "#F6E3BC"}
AVATAR_CROP_BOX = (255, 70, 825, 640)
AVATAR_SIZE = (192, 192)


def export_app_images(output_directory: Path) -> None:
    for backdrop in list_backdrops():
        image = rasterize_layer(f"backdrops/{backdrop}", scale=SCENE_SCALE).convert("RGB")
        _save_webp(image, output_directory / "backdrops" / f"{backdrop}.webp")

    for character, mouth in PORTRAIT_MOUTHS.items():
        layers = ["back_hair", "body", "head", "eyes_open_neutral", mouth]
        portrait = composite_layers(
            [f"characters/{character}/{layer}" for layer in layers], scale=SCENE_SCALE
        )
        avatar = _crop_avatar(portrait, AVATAR_COLORS[character])
        _save_webp(portrait, output_directory / "characters" / f"{character}.webp")
        _save_webp(avatar, output_directory / "characters" / f"{character}-avatar.webp")

    for filename, icon in _draw_icons().items():
        icon.save(output_directory / filename, optimize=True)


def _save_webp(image: Image.Image, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path, quality=92)


def _crop_avatar(portrait: Image.Image, background_color: str) -> Image.Image:
    head = portrait.crop(AVATAR_CROP_BOX)
    avatar = Image.alpha_composite(Image.new("RGBA", head.size, background_color), head)
    return avatar.convert("RGB").resize(AVATAR_SIZE, Image.Resampling.LANCZOS)


def _draw_icons() -> dict[str, Image.Image]:
    # Android may mask everything outside the central circle of 66/108 of the width.
    adaptive_icon = _add_mark(Image.new("RGBA", (1024, 1024), TRANSPARENT), mark_size=460)
    return {
        # The App Store rejects an icon with an alpha channel.
        "icon.png": _add_mark(Image.new("RGBA", (1024, 1024), BRAND_COLOR), mark_size=660).convert(
            "RGB"
        ),
        "adaptive-icon.png": adaptive_icon,
        "monochrome-icon.png": adaptive_icon,
        "splash-icon.png": _add_mark(_draw_brand_disc(1024), mark_size=580),
        "notification-icon.png": _add_mark(Image.new("RGBA", (96, 96), TRANSPARENT), mark_size=84),
    }


def _draw_brand_disc(size: int) -> Image.Image:
    # Pillow does not antialias shapes, so the disc is drawn large and reduced.
    disc = Image.new("RGBA", (size * 4, size * 4), TRANSPARENT)
    ImageDraw.Draw(disc).ellipse((0, 0, *disc.size), fill=BRAND_COLOR)
    return disc.reduce(4)


def _add_mark(background: Image.Image, *, mark_size: int) -> Image.Image:
    margin = (background.width - mark_size) // 2
    mark = rasterize_layer("icons/mark", scale=mark_size / MARK_SVG_SIZE)
    background.alpha_composite(mark, (margin, margin))
    return background
