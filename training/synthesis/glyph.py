"""A rendered character and its metrics."""

from dataclasses import dataclass

import cv2
import numpy as np

from synthesis.images import Array, resize_image

EM_SIZE = 64


@dataclass(frozen=True)
class Glyph:
    """A tight ink mask. left is measured from the pen, top from the centre axis of the line."""

    mask: Array
    left: float
    top: float
    advance: float

    @property
    def width(self) -> int:
        return int(self.mask.shape[1])

    @property
    def height(self) -> int:
        return int(self.mask.shape[0])

    def scale(self, x_factor: float, y_factor: float) -> "Glyph":
        mask = resize_image(self.mask, self.width * x_factor, self.height * y_factor)
        return Glyph(mask, self.left * x_factor, self.top * y_factor, self.advance * x_factor)

    def rotate_anticlockwise(self) -> "Glyph":
        """Returns the glyph as it appears in a vertical line that was rotated to horizontal."""
        return Glyph(np.rot90(self.mask), (EM_SIZE - self.height) / 2, -self.width / 2, EM_SIZE)

    def remove_bearings(self) -> "Glyph":
        advance = max(self.width, EM_SIZE * 0.35)
        return Glyph(self.mask, (advance - self.width) / 2, self.top, advance)


def crop_to_ink(mask: Array) -> Array:
    left, top, width, height = cv2.boundingRect(mask)
    return mask[top : top + height, left : left + width] if width else mask


def join_glyphs(glyphs: list[Glyph], spacing: float) -> Glyph:
    """Sets glyphs from left to right, with spacing pixels added to each advance."""
    pen = 0.0
    placements: list[tuple[int, int, Glyph]] = []
    for glyph in glyphs:
        placements.append((round(pen + glyph.left), round(glyph.top), glyph))
        pen += glyph.advance + spacing
    left = min(x for x, _, _ in placements)
    top = min(y for _, y, _ in placements)
    right = max(x + glyph.width for x, _, glyph in placements)
    bottom = max(y + glyph.height for _, y, glyph in placements)
    mask = np.zeros((bottom - top, right - left), np.uint8)
    for x, y, glyph in placements:
        region = mask[y - top : y - top + glyph.height, x - left : x - left + glyph.width]
        np.maximum(region, glyph.mask, out=region)
    return Glyph(mask, left, top, pen - spacing)
