from typing import BinaryIO
from uuid import UUID

import click
from flask.cli import with_appcontext

from aislemark.auth.credentials import find_account
from aislemark.errors import ApiError
from aislemark.limits import MAX_IMPORT_BYTES
from aislemark.schemas import normalise_email
from aislemark.store_import.cells import STORE_FIELDS
from aislemark.store_import.csv_reader import FALLBACK_ENCODING, SELECTABLE_ENCODINGS
from aislemark.store_import.headers import ColumnMapping
from aislemark.store_import.parsing import parse_rows, read_table, resolve_mapping
from aislemark.store_import.rejections import RejectionCause
from aislemark.store_import.service import ImportPlan, import_stores, plan_import
from aislemark.store_import.table import SAMPLE_COUNT, Table

REJECTION_MESSAGES = {
    RejectionCause.MISSING_VALUE: "{field} is missing",
    RejectionCause.INVALID_VALUE: "{field} {value!r} is malformed or outside its limits",
    RejectionCause.FORMULA_ERROR: "{field} {value!r} has a formula error",
    RejectionCause.EXTRA_CELLS: "more cells than headers; quote values that contain the delimiter",
    RejectionCause.ZERO_COORDINATES: "lat and lng are both 0",
    RejectionCause.ROUNDED_CODE: "code {value!r} is a rounded number; format the column as text",
    RejectionCause.LEADING_ZEROS: "code differs from the existing {value!r} only in leading zeros",
    RejectionCause.REPEATED_ROW: "code {value!r} repeats row {other_row_number}",
    RejectionCause.CONFLICTING_ROWS: (
        "code {value!r} is also in row {other_row_number}, and its rows have different values"
    ),
}


def find_organisation_id(email: str) -> UUID:
    # An open invitation does not identify an organisation: any of them can invite the address.
    account = find_account(normalise_email(email))
    if account is None:
        raise click.BadParameter(f"No user has the address {email!r}.", param_hint="--member")
    return account.organisation_id


def parse_column_options(table: Table, column_options: tuple[str, ...]) -> ColumnMapping:
    labels = [table.get_column_label(index).lower() for index in range(len(table.headers))]
    mapping: ColumnMapping = {}
    for option in column_options:
        field, _, label = option.lower().partition("=")
        if field not in STORE_FIELDS:
            message = f"Field {field!r} is not one of {list(STORE_FIELDS)}."
            raise click.BadParameter(message, param_hint="--column")
        if label and label not in labels:
            message = f"Header {label!r} is not one of {labels}."
            raise click.BadParameter(message, param_hint="--column")
        mapping.setdefault(field, []).extend([labels.index(label)] if label else [])
    return mapping


def format_counts(plan: ImportPlan) -> str:
    return (
        f"{len(plan.new_stores)} new, {len(plan.updated_stores)} updated, "
        f"{plan.unchanged_count} unchanged, {len(plan.rejections)} rejected"
    )


def print_mapping(table: Table, mapping: ColumnMapping) -> None:
    if len(table.sheet_names) > 1:
        click.echo(f"Sheet {table.sheet_name!r} of {table.sheet_names}", err=True)
    if table.encoding and (samples := table.list_encoding_samples()):
        message = f"Encoding {table.encoding} gives {samples}. If that is garbled, pass --encoding."
        click.echo(message, err=True)
    for field, indexes in mapping.items():
        labels = " + ".join(map(table.get_column_label, indexes))
        click.echo(f"{field}: {labels or '(no column)'}", err=True)


def print_preview(plan: ImportPlan) -> None:
    for store in (plan.new_stores + plan.updated_stores)[:SAMPLE_COUNT]:
        click.echo("Sample: " + " ".join(f"{field}={store[field]!r}" for field in STORE_FIELDS))
    for rejection in plan.rejections:
        message = REJECTION_MESSAGES[rejection.cause].format_map(vars(rejection))
        click.echo(f"Row {rejection.row_number}: {message}")
    click.echo(f"Preview: {format_counts(plan)}")


@click.command("import-stores")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--member",
    metavar="EMAIL",
    required=True,
    help="Any user of the organisation who has set a password.",
)
@click.option("--sheet", "sheet_name", help="The XLSX sheet. Default: the best match.")
@click.option(
    "--encoding",
    type=click.Choice(SELECTABLE_ENCODINGS),
    help="The CSV encoding. Default: UTF-8 or UTF-16 if the file is valid in it, else cp1252.",
)
@click.option(
    "--column",
    "column_options",
    metavar="FIELD=HEADER",
    multiple=True,
    help="Override a field's column. Repeat a field to join columns; omit HEADER to skip it.",
)
@click.option("--dry-run", is_flag=True, help="Stop after the preview.")
@click.option(
    "--yes",
    "is_confirmed",
    is_flag=True,
    help="Import without a prompt. A CSV file that is neither UTF-8 nor UTF-16 needs --encoding.",
)
@with_appcontext
def import_stores_command(
    file: BinaryIO,
    member: str,
    sheet_name: str | None,
    encoding: str | None,
    column_options: tuple[str, ...],
    dry_run: bool,
    is_confirmed: bool,
) -> None:
    """Upsert stores by code from a CSV or XLSX FILE. The exit status is 1 if a row is rejected."""
    organisation_id = find_organisation_id(member)
    try:
        table = read_table(file.read(MAX_IMPORT_BYTES + 1), sheet_name, encoding)
    except ApiError as error:
        raise click.ClickException(error.message) from error
    if is_confirmed and not dry_run and encoding is None and table.encoding == FALLBACK_ENCODING:
        raise click.ClickException(
            "The file is neither valid UTF-8 nor UTF-16, so its encoding is ambiguous. Nothing was "
            f"imported. Pass --encoding (Western European Excel writes {FALLBACK_ENCODING}), "
            "or omit --yes to check the text in the preview."
        )
    mapping = resolve_mapping(table, parse_column_options(table, column_options))
    print_mapping(table, mapping)
    if not mapping["code"]:
        raise click.ClickException("No header matches the code. Pass --column code=HEADER.")

    parsed = parse_rows(table, mapping)
    plan = plan_import(organisation_id, parsed)
    print_preview(plan)
    if not dry_run and (is_confirmed or click.confirm("Import?", abort=True)):
        plan, _ = import_stores(organisation_id, parsed, user_id=None)
        click.echo(f"Imported: {format_counts(plan)}")
    if plan.rejections:
        raise click.exceptions.Exit(1)
