"""Turns the bytes of a CSV file into text."""

from math import inf

import chardet
from charset_normalizer import from_bytes

from perkbell.services.imports.errors import InvalidFileError, build_unreadable_file_error

WESTERN_CODE_PAGE = "cp1252"
ACCEPTED_ENCODINGS = ["utf_8", "utf_16", WESTERN_CODE_PAGE]
WINDOWS_CODE_PAGES = [
    *(f"cp{number}" for number in (874, 932, 949, *range(1250, 1259))),
    *("big5hkscs", "gb18030"),
]
MIN_CONFIDENCE = 0.1


def validate_code_page(content: bytes, text: str | None) -> None:
    """Refuse `content` unless `text` is a plausible reading of it: almost any bytes are cp1252.

    The likeliest reading is not used instead, because it is wrong for some cp1252 files.
    """
    candidates = chardet.detect_all(
        content,
        ignore_threshold=True,
        max_bytes=len(content),
        include_encodings=WINDOWS_CODE_PAGES,
    )
    if candidates[0]["encoding"] is None:
        raise build_unreadable_file_error()
    if not any(
        content.decode(str(candidate["encoding"]), errors="replace") == text
        for candidate in candidates
        if candidate["confidence"] >= MIN_CONFIDENCE
    ):
        raise InvalidFileError(
            "unsupported_encoding",
            "This file's text encoding would garble its letters. Save it as CSV UTF-8 or XLSX.",
        )


def decode_text(content: bytes) -> str:
    # Scoring the text for plausibility refuses or misreads short tables of names, so the arguments
    # turn it off: what decodes as Unicode is Unicode.
    match = from_bytes(
        content,
        cp_isolation=ACCEPTED_ENCODINGS,
        threshold=inf,
        steps=1,
        chunk_size=1,
        preemptive_behaviour=False,
    ).best()
    text = None if match is None else str(match)
    if match is None or match.encoding == WESTERN_CODE_PAGE:
        validate_code_page(content, text)
    if text is None or "\0" in text:
        raise build_unreadable_file_error()
    return text
