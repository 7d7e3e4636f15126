"""Validation of the edit form. The messages are shown beside the fields."""

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from reshipa.reader.parsers import parse_amount_yen, parse_payee
from reshipa.reader.parsers.amount import MAX_AMOUNT_YEN, MIN_AMOUNT_YEN
from reshipa.reader.parsers.payee import MAX_PAYEE_LENGTH

CATEGORIES = ("調査研究費", "研修費", "広報費", "会議費", "資料作成費", "資料購入費", "事務費")
MAX_PURPOSE_LENGTH = 200


def load_amount_yen(text: str) -> int:
    amount_yen = parse_amount_yen(text)
    if amount_yen is None:
        raise ValidationError(f"{MIN_AMOUNT_YEN}〜{MAX_AMOUNT_YEN:,}円で入力してください。")
    return amount_yen


def load_payee(text: str) -> str:
    payee = parse_payee(text)
    if payee is None:
        raise ValidationError(f"1〜{MAX_PAYEE_LENGTH}文字で入力してください。")
    return payee


class EntryFormSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    amount_yen = fields.Function(deserialize=load_amount_yen, required=True)
    receipt_date = fields.Date(required=True, error_messages={"invalid": "日付を選んでください。"})
    payee = fields.Function(deserialize=load_payee, required=True)
    category = fields.String(
        validate=validate.OneOf(("", *CATEGORIES), error="一覧から選んでください。")
    )
    purpose = fields.String(
        validate=validate.Length(max=MAX_PURPOSE_LENGTH, error="{max}文字以内で入力してください。")
    )
