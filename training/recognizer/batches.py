"""Renders training lines and runs the frozen layers and the stock teacher on them."""

from random import Random
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor
from torch.utils.data import Dataset

from recognizer.network import Recognizer
from synthesis.images import FRAME_WIDTH, LINE_HEIGHT, resize_image
from synthesis.lines import Line, LineRenderer

LINES_PER_POOL = 128
# Small batches keep activations in the CPU cache.
MAXIMUM_BATCH_WIDTH = 1500
MAXIMUM_WIDTH_RATIO = 1.25


class Batch(NamedTuple):
    features: Tensor
    teacher_embeddings: Tensor
    labels: list[list[int]]


def group_by_width(lines: list[Line]) -> list[list[Line]]:
    """Groups lines of similar width, so that a batch needs slight resizing and no padding."""
    groups: list[list[Line]] = []
    for line in sorted(lines, key=lambda line: line.width):
        if (
            groups
            and line.width <= groups[-1][0].width * MAXIMUM_WIDTH_RATIO
            and line.width * (len(groups[-1]) + 1) <= MAXIMUM_BATCH_WIDTH
        ):
            groups[-1].append(line)
        else:
            groups.append([line])
    return groups


def stack_images(lines: list[Line]) -> Tensor:
    mean_width = sum(line.width for line in lines) / len(lines)
    width = round(mean_width / FRAME_WIDTH) * FRAME_WIDTH
    pixels = np.stack([resize_image(line.image, width, LINE_HEIGHT) for line in lines])
    return torch.from_numpy(pixels).permute(0, 3, 1, 2) / 127.5 - 1


class LinePools(Dataset[list[Batch]]):
    """Each item is LINES_PER_POOL new lines that depend only on the seed and the item's index."""

    def __init__(
        self,
        renderer: LineRenderer,
        characters: list[str],
        teacher: Recognizer,
        frozen_block_count: int,
        seed: int,
    ) -> None:
        self._renderer = renderer
        self._classes = {character: index for index, character in enumerate(characters, start=1)}
        self._teacher = teacher
        self._frozen_block_count = frozen_block_count
        self._seed = seed

    def __getitem__(self, index: int) -> list[Batch]:
        random = Random(f"{self._seed}:{index}")
        lines = [self._renderer.render_line(random) for _ in range(LINES_PER_POOL)]
        return [self._build_batch(group) for group in group_by_width(lines)]

    def _build_batch(self, lines: list[Line]) -> Batch:
        with torch.no_grad():
            features = self._teacher.extract_features(stack_images(lines), self._frozen_block_count)
            embeddings = self._teacher.embed_frames(features, self._frozen_block_count)
        labels = [[self._classes[character] for character in line.label] for line in lines]
        return Batch(features, embeddings, labels)
