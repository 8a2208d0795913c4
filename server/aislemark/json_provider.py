"""JSON through orjson, which writes UUIDs and datetimes natively and rejects NaN."""

from typing import Any

import orjson
from flask.json.provider import DefaultJSONProvider

DUMP_OPTIONS = orjson.OPT_UTC_Z | orjson.OPT_NON_STR_KEYS


def serialise_json(value: Any) -> bytes:
    return orjson.dumps(value, option=DUMP_OPTIONS)


class OrjsonProvider(DefaultJSONProvider):
    compact = True

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        indent_option = orjson.OPT_INDENT_2 if kwargs.get("indent") else 0
        return orjson.dumps(obj, option=DUMP_OPTIONS | indent_option).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return orjson.loads(s)
