"""The publishing rules. `contract/vectors/templates.json` keeps them equal to the app's."""

from collections.abc import Iterator, Sequence

from aislemark.models import JsonObject


def find_publish_problems(categories: Sequence[JsonObject]) -> Iterator[tuple[str, str | None]]:
    """Yield the code of each problem, with the ID of its category or question if it has one."""
    if not categories:
        yield "empty_template", None
    for category in categories:
        if not category["questions"]:
            yield "empty_category", category["id"]
        for question in category["questions"]:
            if question["photoRequired"] and question["maxPhotos"] == 0:
                yield "required_photo_not_allowed", question["id"]
