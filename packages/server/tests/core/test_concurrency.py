import threading
from contextlib import suppress

import pytest
from flask import current_app

from waykeep.core.concurrency import run_concurrently, run_on_native_thread


def raise_lookup_error():
    raise LookupError("key=a is missing")


def fail_on_native_thread():
    run_on_native_thread(raise_lookup_error)()


def fail_in_task():
    run_concurrently(lambda: None, raise_lookup_error)


@pytest.mark.parametrize("failing_call", [fail_on_native_thread, fail_in_task])
def test_error_reaches_the_caller(failing_call):
    with pytest.raises(LookupError, match="key=a"):
        failing_call()


@pytest.mark.parametrize("failing_call", [fail_on_native_thread, fail_in_task])
def test_error_is_not_printed(failing_call, capfd):
    with suppress(LookupError):
        failing_call()

    assert capfd.readouterr().err == ""


def test_task_runs_while_the_native_thread_is_blocked():
    has_task_run = threading.Event()
    wait_for_task = run_on_native_thread(lambda: has_task_run.wait(timeout=10))

    assert run_concurrently(wait_for_task, has_task_run.set) == (True, None)


def test_task_has_the_app_context(app):
    assert run_concurrently(lambda: None, lambda: current_app.name) == (None, app.name)


def test_task_does_not_outlive_a_failed_thread_call():
    has_task_run = threading.Event()

    with pytest.raises(LookupError):
        run_concurrently(raise_lookup_error, has_task_run.set)

    assert has_task_run.is_set()
