import pytest

from dev.settings import DevSettings, create_api_config, load_settings
from reshipa.config import ConfigError


def test_default_bind_address_is_loopback():
    assert load_settings({}).bind_addresses == {"127.0.0.1"}


def test_empty_variable_keeps_the_default():
    assert load_settings({"API_PORT": ""}).api_port == 8000


def test_issuer_url_uses_the_lan_address():
    config = create_api_config(DevSettings(dev_bind_address="192.0.2.10"), smtp_port=25)

    assert config.oidc_issuer_url == "http://192.0.2.10:8001"


@pytest.mark.parametrize("redirect_uri", ["reshipa://auth", "http://localhost:9082/"])
def test_app_and_preview_are_allowed_redirect_uris(redirect_uri):
    config = create_api_config(load_settings({"PREVIEW_PORT": "9082"}), smtp_port=25)

    assert redirect_uri in config.redirect_uris


def test_data_directory_is_named_after_the_database():
    settings = load_settings({"DATABASE_URL": "postgresql:///reshipa_e2e"})

    assert settings.data_directory.name == "reshipa_e2e"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("API_PORT", "70000"),
        ("PREVIEW_PORT", "abc"),
        ("DATABASE_URL", "reshipa_dev"),
        ("DATABASE_URL", "postgresql://localhost"),
        ("DEV_BIND_ADDRESS", "0.0.0.0"),
        ("DEV_BIND_ADDRESS", "my-computer"),
    ],
)
def test_invalid_variable_is_named_in_the_error(name, value):
    with pytest.raises(ConfigError, match=f"^{name}: "):
        load_settings({name: value})
