import pytest
from PIL import ExifTags, Image

from reshipa.errors import ApiError
from reshipa.images import decode_image, validate_jpeg
from tests.helpers.factories import create_image


def create_jpeg_header(width, height):
    """Return a small JPEG whose header claims another size."""
    content = create_image()
    size_offset = content.index(b"\xff\xc0") + 5
    return (
        content[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + content[size_offset + 4 :]
    )


@pytest.mark.parametrize("check_image", [decode_image, validate_jpeg])
@pytest.mark.parametrize("size", [(4097, 4096), (65000, 65000)])
def test_pixel_count_over_the_limit_is_rejected_from_the_header(check_image, size):
    with pytest.raises(ApiError, match="at most 16777216 pixels"):
        check_image(create_jpeg_header(*size))


def test_decode_image_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_image(create_image(size=(40, 60), exif=exif)).size == (60, 40)


def test_decode_image_rejects_corrupt_exif():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "text"})
    # The text tag becomes a tag that must hold a number.
    text_tag, number_tag = ExifTags.Base.Make.to_bytes(2), ExifTags.Base.ImageWidth.to_bytes(2)

    with pytest.raises(ApiError, match="must be a complete"):
        decode_image(create_image(exif=exif.tobytes().replace(text_tag, number_tag)))


def test_decode_image_accepts_png():
    assert decode_image(create_image("red", image_format="PNG")).getpixel((0, 0)) == (255, 0, 0)


@pytest.mark.parametrize(
    "content",
    [create_image(image_format="GIF"), create_image(image_format="PNG")[:60]],
    ids=["gif", "truncated"],
)
def test_decode_image_rejects_other_content(content):
    with pytest.raises(ApiError, match="must be a complete JPEG or PNG file"):
        decode_image(content)
