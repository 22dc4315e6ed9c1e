import pytest

from waykeep.features.regions import countries


@pytest.mark.parametrize(
    ("country_code", "expected_number"),
    [
        ("MC", "112"),
        ("US", "911"),
        ("MX", "911"),
        ("GB", "999"),
        ("SG", "999"),
        ("AU", "000"),
        ("JP", "110"),
        ("IN", "112"),
    ],
)
def test_emergency_number(country_code, expected_number):
    assert countries.find_emergency_number(country_code) == expected_number


@pytest.mark.parametrize(
    ("country_code", "expected_side"),
    [("MC", "right"), ("GI", "right"), ("MT", "left"), ("JP", "left")],
)
def test_driving_side(country_code, expected_side):
    assert countries.get_driving_side(country_code) == expected_side


def test_tables_contain_only_known_country_codes():
    codes = [*countries.LEFT_HAND_TRAFFIC_COUNTRY_CODES, *countries.NATIONAL_EMERGENCY_NUMBERS]

    assert [code for code in codes if not countries.is_country_code(code)] == []
