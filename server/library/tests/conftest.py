from content.tests.conftest import content

__all__ = ["content"]
