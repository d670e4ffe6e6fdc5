"""Arranges glyphs into the ink mask of one line."""

import re
from dataclasses import replace
from random import Random

from synthesis.glyph import EM_SIZE, Glyph, join_glyphs
from synthesis.images import Array, sample_log_uniform

# Vertical typesetting rotates these clockwise, which the reader's own rotation undoes.
SIDEWAYS_CHARACTERS = frozenset(" ー〜-:()「」【】")
PARTICLES = frozenset("の乃之ノ々")


def orient_vertically(random: Random, text: str, glyphs: list[Glyph]) -> list[Glyph]:
    """Returns the glyphs of a vertical line after the reader's 90° anticlockwise rotation."""
    ascii_mode = random.choices(["paired", "upright", "sideways"], [5, 3, 2])[0]
    cell_pattern = r"(?<![0-9])[0-9]{2}(?![0-9])|." if ascii_mode == "paired" else "."
    oriented: list[Glyph] = []
    for cell in re.finditer(cell_pattern, text):
        glyph = join_glyphs(glyphs[cell.start() : cell.end()], spacing=0)
        if cell[0] in SIDEWAYS_CHARACTERS or (ascii_mode == "sideways" and cell[0].isascii()):
            oriented.append(glyph)
        elif cell[0] in "、。":
            oriented.append(replace(glyph.rotate_anticlockwise(), left=4, top=-0.45 * EM_SIZE))
        else:
            oriented.append(glyph.rotate_anticlockwise())
    return oriented


def vary_glyph(random: Random, glyph: Glyph, variation: float) -> Glyph:
    size = sample_log_uniform(random, 1 / (1 + variation), 1 + variation)
    aspect = sample_log_uniform(random, 1 / (1 + variation * 0.7), 1 + variation * 1.3)
    glyph = glyph.remove_bearings().scale(size * aspect, size)
    return replace(glyph, top=glyph.top + random.gauss(0, variation * 0.25 * EM_SIZE))


def shrink_particles(random: Random, text: str, glyphs: list[Glyph]) -> list[Glyph]:
    size = random.uniform(0.45, 1)
    return [
        glyph.scale(size, size) if character in PARTICLES else glyph
        for character, glyph in zip(text, glyphs, strict=True)
    ]


def arrange_freehand(random: Random, glyphs: list[Glyph]) -> Array:
    """Sets glyphs of uneven size close together, as in a calligraphed title."""
    variation = random.choice([0.05, 0.12, 0.22, 0.4 if len(glyphs) <= 3 else 0.2])
    varied = [vary_glyph(random, glyph, variation) for glyph in glyphs]
    return join_glyphs(varied, spacing=random.uniform(-0.08, 0.2) * EM_SIZE).mask


def arrange_typeset(random: Random, glyphs: list[Glyph]) -> Array:
    is_letterspaced = len(glyphs) <= 8 and random.random() < 0.15
    spacing = random.uniform(0.15, 0.7) if is_letterspaced else random.uniform(-0.04, 0.1)
    return join_glyphs(glyphs, spacing * EM_SIZE).mask
