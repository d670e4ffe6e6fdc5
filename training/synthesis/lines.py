"""Composes text, lettering, layout, distortion and photography into labelled lines."""

from dataclasses import dataclass
from random import Random

import numpy as np

from synthesis import distortion, layout
from synthesis.corpus import Corpus
from synthesis.images import FRAME_WIDTH, LINE_HEIGHT, Array, resize_image, sample_log_uniform
from synthesis.lettering import Lettering, sample_style
from synthesis.photograph import draw_ornaments, photograph_label, print_label
from synthesis.text import Role, TextSampler, convert_to_label

TEXTLESS_PROBABILITY = 0.025
# CTC needs a frame for each character and a blank between repeated ones.
MINIMUM_FRAMES_PER_CHARACTER = 1.6

VERTICAL_PROBABILITY = {
    Role.TITLE: 0.52,
    Role.SUBTITLE: 0.52,
    Role.SMALL_PRINT: 0.3,
    Role.DATE: 0.06,
    Role.LATIN: 0.03,
}
SENSOR_HEIGHT_RANGE = {
    Role.TITLE: (24, 160),
    Role.SUBTITLE: (16, 90),
    Role.SMALL_PRINT: (12, 42),
    Role.DATE: (11, 42),
    Role.LATIN: (13, 70),
}


@dataclass(frozen=True)
class Line:
    image: Array
    label: str

    @property
    def width(self) -> int:
        return int(self.image.shape[1])


def render_textless_line(random: Random) -> Line:
    ornaments = draw_ornaments(random, (LINE_HEIGHT, random.randint(40, 140)))
    image = print_label(random, (ornaments * 255).astype(np.uint8))
    return Line(photograph_label(random, image, LINE_HEIGHT), label="")


class LineRenderer:
    def __init__(self, corpus: Corpus, characters: list[str]) -> None:
        self._text_sampler = TextSampler(corpus, characters)
        self._lettering = Lettering(characters)

    def render_line(self, random: Random) -> Line:
        if random.random() < TEXTLESS_PROBABILITY:
            return render_textless_line(random)
        text, role = self._text_sampler.sample_text(random)
        label = convert_to_label(text)
        mask = self._draw_text(random, text, role)
        if random.random() < 0.14:
            mask = distortion.add_adjacent_line(random, mask, self._draw_adjacent_line(random))
        mask = distortion.add_margins(random, mask)

        aspect_ratio = mask.shape[1] / mask.shape[0] * sample_log_uniform(random, 0.82, 1.45)
        minimum_width = (len(label) + 1) * MINIMUM_FRAMES_PER_CHARACTER * FRAME_WIDTH
        mask = resize_image(mask, max(LINE_HEIGHT * aspect_ratio, minimum_width), LINE_HEIGHT)
        sensor_height = sample_log_uniform(random, *SENSOR_HEIGHT_RANGE[role])
        return Line(photograph_label(random, print_label(random, mask), sensor_height), label)

    def _draw_text(self, random: Random, text: str, role: Role) -> Array:
        style = sample_style(random, Role.LATIN if role is Role.TITLE and text.isascii() else role)
        glyphs = self._lettering.draw_glyphs(random, text, style)
        if role is Role.TITLE and style == "brush":
            glyphs = layout.shrink_particles(random, text, glyphs)
        # The box of a single character is rarely tall enough for the reader to rotate it.
        if random.random() < (0.2 if len(text) == 1 else VERTICAL_PROBABILITY[role]):
            glyphs = layout.orient_vertically(random, text, glyphs)

        if style != "brush" or role not in (Role.TITLE, Role.SUBTITLE):
            mask = layout.arrange_typeset(random, glyphs)
            if random.random() < 0.3:
                mask = distortion.thicken_strokes(random, mask, maximum_growth=2)
            return distortion.warp_mask(random, mask, elasticity=random.uniform(0, 0.7))

        mask = layout.arrange_freehand(random, glyphs)
        if random.random() < 0.6:
            is_light = mask.mean() < 60
            mask = distortion.thicken_strokes(random, mask, maximum_growth=5 if is_light else 2)
        if random.random() < 0.45:
            mask = distortion.roughen_edges(random, mask)
        return distortion.warp_mask(random, mask, elasticity=random.uniform(0.3, 2.4))

    def _draw_adjacent_line(self, random: Random) -> Array:
        text = " ".join(self._text_sampler.sample_text(random)[0] for _ in range(2))
        return layout.arrange_typeset(random, self._lettering.draw_glyphs(random, text, "print"))
