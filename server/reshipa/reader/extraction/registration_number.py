"""The invoice registration number: T and 13 digits, of which the first is a check digit."""

import re

from reshipa.reader.lines import Line

# After the label, the T can be missing or be read as 1 or 7.
_REGISTRATION_NUMBER = re.compile(
    r"T([0-9]{13})|(?:登.?.号|登録|事業者)\D{0,8}[17]?([0-9]{13})(?![0-9])"
)
_REGISTRATION_HINT = re.compile(r"登.?.号|録番|登録N|事業者|インボイス|適格|T[0-9-]{4}")


def extract_registration_number(lines: list[Line]) -> str | None:
    """Return the first registration number whose check digit is correct."""
    for line in lines:
        for match in _REGISTRATION_NUMBER.finditer(re.sub("[-ー]", "", line.compact_text)):
            digits = match[1] or match[2]
            if int(digits[0]) == compute_check_digit(digits[1:]):
                return f"T{digits}"
    return None


def mentions_registration_number(text: str) -> bool:
    return _REGISTRATION_HINT.search(text) is not None


def compute_check_digit(base_digits: str) -> int:
    """Apply the National Tax Agency's formula to the 12 `base_digits`."""
    weighted = (int(digit) * (1 + index % 2) for index, digit in enumerate(reversed(base_digits)))
    return 9 - sum(weighted) % 9
