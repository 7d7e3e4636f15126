"""Support requests and feedback."""

from abc import abstractmethod
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from reshipa.auth.models import Account
from reshipa.extensions import Model


class Submission(Model):
    """A record that is mailed to the support inbox."""

    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id), primary_key=True, sort_order=-1
    )
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    mailed_at: Mapped[datetime | None] = mapped_column(index=True)
    # The exception type of the last failed attempt; None once the mail is sent.
    mail_error: Mapped[str | None]

    @abstractmethod
    def format_title(self) -> str: ...

    @abstractmethod
    def format_text(self) -> str: ...


class SupportRequest(Submission):
    __tablename__ = "support_requests"

    subject: Mapped[str]
    body: Mapped[str]

    def format_title(self) -> str:
        return f"お問い合わせ: {self.subject}"

    def format_text(self) -> str:
        return f"件名: {self.subject}\n\n{self.body}"


class Feedback(Submission):
    __tablename__ = "feedback"

    rating: Mapped[int]
    comment: Mapped[str]

    def format_title(self) -> str:
        return f"フィードバック: 評価 {self.rating}/5"

    def format_text(self) -> str:
        return f"評価: {self.rating}/5\n\n{self.comment}"
