from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from perkbell.models import Branch, Privilege
from tests.support.clients import get_field_error_codes
from tests.support.database import list_rows
from tests.support.workbooks import build_workbook

HEADER = "Name,Address,Lat,Lon\n"
ROW = "Café,München,48.137,-11.5\n"
EXPECTED_BRANCHES = [("Café", "München", 48.137, -11.5)]
HEADER_CELLS = HEADER.strip().split(",")
MEGABYTE = 1024 * 1024


def list_branches():
    return [(row.name, row.address, row.lat, row.lon) for row in list_rows(Branch)]


def build_archive(name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return output.getvalue()


def test_windows_1252_with_semicolons_and_decimal_commas_is_intact(import_branches):
    import_branches("Name;Address;Lat;Lon\r\nCafé;München;48,137;-11,5\r\n".encode("cp1252"))

    assert list_branches() == EXPECTED_BRANCHES


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
@pytest.mark.parametrize(
    "name", ["é", "Säästö ÅÄÖ", "€5 \u2013 “Çà”", "José\u2019s", "Škoda", "Perù"]
)
def test_short_file_keeps_its_characters_in_each_encoding(import_branches, encoding, name):
    import_branches(f"{HEADER}{name},Road,1,2".encode(encoding))

    assert list_branches() == [(name, "Road", 1, 2)]


@pytest.mark.parametrize(
    ("encoding", "row"),
    [
        ("cp1250", "Żabka,Łódź"),
        ("cp1250", "Lékárna Příbram,České Budějovice"),
        ("cp1251", "Магазин,Москва"),
        ("cp1254", "Kadıköy Şubesi,Bağdat Caddesi"),  # noqa: RUF001
        ("cp932", "コーヒー店,東京都"),
        ("gbk", "咖啡店,北京市"),
    ],
)
def test_other_code_page_is_refused_naming_the_cause(import_branches, encoding, row):
    response = import_branches(f"{HEADER}{row},1,2".encode(encoding))

    assert get_field_error_codes(response) == {"file": "unsupported_encoding"}


LAYOUTS = {
    "tabs": (HEADER + ROW).replace(",", "\t"),
    "carriage_returns": (HEADER + ROW).replace("\n", "\r"),
    "delimiter_declaration": "sep=;\n" + (HEADER + ROW).replace(",", ";"),
    "title_and_empty_rows": f"Our shops, January\n\n{HEADER},,,\n{ROW}\n \n",
    "header_case_and_order": " LNG ,latitude (°),ADDRESS,store_name\n-11.5,48.137,München,Café",
    "repeated_header": HEADER + HEADER + ROW,
    "trailing_delimiter": HEADER + ROW.replace("\n", ",\n"),
    "spaces_before_quotes": f'{HEADER}Café, "München", 48.137, -11.5',
    "one_position_column": 'Name,Address,Coordinates\nCafé,München,"48.137,-11.5"',
    "hemisphere_letters": f"{HEADER}Café,München,48.137° N,11.5 W",
    "typographic_minus": f"{HEADER}Café,München,48.137,\u221211.5",
    "store_number_column": "Store #,Store,Address,Lat,Lon\n7," + ROW,
}


@pytest.mark.parametrize("content", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_gives_the_same_branch(import_branches, content):
    response = import_branches(content)

    assert (response.json["errors"], list_branches()) == ([], EXPECTED_BRANCHES)


def test_row_number_counts_titles_and_empty_rows_but_not_line_breaks_in_cells(import_branches):
    response = import_branches(f'Shops\n\n{HEADER}Mill,"Line 1\nLine 2",1,2\n\n,Road,1,2')

    assert [error["rowNumber"] for error in response.json["errors"]] == [6]


@pytest.mark.parametrize("bad_row", ["Mill,Road,48,137,11,5,", "Mill,Road,48,137,11.5,"])
def test_row_shifted_by_an_unquoted_comma_is_skipped(import_branches, bad_row):
    response = import_branches(f"Name,Address,Lat,Lon,Phone\n{ROW}{bad_row}")

    assert "more cells than the header" in response.json["errors"][0]["message"]
    assert list_branches() == EXPECTED_BRANCHES


def test_formula_error_is_not_imported_as_text(import_branches):
    response = import_branches(f"{HEADER}#REF!,Road,1,2")

    assert response.json["errors"][0]["message"] == "The cell shows the formula error #REF!"


def test_two_latitude_columns_are_not_chosen_between(import_branches):
    response = import_branches("Name,Address,Lat,Lat,Lon\nMill,Road,1,2,3")

    assert response.json["fieldErrors"]["file"]["params"] == {"labels": "Latitude"}


def test_workbook_table_is_found_on_a_later_sheet(import_branches):
    table = [["Shops"], [], [None, *HEADER_CELLS], [None, *EXPECTED_BRANCHES[0]]]

    import_branches(build_workbook([["Author", "Sam"]], table))

    assert list_branches() == EXPECTED_BRANCHES


def test_workbook_postal_code_keeps_its_formatted_zeros(import_branches):
    rows = [["ZIP", *HEADER_CELLS], [2110, "Wharf", "3 Long Wharf", 42.36, -71.05]]

    import_branches(build_workbook(rows, number_formats=[("A2", "00000")]))

    assert list_rows(Branch)[0].address == "3 Long Wharf, 02110"


def test_workbook_merged_cell_applies_to_each_of_its_rows(import_branches):
    rows = [[*HEADER_CELLS, "City"], ["A", "Road", 1, 2, "Boston"], ["B", "Lane", 3, 4]]

    import_branches(build_workbook([*rows, ["C", "Way", 5, 6]], merged_ranges=["E2:E3"]))

    assert {row.address for row in list_rows(Branch)} == {"Road, Boston", "Lane, Boston", "Way"}


def build_privilege_workbook(value, number_format="General"):
    header = ["Value", "Currency", "Title", "Valid from", "Link"]
    row = [value, "KWD", "Voucher", date(2027, 2, 3), "https://bank.example/"]
    return build_workbook([header, row], number_formats=[("A2", number_format)])


def test_workbook_dates_and_numbers_are_never_ambiguous(import_privileges):
    import_privileges(build_privilege_workbook(1.234))

    [privilege] = list_rows(Privilege)
    assert (privilege.valid_from, privilege.value_amount) == (date(2027, 2, 3), 1234)


def test_workbook_percentage_is_not_read_as_money(import_privileges):
    response = import_privileges(build_privilege_workbook(0.2, "0%"))

    assert response.json["errors"][0]["message"].startswith("“20%” is not an amount of money")


BUILDERS_OF_REFUSED_FILES = {
    "empty": (lambda: b"", "not_a_table"),
    "image": (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR,a\n", "not_a_table"),
    "one_column": (lambda: "Dear Sam\nThe list follows tomorrow", "not_a_table"),
    "other_archive": (lambda: build_archive("letter.xml", "<letter/>"), "not_a_table"),
    "truncated_workbook": (lambda: build_workbook([HEADER_CELLS])[:2000], "not_a_table"),
    "xls": (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_workbook"),
    "header_only": (lambda: HEADER, "no_rows"),
    "unclosed_quote": (lambda: f'{HEADER}{ROW}"Mill,Road,1,2\n{ROW}', "unbalanced_quote"),
    "two_tables": (lambda: build_workbook([HEADER_CELLS], [HEADER_CELLS]), "multiple_sheets"),
}


@pytest.mark.parametrize("name", BUILDERS_OF_REFUSED_FILES)
def test_unusable_file_is_refused_whole(import_branches, name):
    build_content, expected_code = BUILDERS_OF_REFUSED_FILES[name]

    response = import_branches(build_content())

    assert (get_field_error_codes(response), list_branches()) == ({"file": expected_code}, [])


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_limit"),
    [
        (lambda: b"x" * (20 * MEGABYTE + 1), 413, "20 MB"),
        (lambda: b"x" * (21 * MEGABYTE), 413, "20 MB"),
        (lambda: HEADER + ROW * 50_001, 422, "50,000 rows"),
        (lambda: "a," * 201, 422, "200 columns"),
        (lambda: build_archive("sheet.xml", bytes(200 * MEGABYTE + 1)), 422, "200 MB"),
    ],
    ids=["file_size", "body_size", "row_count", "column_count", "unpacked_size"],
)
def test_file_past_a_limit_is_refused_naming_it(
    import_branches, build_content, expected_status, expected_limit
):
    response = import_branches(build_content())

    assert response.status_code == expected_status
    assert expected_limit in response.json["fieldErrors"]["file"]["message"]
