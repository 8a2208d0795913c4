import pytest

from aislemark.stores.models import Store
from tests.support.factories import UserFactory
from tests.support.store_imports import build_csv, read_stores

CONTENT = build_csv("Code,Lat,Lng", "A1,9.9,78.1")
UNKNOWN_HEADER_CONTENT = CONTENT.replace(b"Code", b"SAP key")
CYRILLIC_TEXT = "Code,Name,Lat,Lng\nA1,Мир,9.9,78.1"


@pytest.fixture
def run_command(app, tmp_path):
    def invoke_command(content, *options, answer=None):
        path = tmp_path / "stores.csv"
        path.write_bytes(content)
        arguments = ["import-stores", str(path), "--member", UserFactory().email, *options]
        return app.test_cli_runner().invoke(args=arguments, input=answer, catch_exceptions=False)

    return invoke_command


@pytest.mark.parametrize(
    ("options", "answer", "expected_store_count"),
    [(["--yes"], None, 1), ([], "y", 1), ([], "n", 0), (["--dry-run", "--yes"], None, 0)],
)
def test_command_previews_and_writes_only_when_confirmed(
    run_command, organisation_id, options, answer, expected_store_count
):
    result = run_command(CONTENT, *options, answer=answer)

    assert "Preview: 1 new, 0 updated, 0 unchanged, 0 rejected" in result.output
    assert len(read_stores(organisation_id, Store.id)) == expected_store_count


def test_rejected_row_is_printed_and_fails_the_command(run_command):
    result = run_command(CONTENT + b"\nA2,north,78.1", "--yes")

    assert "Row 3: lat 'north' is malformed" in result.output
    assert result.exit_code == 1


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [([], "cp1252 gives ['Ìèð']"), (["--encoding", "cp1251"], "cp1251 gives ['Мир']")],
)
def test_preview_prints_the_encoding_with_a_sample(run_command, options, expected_text):
    content = CYRILLIC_TEXT.encode("cp1251")

    assert expected_text in run_command(content, "--dry-run", *options).stderr


def test_yes_option_refuses_an_ambiguous_encoding(run_command, organisation_id):
    result = run_command(CYRILLIC_TEXT.encode("cp1251"), "--yes")

    assert result.exit_code == 1
    assert "neither valid UTF-8 nor UTF-16" in result.stderr
    assert "Pass --encoding" in result.stderr
    assert read_stores(organisation_id, Store.id) == []


@pytest.mark.parametrize(
    ("encoding", "options"),
    [("utf_8", []), ("utf_8_sig", []), ("utf_16", []), ("cp1251", ["--encoding", "cp1251"])],
)
def test_yes_option_imports_a_known_encoding(run_command, organisation_id, encoding, options):
    run_command(CYRILLIC_TEXT.encode(encoding), "--yes", *options)

    assert read_stores(organisation_id, Store.name) == [("Мир",)]


@pytest.mark.parametrize(
    ("options", "answer"), [([], "y"), (["--yes", "--encoding", "cp1252"], None)]
)
def test_cp1252_is_imported_when_confirmed_or_explicit(
    run_command, organisation_id, options, answer
):
    run_command("Code,Name,Lat,Lng\nA1,Café,9.9,78.1".encode("cp1252"), *options, answer=answer)

    assert read_stores(organisation_id, Store.name) == [("Café",)]


def test_column_option_maps_an_unknown_header(run_command, organisation_id):
    run_command(UNKNOWN_HEADER_CONTENT, "--column", "code=SAP key", "--yes")

    assert read_stores(organisation_id, Store.code) == [("A1",)]


@pytest.mark.parametrize(
    ("content", "options", "expected_message"),
    [
        (UNKNOWN_HEADER_CONTENT, [], "--column code=HEADER"),
        (b"", [], "no data rows"),
        (CONTENT, ["--column", "name=Title"], "Header 'title' is not one of"),
        (CONTENT, ["--column", "title=Code"], "Field 'title' is not one of"),
        (CONTENT, ["--member", "unknown@example.com"], "No user has the address"),
    ],
)
def test_error_names_its_cause(run_command, content, options, expected_message):
    assert expected_message in run_command(content, *options).stderr
