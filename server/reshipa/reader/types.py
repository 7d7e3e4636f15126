"""The contract between the read routes and a reader implementation."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from PIL.Image import Image


class FieldName(StrEnum):
    AMOUNT = "amount"
    DATE = "date"
    PAYEE = "payee"


@dataclass(frozen=True)
class Region:
    """A rectangle in 0-1 image coordinates. A tap has `w == h == 0`."""

    x: float
    y: float
    w: float
    h: float


@dataclass(frozen=True)
class FieldReading:
    """One field as read from an image.

    `parsed_value` is decimal digits for an amount, YYYY-MM-DD for a date, and None when
    `raw_text` holds no value. `confidence` estimates the probability that it is correct.
    """

    raw_text: str
    parsed_value: str | None
    confidence: float
    region: Region


@dataclass(frozen=True)
class ReceiptReading:
    """All fields of one receipt. A field that was not found is None."""

    amount: FieldReading | None = None
    date: FieldReading | None = None
    payee: FieldReading | None = None
    registration_number: str | None = None


class Reader(Protocol):
    """Reads RGB images. Unreadable content gives empty values, not an exception."""

    def read_field(self, image: Image, field: FieldName, region: Region) -> FieldReading:
        """Read `field` at the tap or box `region`."""

    def read_fields(self, image: Image) -> ReceiptReading:
        """Locate and read every field of the receipt in `image`."""
