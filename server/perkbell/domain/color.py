"""WCAG contrast between white text and a background color."""

RgbColor = tuple[int, int, int]

MIN_TEXT_CONTRAST = 4.5
DARKENING_FACTOR = 0.97
LUMINANCE_WEIGHTS = (0.2126, 0.7152, 0.0722)


def linearize_channel(channel: int) -> float:
    fraction = channel / 255
    return fraction / 12.92 if fraction <= 0.04045 else float(((fraction + 0.055) / 1.055) ** 2.4)


def compute_white_contrast(color: RgbColor) -> float:
    luminance = sum(
        weight * linearize_channel(channel)
        for weight, channel in zip(LUMINANCE_WEIGHTS, color, strict=True)
    )
    return 1.05 / (luminance + 0.05)


def darken_for_white_text(color: RgbColor) -> RgbColor:
    """Scale `color` toward black until its contrast with white is `MIN_TEXT_CONTRAST`."""
    while compute_white_contrast(color) < MIN_TEXT_CONTRAST:
        red, green, blue = (int(channel * DARKENING_FACTOR) for channel in color)
        color = (red, green, blue)
    return color


def format_hex_color(color: RgbColor) -> str:
    return f"#{bytes(color).hex().upper()}"
