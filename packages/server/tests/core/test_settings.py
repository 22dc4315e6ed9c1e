from pathlib import Path

import pytest

from waykeep.core.config import Settings, load_settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "9f2c4e61b7a8d035c1e6f4a2b9d87053",
    "DATABASE_URL": "postgresql://localhost/waykeep",
    "REDIS_URL": "redis://localhost",
    "PUBLIC_URL": "https://waykeep.example",
    "DATA_DIRECTORY": "/var/lib/waykeep",
    "MAIL_SERVER": "mail.example.com",
    "MAIL_SENDER": "alerts@example.com",
}


@pytest.fixture
def load_with(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)

    def load_with_variables(**variables):
        for name, value in {**REQUIRED_VARIABLES, **variables}.items():
            monkeypatch.setenv(name, value)
        return load_settings(Settings)

    return load_with_variables


@pytest.fixture
def get_error_with(load_with, capsys):
    def get_error_with_variables(**variables):
        with pytest.raises(SystemExit):
            load_with(**variables)
        return capsys.readouterr().err

    return get_error_with_variables


@pytest.mark.parametrize("text", ["377,33", "377, +33", " +377 +33 ", "377; 33,", "00377, 0033"])
def test_country_codes_are_read_as_typed(load_with, text):
    assert load_with(SMS_COUNTRY_CODES=text).sms_country_codes == [377, 33]


def test_cors_origins_are_read_as_browsers_send_them(load_with):
    settings = load_with(CORS_ORIGINS="https://App.example.com:443/, http://localhost:5173")

    assert settings.cors_origins == ["https://app.example.com", "http://localhost:5173"]


def test_sender_number_is_read_as_typed(load_with):
    assert load_with(SMPP_SENDER="+377 6 12-34-56-78").smpp_sender == "+377612345678"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(get_error_with, name):
    assert f"{name}: is not set" in get_error_with(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "changeme"),
        ("SECRET_KEY", "a" * 64),
        ("DATABASE_URL", "sqlite:///waykeep.db"),
        ("PUBLIC_URL", "https://example.com/waykeep"),
        ("MAIL_PORT", "70000"),
        ("MAIL_SENDER", "alerts"),
        ("MAIL_USERNAME", "user-without-password"),
        ("SMPP_HOST", "host-without-credentials"),
        ("SMPP_SENDER", "Waykeep Road Safety"),
        ("SMPP_PASSWORD", "longer-than-8"),
        ("SMS_COUNTRY_CODES", "MC"),
        ("SMS_COUNTRY_CODES", "377, 999"),
        ("CORS_ORIGINS", "example.com"),
    ],
)
def test_invalid_variable_is_named(get_error_with, name, value):
    assert name in get_error_with(**{name: value})


def test_error_omits_the_invalid_value(get_error_with):
    assert "hunter2" not in get_error_with(DATABASE_URL="mysql://waykeep:hunter2@localhost/db")


def test_example_file_lists_every_setting():
    example = (Path(__file__).parents[4] / ".env.example").read_text()

    assert [name for name in Settings.model_fields if f"# {name.upper()}=" not in example] == []
