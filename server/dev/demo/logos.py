"""Draws the logos that `data/logos.toml` describes."""

import re
from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw

GRID_SIZE = 100
CANVAS_SIDE_PIXELS = 1024
SUPERSAMPLING_FACTOR = 4
SCALE = CANVAS_SIDE_PIXELS / GRID_SIZE
CURVE_SEGMENT_COUNT = 24

Point = tuple[float, float]


def compute_bezier_point(control_points: list[Point], fraction: float) -> Point:
    remainder = 1 - fraction
    weights = (remainder**3, 3 * remainder**2 * fraction, 3 * remainder * fraction**2, fraction**3)
    x, y = (
        sum(weight * value for weight, value in zip(weights, axis, strict=True))
        for axis in zip(*control_points, strict=True)
    )
    return x, y


def flatten_path(path: str) -> list[Point]:
    points: list[Point] = []
    for command, arguments in re.findall(r"([MLC])([^MLC]+)", path):
        values = [float(value) * SCALE for value in arguments.split()]
        command_points = list(zip(values[::2], values[1::2], strict=True))
        if command == "C":
            command_points = [
                compute_bezier_point([points[-1], *command_points], index / CURVE_SEGMENT_COUNT)
                for index in range(1, CURVE_SEGMENT_COUNT + 1)
            ]
        points += command_points
    return points


def draw_shape(draw: ImageDraw.ImageDraw, shape: dict[str, Any], color: str) -> None:
    if "circle" in shape:
        x, y, radius = (value * SCALE for value in shape["circle"])
        draw.circle((x, y), radius, fill=color)
    elif "stroke_width" in shape:
        points, width = flatten_path(shape["path"]), round(shape["stroke_width"] * SCALE)
        draw.line(points, fill=color, width=width)
        for point in points:
            draw.circle(point, (width - 1) / 2, fill=color)
    else:
        draw.polygon(flatten_path(shape["path"]), fill=color)


def draw_logo(color: str, shapes: list[dict[str, Any]]) -> BytesIO:
    image = Image.new("RGB", (CANVAS_SIDE_PIXELS, CANVAS_SIDE_PIXELS), color)
    draw = ImageDraw.Draw(image)
    for shape in shapes:
        draw_shape(draw, shape, color if shape.get("is_cutout") else "white")
    stream = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(stream, "PNG")
    stream.seek(0)
    return stream
