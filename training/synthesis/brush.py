"""Simulates a brush along stroke centre lines.

Open fonts give about a dozen calligraphers' hands and no clerical script. The simulation varies
structure, pressure and the links between strokes for every character that it draws.
"""

from dataclasses import dataclass
from random import Random

import cv2
import numpy as np

from synthesis.glyph import EM_SIZE, Glyph, crop_to_ink
from synthesis.images import Array, resize_image, sample_normal
from synthesis.stroke_paths import POINTS_PER_STROKE, get_strokes

SUPERSAMPLING = 2
PIXELS_PER_EM = EM_SIZE * SUPERSAMPLING
CANVAS_SIZE = round(PIXELS_PER_EM * 1.6)
STROKE_PROGRESS = np.linspace(0, 1, POINTS_PER_STROKE)
LINK_PROGRESS = np.array([[0.25], [0.5], [0.75]])


@dataclass(frozen=True)
class BrushStyle:
    """One calligrapher's hand. Lengths are in em units."""

    is_clerical: bool
    stroke_width: float
    horizontal_width_ratio: float
    pressure_variation: float
    position_jitter: float
    slope: float
    link_probability: float
    smoothing: float
    streak_probability: float


def sample_brush_style(random: Random) -> BrushStyle:
    script = random.choices(["regular", "semi_cursive", "clerical"], [3, 5, 2])[0]
    is_clerical, is_semi_cursive = script == "clerical", script == "semi_cursive"
    return BrushStyle(
        is_clerical=is_clerical,
        stroke_width=random.uniform(0.045, 0.125),
        horizontal_width_ratio=random.uniform(0.85 if is_clerical else 0.55, 1.0),
        pressure_variation=random.uniform(0.05, 0.15 if is_clerical else 0.35),
        position_jitter=random.uniform(0.004, 0.012 if is_clerical else 0.026),
        # KanjiVG's horizontal strokes rise by about 0.08; those of clerical script are level.
        slope=-0.08 if is_clerical else random.uniform(-0.06, 0.18),
        link_probability=random.uniform(0.25, 0.9) if is_semi_cursive else 0.0,
        smoothing=random.uniform(0.6, 2.2) if is_semi_cursive else 0.3,
        streak_probability=random.choice([0.0, 0.0, 0.3, 0.7]),
    )


def distort_strokes(random: Random, strokes: Array, style: BrushStyle) -> Array:
    start_offsets, end_offsets = (
        sample_normal(random, 2, len(strokes), 1, 2) * style.position_jitter
    )
    progress = STROKE_PROGRESS[:, None]
    centres = strokes.mean(axis=1, keepdims=True)
    length_factors = 1.03 + sample_normal(random, len(strokes), 1, 1) * style.position_jitter * 5
    points: Array = centres + (strokes - centres) * length_factors
    points += start_offsets * (1 - progress) + end_offsets * progress
    # Moving the centre changes the proportions of the character's components.
    points += (0.25 - points**2) * sample_normal(random, 2) * 0.16
    points[..., 1] -= style.slope * points[..., 0]
    if style.is_clerical:
        points *= (1.12, 0.85)
    return points


def sample_pressure(random: Random, stroke: Array, style: BrushStyle) -> Array:
    """Returns the relative brush width at each point, by the type of the stroke."""
    x_extent, y_extent = stroke[-1] - stroke[0]
    is_dot = abs(x_extent) + abs(y_extent) < 0.22
    is_horizontal = x_extent > 3 * abs(y_extent)
    sweeps_left = x_extent < -0.08
    sweeps_right = x_extent > 0.2 and y_extent > 0.1 and stroke[-1, 0] - stroke[-3, 0] > 0.04
    if is_horizontal and style.is_clerical and x_extent > 0.65:
        profile = [1.35, 0.85, 0.95, 1.6, 0.6]
    elif is_horizontal:
        profile = [style.horizontal_width_ratio * width for width in (1.15, 0.9, 0.85, 0.95, 1.2)]
    elif sweeps_left:
        profile = [0.8, 0.9, 1.0, 1.2, 1.1] if style.is_clerical else [1.25, 1.05, 0.95, 0.7, 0.25]
    elif is_dot:
        profile = [0.6, 0.95, 1.15, 1.25, 1.1]
    elif sweeps_right:
        profile = [0.55, 0.8, 1.15, 1.55, 0.5]
    else:
        profile = [1.1, 0.95, 1.1, 1.1, random.uniform(0.4, 1.1)]
    gain = random.lognormvariate(0, style.pressure_variation * 0.7)
    widths = [
        gain * width * random.lognormvariate(0, style.pressure_variation * 0.7) for width in profile
    ]
    return np.asarray(np.interp(STROKE_PROGRESS, (0, 0.25, 0.5, 0.8, 1), widths))


def build_trajectories(random: Random, strokes: Array, style: BrushStyle) -> list[Array]:
    """Returns one [point, (x, y, width)] array for each contact of the brush with the paper."""
    # Dense characters need a thinner brush to stay legible.
    base_width = style.stroke_width * (8 / max(len(strokes), 4)) ** 0.45
    trajectories: list[Array] = []
    for stroke in strokes:
        points = np.column_stack([stroke, base_width * sample_pressure(random, stroke, style)])
        if trajectories:
            previous_end = trajectories[-1][-1]
            gap = points[0] - previous_end
            if random.random() < style.link_probability * (1.15 - np.hypot(gap[0], gap[1])):
                link = previous_end + gap * LINK_PROGRESS
                link[:, 2] = base_width * random.uniform(0.1, 0.5)
                points = np.concatenate([trajectories.pop(), link, points])
        trajectories.append(points)
    # Full smoothing would straighten the long loops of kana, which have few strokes.
    smoothing = style.smoothing * min(len(strokes) / 7, 1)
    return [
        cv2.GaussianBlur(points, (1, 9), 0, sigmaY=smoothing, borderType=cv2.BORDER_REPLICATE)
        for points in trajectories
    ]


def draw_trajectory(random: Random, trajectory: Array, style: BrushStyle) -> Array:
    canvas = np.zeros((CANVAS_SIZE, CANVAS_SIZE), np.uint8)
    positions = trajectory[:, :2] * PIXELS_PER_EM + CANVAS_SIZE / 2
    widths = trajectory[:, 2] * PIXELS_PER_EM
    points = positions.astype(int).tolist()
    for start, end, width in zip(points, points[1:], (widths[:-1] + widths[1:]) / 2, strict=False):
        cv2.line(canvas, start, end, (255,), max(1, round(width)))
    if random.random() < style.streak_probability:
        for _ in range(random.randint(2, 6)):
            tail = slice(-random.randint(3, POINTS_PER_STROKE), None)
            offset = (random.uniform(-0.5, 0.5), random.uniform(-0.5, 0.5))
            streak = positions[tail] + widths[tail, None] * offset
            cv2.polylines(canvas, [streak.astype(np.int32)], isClosed=False, color=(0,))
    return canvas


def draw_brush_glyph(random: Random, character: str, style: BrushStyle) -> Glyph | None:
    strokes = get_strokes(character)
    if strokes is None:
        return None
    trajectories = build_trajectories(random, distort_strokes(random, strokes, style), style)
    ink = crop_to_ink(
        np.max([draw_trajectory(random, path, style) for path in trajectories], axis=0)
    )
    height, width = ink.shape[0] / SUPERSAMPLING, ink.shape[1] / SUPERSAMPLING
    return Glyph(resize_image(ink, width, height), (EM_SIZE - width) / 2, -height / 2, EM_SIZE)
