import pytest

from waykeep.core.database import db, run_after_commit

pytestmark = pytest.mark.usefixtures("app")


def test_callback_runs_after_the_commit():
    calls = []
    run_after_commit(lambda: calls.append("callback"))
    calls.append("before commit")

    db.session.commit()

    assert calls == ["before commit", "callback"]


def test_rollback_discards_the_callback():
    calls = []
    run_after_commit(lambda: calls.append("callback"))

    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_savepoint_does_not_run_the_callback():
    calls = []
    run_after_commit(lambda: calls.append("callback"))

    db.session.begin_nested().commit()

    assert calls == []
