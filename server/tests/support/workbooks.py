"""Builds XLSX files."""

from io import BytesIO

from openpyxl import Workbook


def build_workbook(*sheets, number_formats=(), merged_ranges=()):
    workbook, output = Workbook(), BytesIO()
    workbook.remove(workbook.active)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
        for coordinate, number_format in number_formats:
            worksheet[coordinate].number_format = number_format
        for merged_range in merged_ranges:
            worksheet.merge_cells(merged_range)
    workbook.save(output)
    return output.getvalue()
