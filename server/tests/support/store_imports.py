"""Builds and uploads import files."""

import json
from io import BytesIO

from openpyxl import Workbook
from sqlalchemy import select

from aislemark.extensions import db
from aislemark.store_import.parsing import parse_rows, read_table, resolve_mapping
from aislemark.stores.models import Store


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_file(content, sheet_name=None, **mapping):
    table = read_table(content, sheet_name)
    return parse_rows(table, resolve_mapping(table, mapping))


def parse_values(content, **options):
    return [row.values for row in parse_file(content, **options).rows]


def upload_file(client, path, content, **mapping):
    form = {"file": (BytesIO(content), "stores.csv"), "mapping": json.dumps(mapping)}
    return client.post(path, data=form)


def read_stores(organisation_id, *columns):
    statement = select(*columns).where(Store.organisation_id == organisation_id)
    return db.session.execute(statement.order_by(Store.code)).all()
