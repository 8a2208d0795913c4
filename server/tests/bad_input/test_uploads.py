import struct
from io import BytesIO
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from PIL import Image

from aislemark import limits
from tests.support.api_client import create_jpeg
from tests.support.scenario import Scenario
from tests.support.store_imports import build_workbook, save_workbook, upload_file

SOF_MARKER, SOS_MARKER, EOI_MARKER = b"\xff\xc0", b"\xff\xda", b"\xff\xd9"
SHEET_PATH = "xl/worksheets/sheet1.xml"
# `&e9;` expands to 10 GB.
NESTED_ENTITIES = '<!ENTITY e0 "0123456789">' + "".join(
    f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(9)
)


@pytest.fixture
def client():
    return Scenario(role="admin").client


def create_jpeg_with_declared_edge(edge_px):
    content = bytearray(create_jpeg())
    # The height and width follow the marker, the segment length and the sample precision.
    struct.pack_into(">HH", content, content.index(SOF_MARKER) + 5, edge_px, edge_px)
    return content


def create_jpeg_with_repeated_scan(repeat_count):
    output = BytesIO()
    Image.new("L", (64, 48)).save(output, "JPEG", progressive=True)
    head, marker, scan = output.getvalue().removesuffix(EOI_MARKER).rpartition(SOS_MARKER)
    return head + (marker + scan) * repeat_count + EOI_MARKER


def create_edited_workbook(member_name, edit_xml):
    content = save_workbook(build_workbook(Stores=[["Code", "Lat", "Lng"], ["N1", 9.9, 78.1]]))
    with ZipFile(BytesIO(content)) as archive:
        members = {name: archive.read(name).decode() for name in archive.namelist()}
    members[member_name] = edit_xml(members[member_name])
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name, xml in members.items():
            archive.writestr(name, xml)
    return output.getvalue()


def assert_error(response, expected_status, expected_text):
    assert response.status_code == expected_status
    assert expected_text in response.json["message"]


@pytest.mark.parametrize("edge_px", [limits.MAX_PHOTO_UPLOAD_EDGE_PX + 1, 65_500])
def test_small_jpeg_with_oversized_dimensions_names_the_limit(client, edge_px):
    response = client.upload_photo(uuid4(), create_jpeg_with_declared_edge(edge_px))

    assert_error(response, 422, f"{limits.MAX_PHOTO_UPLOAD_EDGE_PX} px")


def test_jpeg_with_thousands_of_scans_names_the_limit(client):
    response = client.upload_photo(uuid4(), create_jpeg_with_repeated_scan(5000))

    assert_error(response, 422, f"{limits.MAX_PHOTO_SCAN_COUNT} scans")


def test_ordinary_progressive_jpeg_is_accepted(client):
    assert client.upload_photo(uuid4(), create_jpeg_with_repeated_scan(1)).status_code == 200


def test_oversized_photo_names_the_limit(client):
    response = client.upload_photo(uuid4(), bytes(limits.MAX_PHOTO_UPLOAD_BYTES + 1))

    assert_error(response, 413, f"{limits.MAX_PHOTO_UPLOAD_BYTES} bytes")


def test_oversized_import_names_the_limit(client):
    response = upload_file(client, "/store-imports", bytes(limits.MAX_IMPORT_BYTES + 1))

    assert_error(response, 413, f"{limits.MAX_IMPORT_BYTES} bytes")


def test_form_with_too_many_parts_names_the_limit(client):
    response = client.post("/photos", data={"id": ["1"] * 1001}, content_type="multipart/form-data")

    assert_error(response, 413, "1000 parts")


def test_oversized_column_mapping_names_the_limit(client):
    response = upload_file(client, "/store-imports", b"", code=[0] * limits.MAX_JSON_VALUE_COUNT)

    assert_error(response, 413, f"{limits.MAX_JSON_VALUE_COUNT} values")


@pytest.mark.parametrize("member_name", [SHEET_PATH, "xl/styles.xml"])
@pytest.mark.parametrize(
    ("repeated_xml", "limit", "unit"),
    [
        (" ", limits.MAX_IMPORT_EXPANDED_BYTES, "bytes"),
        ("<c/>", limits.MAX_IMPORT_XML_ELEMENT_COUNT, "XML elements"),
    ],
)
def test_small_workbook_that_expands_names_the_limit(
    client, member_name, repeated_xml, limit, unit
):
    content = create_edited_workbook(
        member_name, lambda xml: xml.replace("</", f"{repeated_xml * limit}</", 1)
    )

    assert_error(upload_file(client, "/store-imports", content), 422, f"{limit} {unit}")


def test_workbook_with_nested_xml_entities_returns_422(client):
    content = create_edited_workbook(
        SHEET_PATH,
        lambda xml: f"<!DOCTYPE worksheet [{NESTED_ENTITIES}]>{xml.replace('9.9', '&e9;')}",
    )

    assert_error(upload_file(client, "/store-imports", content), 422, "amplification")


def test_workbook_within_the_size_limits_names_the_cpu_limit(client, monkeypatch):
    monkeypatch.setattr("aislemark.store_import.xlsx_reader.MAX_WORKBOOK_CPU_SECONDS", 1)
    content = create_edited_workbook(
        "xl/styles.xml", lambda xml: xml.replace("</cellXfs>", "<xf/>" * 3_000_000 + "</cellXfs>")
    )

    assert_error(upload_file(client, "/store-imports", content), 422, "1 CPU seconds")


def test_valid_workbook_is_imported(client):
    content = create_edited_workbook(SHEET_PATH, lambda xml: xml)

    assert upload_file(client, "/store-imports", content).json["newCount"] == 1
