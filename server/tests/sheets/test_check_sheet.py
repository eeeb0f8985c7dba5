import json

import pytest
from typer.testing import CliRunner

from moftah.cli import cli
from tests.sheets.files import CASES_DIRECTORY

CASES = json.loads((CASES_DIRECTORY / "cases.json").read_text(encoding="utf-8"))


def parametrize_cases(key):
    cases = [case for case in CASES if key in case]
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["file"])


def run_check_sheet(file_name, *options):
    return CliRunner().invoke(cli, ["check-sheet", str(CASES_DIRECTORY / file_name), *options])


def run_case(case):
    options = (f"--column={field}={header}" for field, header in case.get("columns", {}).items())
    return run_check_sheet(case["file"], "--json", *options)


@parametrize_cases("units")
def test_case_has_the_expected_units(case):
    units = json.loads(run_case(case).stdout)["units"]

    assert [
        {key: unit[key] for key in expected_unit}
        for unit, expected_unit in zip(units, case["units"], strict=True)
    ] == case["units"]


@parametrize_cases("units")
def test_case_has_the_expected_error_rows(case):
    row_errors = json.loads(run_case(case).stdout)["rowErrors"]

    assert [error["rowNumber"] for error in row_errors] == case.get("errorRows", [])


@parametrize_cases("errorContains")
def test_refused_case_names_the_cause(case):
    result = run_case(case)

    assert result.exit_code == 1
    assert [text for text in case["errorContains"] if text not in result.stderr] == []


@pytest.mark.parametrize("file_name", ["clean.xls", "clean.ods"])
def test_other_workbook_format_gives_the_same_units(file_name):
    assert (
        run_check_sheet(file_name, "--json").stdout == run_check_sheet("clean.csv", "--json").stdout
    )


def test_summary_counts_units_and_row_errors():
    assert run_check_sheet("row-errors.csv").stdout.startswith("Units: 6. Row errors: 3.")


def test_missing_file_is_reported():
    assert "No such file" in run_check_sheet("missing.csv").stderr


def test_unknown_field_in_column_option_is_reported():
    assert "not FIELD=HEADER" in run_check_sheet("clean.csv", "--column=cost=Price").stderr
