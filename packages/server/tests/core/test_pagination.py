from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.accounts import UserFactory
from waykeep.core.errors import InvalidInputError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User

pytestmark = pytest.mark.usefixtures("app")


def fetch_users(cursor=None, sort_column=User.created_at):
    return fetch_page(select(User), [sort_column, User.id], PageQuery(cursor=cursor, limit=2))


def encode_cursor(text):
    return urlsafe_b64encode(text.encode()).decode()


def test_pages_hold_each_row_once_when_sort_values_tie():
    users = UserFactory.create_batch(3)

    first_page, cursor = fetch_users()
    second_page, _ = fetch_users(cursor)

    assert first_page + second_page == sorted(users, key=lambda user: user.id, reverse=True)


def test_full_last_page_has_no_cursor():
    UserFactory.create_batch(2)

    assert fetch_users()[1] is None


def test_new_row_does_not_shift_the_next_page(clock):
    oldest_user = UserFactory()
    clock.advance_time(microseconds=1)
    UserFactory.create_batch(2)
    _, cursor = fetch_users()
    clock.advance_time(seconds=1)
    UserFactory()

    assert fetch_users(cursor) == ([oldest_user], None)


@pytest.mark.parametrize(
    "cursor", ["é", "abc", *map(encode_cursor, ["null", "[]", '["yesterday", 1]', "[1, 2, 3]"])]
)
def test_malformed_cursor_is_invalid_input(cursor):
    with pytest.raises(InvalidInputError):
        fetch_users(cursor)


def test_cursor_value_that_postgresql_refuses_is_invalid_input():
    with pytest.raises(InvalidInputError):
        fetch_users(encode_cursor(f'["\\u0000", "{uuid4()}"]'), User.email)
