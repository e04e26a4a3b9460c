import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from ojaiki.integrations.mail import SmtpSettings


def test_trailing_slash_of_public_url_is_removed():
    assert DevSettings(public_url="https://example.com/").public_url == "https://example.com"


def test_missing_smtp_setting_does_not_print_the_password():
    with pytest.raises(ValidationError) as raised:
        SmtpSettings(password="example-secret")

    assert "example-secret" not in str(raised.value)
