"""Parsers for typed and printed values.

The app has the same parsers in TypeScript; fixtures/parser-cases.json keeps them equal.
Repairs of OCR errors belong in `reshipa.reader.extraction`.
"""

from reshipa.reader.parsers.amount import parse_amount_yen
from reshipa.reader.parsers.payee import parse_payee
from reshipa.reader.parsers.receipt_date import parse_receipt_date

__all__ = ["parse_amount_yen", "parse_payee", "parse_receipt_date"]
