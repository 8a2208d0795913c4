"""Why a row is not imported. The app maps each cause to the user's words."""

from dataclasses import dataclass
from enum import StrEnum, auto


class RejectionCause(StrEnum):
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    FORMULA_ERROR = auto()
    EXTRA_CELLS = auto()
    ZERO_COORDINATES = auto()
    ROUNDED_CODE = auto()
    LEADING_ZEROS = auto()
    REPEATED_ROW = auto()
    CONFLICTING_ROWS = auto()


@dataclass(frozen=True)
class Rejection:
    row_number: int
    cause: RejectionCause
    field: str | None = None
    # The cell's text or, for `LEADING_ZEROS`, the existing store's code.
    value: str | None = None
    other_row_number: int | None = None
