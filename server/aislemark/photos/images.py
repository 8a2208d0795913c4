"""Decodes and scales JPEG data."""

from io import BytesIO
from pathlib import Path

from PIL import Image
from PIL.JpegImagePlugin import JpegImageFile

from aislemark.errors import INVALID_PHOTO, ApiError
from aislemark.limits import MAX_PHOTO_SCAN_COUNT, MAX_PHOTO_UPLOAD_EDGE_PX

THUMBNAIL_EDGE_PX = 480
# The SOS marker and the high byte of its segment length.
SCAN_PREFIX = b"\xff\xda\x00"


def measure_jpeg(content: bytes) -> tuple[int, int]:
    """Return the width and height; raise `invalid_photo` unless all of `content` decodes."""
    # A progressive scan of a few bytes costs a pass over the image. Encoders write about ten.
    if content.count(SCAN_PREFIX) > MAX_PHOTO_SCAN_COUNT:
        raise ApiError(INVALID_PHOTO, f"file has over {MAX_PHOTO_SCAN_COUNT} scans.")
    try:
        with JpegImageFile(BytesIO(content)) as image:
            size = image.size
            if max(size) > MAX_PHOTO_UPLOAD_EDGE_PX:
                raise ApiError(
                    INVALID_PHOTO, f"file is {size}; the limit is {MAX_PHOTO_UPLOAD_EDGE_PX} px."
                )
            # `verify` accepts a truncated file. Decoding at the smallest scale does not.
            image.draft("L", (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        message = f"file has an edge of over {MAX_PHOTO_UPLOAD_EDGE_PX} px."
        raise ApiError(INVALID_PHOTO, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(INVALID_PHOTO, f"file is not a complete JPEG: {error}") from error
    return size


def create_thumbnail(path: Path) -> BytesIO:
    output = BytesIO()
    with Image.open(path) as image:
        image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX), reducing_gap=1)
        image.save(output, "JPEG")
    output.seek(0)
    return output
