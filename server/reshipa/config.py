"""Settings, and their validation when they come from environment variables."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path

import limits
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError
from webargs.fields import DelimitedList

from reshipa.errors import flatten_messages

APP_REDIRECT_URI = "reshipa://auth"
MIN_SECRET_LENGTH = 32


@dataclass(frozen=True, kw_only=True)
class Config:
    """Each field is set by the environment variable of the same name in upper case."""

    database_url: str = field(repr=False)
    # None runs tasks in-process and keeps rate limits in memory. Production requires a URL.
    redis_url: str | None = field(repr=False)
    media_directory: Path
    secret_key: str = field(repr=False)
    integration_tokens: Sequence[str] = field(repr=False)

    oidc_issuer_url: str
    oidc_client_id: str
    oidc_client_secret: str = field(repr=False)
    redirect_uris: Sequence[str] = (APP_REDIRECT_URI,)

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = field(default=None, repr=False)
    mail_sender: str
    support_address: str

    trusted_proxy_count: int = 0
    max_socket_count: int = 200

    auth_rate_limit: str = "600/minute"
    receipts_rate_limit: str = "3000/minute"
    read_rate_limit: str = "300/minute"
    support_rate_limit: str = "30/hour"
    integration_rate_limit: str = "30000/minute"


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


def validate_database_url(database_url: str) -> None:
    message = "must have the form postgresql://user@host/database"
    try:
        url = parse_database_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise ValidationError(message) from error
    if not url.database:
        raise ValidationError(message)


def validate_directory(path: str) -> None:
    # Creating a missing directory would hide an unmounted share, and store images on one host.
    if not Path(path).is_dir():
        raise ValidationError(f"must be an existing directory, got {path!r}")


def validate_rate_limit(rate_limit: str) -> None:
    try:
        limits.parse_many(rate_limit)
    except ValueError as error:
        raise ValidationError(f"must have the form 600/minute, got {rate_limit!r}") from error


validate_redis_url = validate.Regexp("rediss?://", error="must start with redis:// or rediss://")
validate_secret = validate.Length(
    min=MIN_SECRET_LENGTH, error="must have at least {min} characters"
)


class EnvironmentSchema(Schema):
    database_url = fields.String(required=True, validate=validate_database_url)
    redis_url = fields.String(required=True, validate=validate_redis_url)
    media_directory = fields.String(required=True, validate=validate_directory)
    secret_key = fields.String(required=True, validate=validate_secret)
    integration_tokens = DelimitedList(
        fields.String(pre_load=str.strip, validate=validate_secret), required=True
    )
    oidc_issuer_url = fields.Url(required=True, require_tld=False)
    oidc_client_id = fields.String(required=True)
    oidc_client_secret = fields.String(required=True)
    redirect_uris = DelimitedList(fields.String(pre_load=str.strip))
    mail_server = fields.String(required=True)
    mail_port = fields.Integer(validate=validate.Range(1, 65535))
    mail_use_tls = fields.Boolean()
    mail_username = fields.String()
    mail_password = fields.String()
    mail_sender = fields.Email(required=True)
    support_address = fields.Email(required=True)
    trusted_proxy_count = fields.Integer(validate=validate.Range(min=0))
    max_socket_count = fields.Integer(validate=validate.Range(min=0))
    auth_rate_limit = fields.String(validate=validate_rate_limit)
    receipts_rate_limit = fields.String(validate=validate_rate_limit)
    read_rate_limit = fields.String(validate=validate_rate_limit)
    support_rate_limit = fields.String(validate=validate_rate_limit)
    integration_rate_limit = fields.String(validate=validate_rate_limit)


def load_config(environment: Mapping[str, str]) -> Config:
    """Build the production config, or raise ConfigError naming every invalid variable."""
    variables = {name.lower(): value for name, value in environment.items() if value}
    try:
        values = EnvironmentSchema().load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        lines = [
            f"{name.upper()}: {' '.join(messages)}"
            for name, messages in flatten_messages(error.messages).items()
        ]
        raise ConfigError("\n".join(["Invalid environment variables:", *lines])) from None
    return Config(**{**values, "media_directory": Path(values["media_directory"])})


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg 3 driver, whichever driver it names."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
