import json
import re
from uuid import uuid4

import pytest
import requests

from dev.deployment import API_COMMAND, BEAT_COMMAND, SERVER_DIRECTORY, WORKER_COMMAND
from dev.processes import wait_until
from system_tests.api_user import LOCATION, ApiUser, get_health, skip_answer_timeout

COMMANDS = [API_COMMAND, WORKER_COMMAND, BEAT_COMMAND]


@pytest.mark.parametrize("command", COMMANDS, ids=" ".join)
def test_command_is_documented(command):
    assert " ".join(command) in (SERVER_DIRECTORY.parents[1] / "docs/deployment.md").read_text()


@pytest.mark.parametrize("command", COMMANDS, ids=" ".join)
def test_command_refuses_a_weak_secret_key(cluster, command):
    result = cluster.deployment.run_command(command, SECRET_KEY="changeme")

    assert result.returncode != 0
    assert "SECRET_KEY: must be at least 32" in result.stderr
    assert "Traceback" not in result.stderr


def test_entry_points_import_nothing_from_dev(cluster):
    result = cluster.deployment.run_command(["worker"], PYTHONPROFILEIMPORTTIME="1")

    packages = set(re.findall(r"\| +(\w+)", result.stderr))
    assert packages & {"waykeep", "dev"} == {"waykeep"}


def test_cluster_becomes_healthy(cluster):
    wait_until(lambda: get_health(cluster.second_api_url).json()["status"] == "ok")


def test_code_from_one_process_signs_in_on_the_other(cluster):
    email = f"{uuid4().hex}@example.com"
    requests.post(f"{cluster.first_api_url}/api/auth/codes", json={"email": email})
    [body] = cluster.deployment.smtp_server.list_bodies(email)

    response = requests.post(
        f"{cluster.second_api_url}/api/auth/sessions",
        json={"email": email, "code": re.search(r"\d{6}", body)[0]},
    )

    assert response.status_code == 201


def test_two_workers_send_each_message_once(cluster):
    users = [ApiUser(url) for url in [cluster.first_api_url, cluster.second_api_url] * 2]
    contacts = [user.add_contact() for user in users for _ in range(10)]

    alerts = {user: user.raise_panic() for user in users}
    wait_until(lambda: all(user.list_delivery_states(alerts[user]) == {"sent"} for user in users))

    smtp_server = cluster.deployment.smtp_server
    assert [len(smtp_server.list_bodies(contact["email"])) for contact in contacts] == [1] * 40


def test_panic_sms_leaves_through_smpp_with_its_link(cluster, user):
    user.add_contact(email=None, phone="+377 6 12 34 56 78")

    alert = user.raise_panic()
    wait_until(lambda: user.list_delivery_states(alert) == {"sent"})

    text = "".join(request["text"] for request in cluster.smpp_server.list_requests("submit_sm"))
    assert alert["recipients"][0]["linkUrl"] in text


def test_overdue_trip_alerts_its_contact(cluster, user):
    contact = user.add_contact()

    skip_answer_timeout(user, user.start_overdue_trip())
    [body] = wait_until(lambda: cluster.deployment.smtp_server.list_bodies(contact["email"]))

    assert "Larvotto" in body


def test_every_log_line_is_json(cluster):
    wait_until(lambda: "beat started" in cluster.deployment.read_log())

    entries = [json.loads(line) for line in cluster.deployment.read_log().splitlines()]

    assert {"gunicorn.error", "celery.apps.worker", "waykeep.beat"} <= {
        entry["logger"] for entry in entries
    }


def test_logs_hold_no_code_token_link_address_or_coordinates(cluster, user):
    api_url, smtp_server = cluster.first_api_url, cluster.deployment.smtp_server
    requests.post(f"{api_url}/api/auth/codes", json={"email": user.email})
    code = re.search(r"\d{6}", smtp_server.list_bodies(user.email)[0])[0]
    contact = user.add_contact()
    alert = user.raise_panic()
    link_token = alert["recipients"][0]["linkUrl"].rpartition("/")[2]
    lat, lng = LOCATION.values()

    requests.get(f"{api_url}/v/{link_token}")
    requests.get(f"{api_url}/api/amenities?lat={lat}&lng={lng}")
    user.send_request("GET", f"/hazards?bbox={lng},{lat},8,44")
    wait_until(lambda: user.list_delivery_states(alert) == {"sent"})

    log = re.sub(r'"(timestamp|pid)": [^,}]+', "", cluster.deployment.read_log())
    secrets = [code, user.token, link_token, user.email, contact["email"], str(lat), str(lng)]
    assert [secret for secret in secrets if secret in log] == []
