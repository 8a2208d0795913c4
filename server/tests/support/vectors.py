"""Test vectors that Jest reads too."""

import json
from pathlib import Path

VECTORS_DIRECTORY = Path(__file__).parents[3] / "contract" / "vectors"


def load_vectors(name):
    return json.loads((VECTORS_DIRECTORY / f"{name}.json").read_bytes())
