from flask import has_app_context
from flask.testing import FlaskClient

from waykeep.core.database import db
from waykeep.features.accounts.service import create_session_token


class ApiClient(FlaskClient):
    def sign_in(self, user):
        """Return a new client that is signed in as `user`."""
        return self.use_token(create_session_token(user))

    def use_token(self, token):
        client = self.application.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    def open(self, *args, **kwargs):
        # As in production, each request gets its own context and database session.
        with self.application.app_context():
            response = super().open(*args, **kwargs)
            # A server closes each response once it is sent.
            response.get_data()
            response.close()
        if has_app_context():
            db.session.expire_all()
        return response
