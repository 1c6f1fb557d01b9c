"""Spreadsheet import and CSV export of branches and privileges."""
