import pytest
import trustme


@pytest.fixture
def trusted_authority(monkeypatch):
    """A certificate authority that the default TLS context trusts."""
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority
