"""Reads KanjiVG stroke centre lines as arrays of points."""

import json
import re
from functools import cache

import numpy as np
from fontTools.pens.recordingPen import RecordingPen
from fontTools.svgLib.path import parse_path

from paths import ASSET_DIRECTORY
from synthesis.images import Array

STROKE_PATHS_FILE = ASSET_DIRECTORY / "stroke-paths.json"
POINTS_PER_STROKE = 12
VIEW_BOX_SIZE = 109

CUBIC_BEZIER_BASIS = np.array(
    [[(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t**2 * (1 - t), t**3] for t in np.linspace(0, 1, 8)]
)


@cache
def read_stroke_paths() -> dict[str, list[str]]:
    paths: dict[str, list[str]] = json.loads(STROKE_PATHS_FILE.read_text(encoding="utf-8"))
    return paths


def sample_path(svg_path: str) -> Array:
    """Returns POINTS_PER_STROKE evenly spaced points of svg_path."""
    pen = RecordingPen()
    parse_path(svg_path, pen)
    points: list[Array] = []
    for operator, operands in pen.value:
        if operator == "curveTo":
            points.extend(CUBIC_BEZIER_BASIS @ np.array([points[-1], *operands]))
        else:
            points.extend(np.array(operands))
    polyline = np.array(points)
    distances = np.append(0, np.linalg.norm(np.diff(polyline, axis=0), axis=1).cumsum())
    targets = np.linspace(0, distances[-1], POINTS_PER_STROKE)
    return np.stack([np.interp(targets, distances, axis) for axis in polyline.T], axis=1)


@cache
def get_strokes(character: str) -> Array | None:
    """Returns [stroke, point, xy] in em units around the origin, for kanji and full-size kana."""
    svg_paths = read_stroke_paths().get(character)
    if not svg_paths or not re.fullmatch(
        "(?![ぁぃぅぇぉっゃゅょァィゥェォッャュョ])[ぁ-ヴ一-鿿]", character
    ):
        return None
    return np.array([sample_path(svg_path) for svg_path in svg_paths]) / VIEW_BOX_SIZE - 0.5
