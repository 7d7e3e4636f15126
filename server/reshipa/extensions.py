"""The database handle, and the objects that `create_app` attaches to an application."""

from datetime import datetime
from enum import StrEnum

from flask import current_app
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

from reshipa.config import Config
from reshipa.media_store import MediaStore
from reshipa.reader.types import Reader

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=16, values_callable=list_enum_values),
        },
    )


# Routes serialize a row after its transaction commits. Reloading it then could return the
# values of a later transaction.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def get_config() -> Config:
    config: Config = current_app.extensions["reshipa.config"]
    return config


def get_media_store() -> MediaStore:
    media_store: MediaStore = current_app.extensions["reshipa.media_store"]
    return media_store


def get_reader() -> Reader:
    reader: Reader = current_app.extensions["reshipa.reader"]
    return reader
