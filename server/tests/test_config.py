import pytest

from reshipa.config import ConfigError, load_config, parse_database_url

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://reshipa:secret@localhost/reshipa",
    "REDIS_URL": "redis://:secret@localhost",
    "MEDIA_DIRECTORY": ".",
    "SECRET_KEY": "secret" * 6,
    "INTEGRATION_TOKENS": "secret" * 7,
    "OIDC_ISSUER_URL": "https://expenses.example.com",
    "OIDC_CLIENT_ID": "reshipa",
    "OIDC_CLIENT_SECRET": "secret",
    "MAIL_SERVER": "localhost",
    "MAIL_SENDER": "reshipa@example.com",
    "SUPPORT_ADDRESS": "support@example.com",
}


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_is_named(name):
    with pytest.raises(ConfigError, match=name):
        load_config(REQUIRED_VARIABLES | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("INTEGRATION_TOKENS", "dev-integration-token"),
        ("INTEGRATION_TOKENS", "a" * 32 + ","),
        ("DATABASE_URL", "reshipa"),
        ("REDIS_URL", "localhost:6379"),
        ("MEDIA_DIRECTORY", "missing-directory"),
        ("MAIL_PORT", "smtp"),
        ("RECEIPTS_RATE_LIMIT", "3000"),
    ],
)
def test_invalid_variable_is_named(name, value):
    with pytest.raises(ConfigError, match=name):
        load_config(REQUIRED_VARIABLES | {name: value})


def test_integration_tokens_are_split_and_trimmed():
    config = load_config(REQUIRED_VARIABLES | {"INTEGRATION_TOKENS": f"{'a' * 32}, {'b' * 32}"})

    assert config.integration_tokens == ["a" * 32, "b" * 32]


def test_repr_holds_no_secret():
    assert "secret" not in repr(load_config(REQUIRED_VARIABLES))


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    assert parse_database_url(f"{scheme}:///reshipa").drivername == "postgresql+psycopg"
