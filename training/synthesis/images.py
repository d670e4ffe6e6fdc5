"""Array type and helpers shared by the rendering steps."""

import math
from random import Random
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's signatures do not preserve the element type of an array.
Array = NDArray[Any]

LINE_HEIGHT = 48
FRAME_WIDTH = 8


def sample_log_uniform(random: Random, low: float, high: float) -> float:
    return math.exp(random.uniform(math.log(low), math.log(high)))


def sample_normal(random: Random, *shape: int) -> Array:
    return np.random.default_rng(random.getrandbits(32)).standard_normal(shape, dtype=np.float32)


def sample_smooth_noise(random: Random, shape: tuple[int, ...], period: float) -> Array:
    """Returns noise of about unit variance whose features are period pixels wide."""
    height, width = shape[:2]
    grid = sample_normal(random, int(height / period) + 2, int(width / period) + 2)
    return np.asarray(cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC))


def resize_image(image: Array, width: float, height: float) -> Array:
    interpolation = cv2.INTER_AREA if height < 0.8 * image.shape[0] else cv2.INTER_LINEAR
    size = (max(1, round(width)), max(1, round(height)))
    return np.asarray(cv2.resize(image, size, interpolation=interpolation))
