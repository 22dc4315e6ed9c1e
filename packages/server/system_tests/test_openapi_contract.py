"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

import subprocess
import sys

import pytest

from dev.deployment import API_COMMAND, SERVER_DIRECTORY
from dev.seeds.region import DEMO_COUNTRY_CODE, DEMO_EXTRACT_PATH
from system_tests.contract_data import create_known_values, format_schemathesis_config
from waykeep.features.accounts.service import grant_moderator_role

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# After one of these, every other operation would only answer 401.
SIGN_OUT_OPERATIONS = ["DELETE /api/auth/sessions/current", "DELETE /api/me"]
SIGN_OUT_FILTERS = [f"--exclude-name={name}" for name in SIGN_OUT_OPERATIONS]


@pytest.fixture(scope="module")
def demo_region(cluster):
    arguments = [str(DEMO_EXTRACT_PATH), "--country-code", DEMO_COUNTRY_CODE]
    command = ["flask", "--app", "wsgi", "regions", "import", *arguments]
    result = cluster.deployment.run_command(command)
    assert result.returncode == 0, result.stderr


@pytest.fixture(scope="module")
def api_url(cluster):
    # Gunicorn answers a long generated query itself, with a 414 in HTML.
    return cluster.deployment.start_api([*API_COMMAND, "--limit-request-line", "0"])


@pytest.fixture
def moderator(demo_region, api_url, user):
    user.api_url = api_url
    grant_moderator_role(user.email)
    return user


def run_schemathesis(user, directory, *options):
    result = subprocess.run(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"),
            *("--url", user.api_url, "--header", f"Authorization: Bearer {user.token}"),
            *("--checks", ",".join(CHECKS), "--seed", "1", "--max-examples", "12"),
            *("--generation-database", "none", "--suppress-health-check", "all"),
            *("--request-timeout", "60", "--no-shrink", "--max-redirects", "0"),
            *options,
        ],
        cwd=directory,
        timeout=600,
    )
    return result.returncode


def test_boundary_values_match_the_schema_and_never_fail(moderator, tmp_path):
    assert run_schemathesis(moderator, tmp_path, "--phases=coverage", *SIGN_OUT_FILTERS) == 0


def test_random_values_on_existing_records_match_the_schema_and_never_fail(moderator, tmp_path):
    config = format_schemathesis_config(create_known_values(moderator))
    (tmp_path / "schemathesis.toml").write_text(config)

    assert run_schemathesis(moderator, tmp_path, "--phases=fuzzing", *SIGN_OUT_FILTERS) == 0


@pytest.mark.parametrize("name", SIGN_OUT_OPERATIONS)
def test_sign_out_operation_matches_the_schema(user, tmp_path, name):
    assert run_schemathesis(user, tmp_path, f"--include-name={name}") == 0
