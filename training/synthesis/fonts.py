"""Loads the fonts of data/fonts.csv and renders their glyphs."""

import csv
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from paths import ASSET_DIRECTORY, DATA_DIRECTORY
from synthesis.glyph import EM_SIZE, Glyph

CANVAS_SIZE = 3 * EM_SIZE
PEN_X = EM_SIZE
BASELINE_Y = 2 * EM_SIZE
CENTRE_AXIS_Y = BASELINE_Y - 0.38 * EM_SIZE


@dataclass(frozen=True)
class FontEntry:
    style: str
    sampling_weight: int
    package: str
    path: Path


def read_font_entries() -> list[FontEntry]:
    with (DATA_DIRECTORY / "fonts.csv").open(encoding="utf-8") as file:
        # Debian fonts have absolute paths, which the join leaves unchanged.
        return [
            FontEntry(
                row["style"], int(row["weight"]), row["package"], ASSET_DIRECTORY / row["file"]
            )
            for row in csv.DictReader(file)
        ]


class Font:
    def __init__(self, entry: FontEntry) -> None:
        self.entry = entry
        self._face = ImageFont.truetype(entry.path, EM_SIZE, layout_engine=ImageFont.Layout.BASIC)
        with TTFont(entry.path, fontNumber=0, lazy=True) as tables:
            self._code_points = frozenset(tables.getBestCmap())
        self._glyph_cache: dict[str, Glyph | None] = {}

    def get_glyph(self, character: str) -> Glyph | None:
        if ord(character) not in self._code_points:
            return None
        if character not in self._glyph_cache:
            self._glyph_cache[character] = self._render_glyph(character)
        return self._glyph_cache[character]

    def _render_glyph(self, character: str) -> Glyph | None:
        canvas = Image.new("L", (CANVAS_SIZE, CANVAS_SIZE))
        ImageDraw.Draw(canvas).text((PEN_X, BASELINE_Y), character, 255, self._face, anchor="ls")
        pixels = np.asarray(canvas)
        left, top, width, height = cv2.boundingRect(pixels)
        # Several brush fonts map the characters they lack to an empty outline.
        if width == 0:
            return None
        mask = pixels[top : top + height, left : left + width].copy()
        return Glyph(mask, left - PEN_X, top - CENTRE_AXIS_Y, self._face.getlength(character))
