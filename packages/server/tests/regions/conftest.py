import pytest

from tests.factories.extracts import ExtractBuilder


@pytest.fixture
def extract():
    """An extract with one road, which every import needs."""
    builder = ExtractBuilder()
    builder.add_road("Main Street", (-500, 300), (500, 400))
    return builder


@pytest.fixture
def run_import(app, extract, tmp_path):
    """Run `flask regions import` on `path`, or else on the `extract` fixture."""

    def run(*options, path=None, country_code="MC"):
        path = path or extract.write_file(tmp_path / "extract.osm.pbf")
        arguments = ["regions", "import", str(path), "--country-code", country_code, *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run
