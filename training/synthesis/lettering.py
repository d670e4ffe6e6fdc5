"""Chooses a font or a simulated brush for a line and produces its glyphs."""

from random import Random

import numpy as np

from synthesis.brush import draw_brush_glyph, sample_brush_style
from synthesis.characters import map_to_simplified_chinese
from synthesis.fonts import Font, read_font_entries
from synthesis.glyph import EM_SIZE, Glyph
from synthesis.text import Role

SPACE_GLYPH = Glyph(np.zeros((1, 1), np.uint8), left=0, top=0, advance=EM_SIZE * 0.4)
SIMULATED_BRUSH_PROBABILITY = 0.33
FALLBACK_ATTEMPT_COUNT = 4

STYLE_WEIGHTS = {
    Role.TITLE: {"brush": 80, "print": 10, "display": 10},
    Role.SUBTITLE: {"brush": 58, "print": 31, "display": 11},
    Role.SMALL_PRINT: {"brush": 12, "print": 76, "display": 6, "latin": 6},
    Role.DATE: {"stamp": 55, "print": 45},
    Role.LATIN: {"latin": 70, "print": 20, "display": 5, "brush": 5},
}


def sample_style(random: Random, role: Role) -> str:
    weights = STYLE_WEIGHTS[role]
    return random.choices(list(weights), list(weights.values()))[0]


class Lettering:
    def __init__(self, characters: list[str]) -> None:
        self._fonts_by_style: dict[str, list[Font]] = {}
        for entry in read_font_entries():
            self._fonts_by_style.setdefault(entry.style, []).append(Font(entry))
        # Many simplified forms derive from cursive ones, so Chinese brush fonts can substitute
        # them, unless the simplified form is a class of its own.
        simplified_forms = map_to_simplified_chinese(characters)
        self._substitutes = {
            character: form
            for character, form in simplified_forms.items()
            if form not in simplified_forms
        }

    def draw_glyphs(self, random: Random, text: str, style: str) -> list[Glyph]:
        font = self._sample_font(random, style)
        if style == "brush" and random.random() < SIMULATED_BRUSH_PROBABILITY:
            brush_style = sample_brush_style(random)
            return [
                draw_brush_glyph(random, character, brush_style)
                or self._find_glyph(random, character, font)
                for character in text
            ]
        return [self._find_glyph(random, character, font) for character in text]

    def _sample_font(self, random: Random, style: str) -> Font:
        fonts = self._fonts_by_style[style]
        return random.choices(fonts, [font.entry.sampling_weight for font in fonts])[0]

    def _find_glyph(self, random: Random, character: str, font: Font) -> Glyph:
        if character == " ":
            return SPACE_GLYPH
        if glyph := font.get_glyph(character):
            return glyph
        substitute = self._substitutes.get(character)
        if substitute and random.random() < 0.4 and (glyph := font.get_glyph(substitute)):
            return glyph
        similar_fonts = [
            self._sample_font(random, font.entry.style) for _ in range(FALLBACK_ATTEMPT_COUNT)
        ]
        for fallback in similar_fonts + self._fonts_by_style["print"]:
            if glyph := fallback.get_glyph(character):
                return glyph
        raise LookupError(f"No font has a glyph for {character!r}")
