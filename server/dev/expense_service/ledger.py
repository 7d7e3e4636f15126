"""The expense service's own copy of each receipt, in a SQLite file."""

from collections.abc import Sequence
from datetime import date
from pathlib import Path

from sqlalchemy import URL, NullPool, create_engine, delete, select
from sqlalchemy.orm import DeclarativeBase, Mapped, defer, mapped_column, sessionmaker


class Base(DeclarativeBase):
    pass


class LedgerEntry(Base):
    __tablename__ = "ledger_entries"

    external_user_id: Mapped[str] = mapped_column(primary_key=True)
    receipt_id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    # True until the API confirms that it has locked this revision.
    is_pending: Mapped[bool]
    image: Mapped[bytes]
    amount_yen: Mapped[int]
    receipt_date: Mapped[date]
    payee: Mapped[str]
    category: Mapped[str] = mapped_column(default="")
    purpose: Mapped[str] = mapped_column(default="")


class Ledger:
    def __init__(self, database_path: Path) -> None:
        url = URL.create("sqlite", database=str(database_path))
        engine = create_engine(url, poolclass=NullPool)
        Base.metadata.create_all(engine)
        self._session_factory = sessionmaker(engine)

    def list_entries(self, external_user_id: str, *, is_pending: bool) -> Sequence[LedgerEntry]:
        """Return the entries without their images, latest receipt date first."""
        query = (
            select(LedgerEntry)
            .options(defer(LedgerEntry.image))
            .filter_by(external_user_id=external_user_id, is_pending=is_pending)
            .order_by(LedgerEntry.receipt_date.desc(), LedgerEntry.receipt_id)
        )
        with self._session_factory() as session:
            return session.scalars(query).all()

    def find_entry(self, external_user_id: str, receipt_id: str) -> LedgerEntry | None:
        with self._session_factory() as session:
            return session.get(LedgerEntry, (external_user_id, receipt_id))

    def save_entry(self, entry: LedgerEntry) -> None:
        with self._session_factory.begin() as session:
            session.merge(entry)

    def delete_entry(self, entry: LedgerEntry) -> None:
        with self._session_factory.begin() as session:
            session.delete(entry)

    def delete_all_entries(self) -> None:
        with self._session_factory.begin() as session:
            session.execute(delete(LedgerEntry))
