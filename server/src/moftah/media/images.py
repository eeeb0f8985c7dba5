"""Re-encoding of uploaded images."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from moftah.media.errors import ImageTooLargeError, UnsupportedFileTypeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_CONTENT_TYPE = "image/webp"
MAX_MEGAPIXELS = 50
FULL_SIZE_MAX_EDGE_PIXELS = 2_000
THUMBNAIL_MAX_EDGE_PIXELS = 720


@dataclass(frozen=True)
class EncodedImage:
    full_size: bytes
    thumbnail: bytes


def reencode_image(content: bytes) -> EncodedImage:
    """Return content as upright WebP images without metadata."""
    image = decode_image(content)
    return EncodedImage(
        full_size=encode_webp(image, max_edge_pixels=FULL_SIZE_MAX_EDGE_PIXELS),
        thumbnail=encode_webp(image, max_edge_pixels=THUMBNAIL_MAX_EDGE_PIXELS),
    )


def decode_image(content: bytes) -> Image.Image:
    too_large = ImageTooLargeError(
        f"image exceeds the limit of {MAX_MEGAPIXELS} megapixels", field="file"
    )
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise too_large
            mode = "RGBA" if image.has_transparency_data else "RGB"
            # Lets a large JPEG decode at a fraction of its size, in less time and memory.
            image.draft(mode, (FULL_SIZE_MAX_EDGE_PIXELS, FULL_SIZE_MAX_EDGE_PIXELS))
            return ImageOps.exif_transpose(image).convert(mode)
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileTypeError(
            "file is not a readable JPEG, PNG or WebP image", field="file"
        ) from error


def encode_webp(image: Image.Image, *, max_edge_pixels: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge_pixels, max_edge_pixels))
    output = BytesIO()
    resized.save(output, format="WEBP", quality=80)
    return output.getvalue()
