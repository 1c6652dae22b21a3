class RenderError(Exception):
    """A media file could not be rendered."""
