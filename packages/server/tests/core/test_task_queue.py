from dataclasses import replace

import pytest
from pydantic import RedisDsn

from dev.processes import find_free_port
from tests.factories.contacts import ContactFactory
from waykeep.core.task_queue import CeleryTaskDispatcher, limit_concurrency


def test_call_over_the_concurrency_limit_is_skipped():
    calls = []

    @limit_concurrency(1)
    def run_task(channel):
        calls.append(channel)
        run_task("email")
        run_task("sms")

    run_task("email")

    assert calls == ["email", "sms"]


def test_failed_call_releases_its_slot():
    @limit_concurrency(1)
    def run_task():
        raise RuntimeError("the task failed")

    for _ in range(2):
        with pytest.raises(RuntimeError):
            run_task()


class TestWithoutRedis:
    @pytest.fixture
    def settings(self, settings):
        redis_url = RedisDsn(f"redis://127.0.0.1:{find_free_port()}/0")
        return settings.model_copy(update={"redis_url": redis_url})

    @pytest.fixture
    def dependencies(self, dependencies):
        return replace(dependencies, task_dispatcher=CeleryTaskDispatcher())

    def test_api_process_sends_the_panic(self, dependencies, user, user_client, email_outbox):
        contact = ContactFactory(owner=user)

        user_client.post("/api/panic-alerts", json={})
        dependencies.task_dispatcher.executor.shutdown()

        assert [message.to for message in email_outbox] == [contact.email]
