"""Plain-text messages for the support inbox."""

from email import charset

from flask_mail import Message

from reshipa.auth.models import Account
from reshipa.extensions import get_config
from reshipa.support.models import Submission

# Importing Flask-Mail turns base64 off for UTF-8 bodies. A paragraph of over 332 Japanese
# characters then exceeds SMTP's line limit, and the mail server rejects the message.
charset.add_charset("utf-8", header_enc=charset.SHORTEST, body_enc=charset.BASE64)


def create_message(submission: Submission, account: Account) -> Message:
    subject = format_header_text(f"[Reshipa] {submission.format_title()}")
    # The verified identity comes first, so that user text cannot spoof it.
    body = (
        f"氏名: {account.display_name}\n"
        f"議会: {account.assembly_name}\n"
        f"ユーザーID: {account.external_user_id}\n"
        f"受付ID: {submission.id}\n"
        f"{submission.format_text()}\n"
    )
    return Message(subject, recipients=[get_config().support_address], body=body)


def format_header_text(text: str) -> str:
    """Return `text` as one line that no mail software decodes as an RFC 2047 encoded word."""
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable_text.split()).replace("=?", "= ?")
