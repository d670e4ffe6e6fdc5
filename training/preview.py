"""Writes a contact sheet of synthetic lines and prints their labels, row by row."""

import argparse
from pathlib import Path
from random import Random

import cv2
import numpy as np

from paths import BRANDS_PATH
from synthesis.characters import build_character_list
from synthesis.corpus import read_corpus
from synthesis.images import LINE_HEIGHT
from synthesis.lines import LineRenderer

SHEET_WIDTH = 1500
ROW_COUNT = 20
GAP = 6


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path, help="PNG file to write")
    parser.add_argument("--brands", type=Path, default=BRANDS_PATH)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    corpus = read_corpus(arguments.brands)
    renderer = LineRenderer(corpus, build_character_list(corpus))
    random = Random(arguments.seed)
    sheet = np.full((ROW_COUNT * (LINE_HEIGHT + GAP), SHEET_WIDTH, 3), 255, np.uint8)
    for top in range(0, len(sheet), LINE_HEIGHT + GAP):
        left = 0
        line = renderer.render_line(random)
        while (right := left + line.width) <= SHEET_WIDTH:
            sheet[top : top + LINE_HEIGHT, left:right] = line.image
            print(line.label, end=" | ")
            left = right + GAP
            line = renderer.render_line(random)
        print()
    cv2.imwrite(str(arguments.output), sheet)


if __name__ == "__main__":
    main()
