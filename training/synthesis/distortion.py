"""Distorts an ink mask and crops it as a text detector would."""

from random import Random

import cv2
import numpy as np

from synthesis.glyph import crop_to_ink
from synthesis.images import Array, resize_image, sample_smooth_noise

MAXIMUM_INK_COVERAGE = 0.62


def pad_mask(mask: Array, vertical: int, horizontal: int) -> Array:
    return np.asarray(
        cv2.copyMakeBorder(mask, vertical, vertical, horizontal, horizontal, cv2.BORDER_CONSTANT)
    )


def thicken_strokes(random: Random, mask: Array, maximum_growth: int) -> Array:
    growth = random.randint(1, maximum_growth)
    size = (growth + random.randint(0, 2), growth + random.randint(0, 1))
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, size)
    thickened = crop_to_ink(cv2.dilate(pad_mask(mask, growth, growth), kernel))
    return thickened if thickened.mean() / 255 < MAXIMUM_INK_COVERAGE else mask


def roughen_edges(random: Random, mask: Array) -> Array:
    """Varies the stroke width locally and frays the outline, as ink does on paper."""
    blurred = cv2.GaussianBlur(pad_mask(mask, 3, 3), (0, 0), 1.2).astype(np.float32)
    swelling = sample_smooth_noise(random, blurred.shape, 20) * random.uniform(0.1, 0.35)
    fraying = sample_smooth_noise(random, blurred.shape, 2.5) * random.uniform(0, 0.3)
    roughened: Array = np.clip((blurred * np.exp(swelling + fraying) - 60) * 3.5, 0, 255)
    return roughened.astype(np.uint8)


def warp_mask(random: Random, mask: Array, elasticity: float) -> Array:
    """Applies a bottle's curvature, tilt, shear and an elastic warp of elasticity pixels."""
    mask = pad_mask(mask, 18, 14)
    height, width = mask.shape
    y, x = np.indices(mask.shape, dtype=np.float32)
    position = np.linspace(-1, 1, width, dtype=np.float32)
    length_factor = min(width / 300, 1)
    foreshortening = random.uniform(0, 0.07) * width * (position**3 - position)
    shear = random.gauss(0, 0.07) * (y - height / 2)
    curvature = random.gauss(0, 5) * length_factor * (position**2 - 0.5)
    tilt = random.gauss(0, 2.5) * position
    perspective = random.gauss(0, 0.05) * position * (y - height / 2)
    period = random.uniform(16, 36)
    x += foreshortening + shear + sample_smooth_noise(random, mask.shape, period) * elasticity
    y += (
        curvature
        + tilt
        + perspective
        + sample_smooth_noise(random, mask.shape, period) * elasticity
    )
    return crop_to_ink(cv2.remap(mask, x, y, cv2.INTER_LINEAR))


def add_margins(random: Random, mask: Array) -> Array:
    """Adds uneven margins. A negative margin cuts into the ink, as a tight box does."""
    height, width = mask.shape
    # A flat character such as 一 must not fill the height of the crop.
    line_height = max(height, 40)
    margin = random.triangular(0, 0.36, 0.07)
    top, bottom = (line_height * (margin + random.uniform(-0.06, 0.06)) for _ in range(2))
    left, right = (line_height * (margin + random.uniform(-0.05, 0.12)) for _ in range(2))
    translation = np.array([[1, 0, left], [0, 1, top + (line_height - height) / 2]])
    size = (max(8, round(width + left + right)), round(line_height + top + bottom))
    return np.asarray(cv2.warpAffine(mask, translation, size, flags=cv2.INTER_NEAREST))


def add_adjacent_line(random: Random, mask: Array, adjacent_mask: Array) -> Array:
    """Adds furigana or the edge of another line, which the model must ignore, above or below."""
    height, width = mask.shape
    strip_height = max(2, round(height * random.uniform(0.1, 0.24)))
    scale = strip_height / adjacent_mask.shape[0] * random.choice([1, 1, 2.5, 4])
    scaled = resize_image(
        adjacent_mask, adjacent_mask.shape[1] * scale, adjacent_mask.shape[0] * scale
    )[:, :width]
    left = random.randint(0, width - scaled.shape[1])
    strip = np.pad(scaled, ((0, 0), (left, width - left - scaled.shape[1])))
    gap = np.zeros((random.randint(1, 7), width), np.uint8)
    if random.random() < 0.6:
        return np.vstack([strip[-strip_height:], gap, mask])
    return np.vstack([mask, gap, strip[:strip_height]])
