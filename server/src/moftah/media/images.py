"""Re-encoding of uploaded images."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from moftah.media.errors import ImageTooLargeError, UnsupportedFileTypeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_CONTENT_TYPE = "image/webp"
MAX_MEGAPIXELS = 50
# Decoding and scaling also take memory per row and per column.
MAX_EDGE_PIXELS = 65_535
FULL_SIZE_BOUNDS = (2_000, 2_000)
THUMBNAIL_BOUNDS = (720, 720)


@dataclass(frozen=True)
class EncodedImage:
    full_size: bytes
    thumbnail: bytes


def reencode_image(content: bytes) -> EncodedImage:
    """Return content as upright WebP images without metadata."""
    image = decode_image(content)
    full_size = encode_webp(image)
    image.thumbnail(THUMBNAIL_BOUNDS)
    return EncodedImage(full_size=full_size, thumbnail=encode_webp(image))


def decode_image(content: bytes) -> Image.Image:
    """Return content upright and within FULL_SIZE_BOUNDS."""
    too_large = ImageTooLargeError(
        f"image exceeds {MAX_MEGAPIXELS} megapixels or an edge of {MAX_EDGE_PIXELS} pixels",
        field="file",
    )
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as original:
            width, height = original.size
            if width * height > MAX_MEGAPIXELS * 1_000_000 or max(width, height) > MAX_EDGE_PIXELS:
                raise too_large
            mode = "RGBA" if original.has_transparency_data else "RGB"
            # Lets a large JPEG decode at a fraction of its size, in less time and memory.
            original.draft(mode, FULL_SIZE_BOUNDS)
            # convert and exif_transpose copy the image, which takes 200 MB before it is scaled.
            image = original if original.mode == mode else original.convert(mode)
            image.thumbnail(FULL_SIZE_BOUNDS)
            return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileTypeError(
            "file is not a readable JPEG, PNG or WebP image", field="file"
        ) from error


def encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, format="WEBP", quality=80)
    return output.getvalue()
