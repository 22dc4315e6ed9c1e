import threading

import pytest
from flask import current_app

from waykeep.core.concurrency import run_concurrently, run_on_native_thread


def raise_lookup_error():
    raise LookupError("key=a is missing")


def test_error_on_a_native_thread_reaches_the_caller_without_being_printed(capfd):
    with pytest.raises(LookupError, match="key=a"):
        run_on_native_thread(raise_lookup_error)()

    assert capfd.readouterr().err == ""


def test_task_runs_while_the_native_thread_is_blocked():
    has_task_run = threading.Event()
    wait_for_task = run_on_native_thread(lambda: has_task_run.wait(timeout=10))

    assert run_concurrently(wait_for_task, has_task_run.set) == (True, None)


def test_task_has_the_app_context(app):
    assert run_concurrently(lambda: None, lambda: current_app.name) == (None, app.name)


def test_error_of_the_task_reaches_the_caller_without_being_printed(capfd):
    with pytest.raises(LookupError, match="key=a"):
        run_concurrently(lambda: None, raise_lookup_error)

    assert capfd.readouterr().err == ""


def test_task_does_not_outlive_a_failed_thread_call():
    has_task_run = threading.Event()

    with pytest.raises(LookupError):
        run_concurrently(raise_lookup_error, has_task_run.set)

    assert has_task_run.is_set()
