"""Color contrast, as WCAG 2 defines it."""

LUMINANCE_WEIGHTS = (0.2126, 0.7152, 0.0722)


def linearize_channel(channel: int) -> float:
    value = channel / 255
    return value / 12.92 if value <= 0.04045 else float(((value + 0.055) / 1.055) ** 2.4)


def compute_contrast_with_white(hex_color: str) -> float:
    """Return the contrast ratio, from 1 to 21, between white and a `#RRGGBB` color."""
    channels = bytes.fromhex(hex_color.removeprefix("#"))
    luminance = sum(
        weight * linearize_channel(channel)
        for weight, channel in zip(LUMINANCE_WEIGHTS, channels, strict=True)
    )
    return 1.05 / (luminance + 0.05)
