"""Turns an ink mask into a BGR image of a printed label seen through a phone camera."""

from random import Random

import cv2
import numpy as np

from synthesis.images import (
    Array,
    resize_image,
    sample_log_uniform,
    sample_normal,
    sample_smooth_noise,
)

LUMA_WEIGHTS = np.array([0.114, 0.587, 0.299], np.float32)
GOLD = np.array([85, 165, 200], np.float32)
MINIMUM_LUMA_CONTRAST = 45


def sample_colour(random: Random) -> Array:
    return np.array([random.uniform(0, 255) for _ in range(3)], np.float32)


def sample_tinted_grey(random: Random, low: float, high: float) -> Array:
    level = random.uniform(low, high)
    warmth = random.gauss(6, 12)
    return np.array([level - warmth, level + random.gauss(0, 4), level + warmth], np.float32)


def sample_ink_and_paper(random: Random) -> tuple[Array, Array]:
    while True:
        dark, light = sample_tinted_grey(random, 5, 75), sample_tinted_grey(random, 135, 250)
        colour, gold = sample_colour(random), GOLD * random.uniform(0.7, 1.2)
        pairs = [
            (dark, light),
            (light, dark),
            (dark, colour),
            (light, colour),
            (colour, light),
            (gold, dark),
            (gold, light),
            (gold, colour),
        ]
        ink, paper = random.choices(pairs, [42, 12, 9, 10, 12, 8, 4, 3])[0]
        if abs((ink - paper) @ LUMA_WEIGHTS) >= MINIMUM_LUMA_CONTRAST:
            return ink, paper


def blend_colour(image: Array, colour: Array, opacity: Array) -> Array:
    blended: Array = image + (colour - image) * opacity[..., None]
    return blended


def draw_ornaments(random: Random, shape: tuple[int, ...]) -> Array:
    """Returns the opacity of artwork behind the text: patches, arcs or the rules of a table."""
    height, width = shape
    kind = random.choice(["patches", "arcs", "rules"])
    if kind == "patches":
        noise = sample_smooth_noise(random, shape, random.uniform(6, 50))
        return np.clip((noise - 0.5) * 6, 0, 1)
    canvas = np.zeros(shape, np.uint8)
    if kind == "arcs":
        for _ in range(random.randint(1, 7)):
            centre = (random.randrange(width), random.randrange(height))
            cv2.circle(
                canvas, centre, random.randint(5, 70), (255,), random.randint(1, 2), cv2.LINE_AA
            )
    else:
        top_left = (random.randint(-6, 2), random.randint(-3, 3))
        bottom_right = (width - random.randint(-6, 2), height - random.randint(-3, 3))
        cv2.rectangle(canvas, top_left, bottom_right, (255,), random.randint(1, 2))
    return canvas.astype(np.float32) / 255


def print_label(random: Random, mask: Array) -> Array:
    ink, paper = sample_ink_and_paper(random)
    opacity = mask.astype(np.float32) / max(int(mask.max()), 1)
    image = np.tile(paper, (*mask.shape, 1))
    if random.random() < 0.35:
        colour = paper + (ink - paper) * random.uniform(-0.2, 0.45) + sample_normal(random, 3) * 28
        image = blend_colour(image, colour, draw_ornaments(random, mask.shape))
    if random.random() < 0.14:
        outline = cv2.dilate(opacity, np.ones((random.randint(3, 5),) * 2, np.uint8))
        shadow = np.roll(outline, (random.randint(-1, 2), random.randint(-1, 2)), axis=(0, 1))
        colour = paper + (ink - paper) * random.uniform(-0.5, 0.5) + sample_normal(random, 3) * 35
        image = blend_colour(image, colour, shadow)
    if random.random() < 0.3:
        # Short periods imitate worn stamps, long ones the reflections of foil.
        fading = sample_smooth_noise(random, mask.shape, sample_log_uniform(random, 1.5, 40))
        opacity = opacity * np.clip(0.9 + fading * 0.25, 0.35, 1)
    image = blend_colour(image, ink, opacity)
    texture = sample_smooth_noise(random, mask.shape, random.uniform(1.5, 6))
    return blend_colour(image, ink, texture * random.uniform(0, 0.06))


def photograph_label(random: Random, image: Array, sensor_height: float) -> Array:
    """Adds lighting, blur, noise and JPEG artifacts to a line sensor_height pixels high."""
    height, width = image.shape[:2]
    shading = 1 + sample_smooth_noise(random, image.shape, 120) * random.uniform(0, 0.16)
    image = image * shading[..., None]
    if random.random() < 0.12:
        glare = np.clip(sample_smooth_noise(random, image.shape, 40) * 0.35, 0, 0.6)
        image = blend_colour(image, np.full(3, 255, np.float32), glare)
    if random.random() < 0.4:
        image = cv2.GaussianBlur(
            image, (5, 5), random.uniform(0.3, 1.1), sigmaY=random.uniform(0.3, 1.1)
        )
    scale = min(sensor_height / height, 1)
    image = resize_image(image, width * scale, height * scale)
    image = image + sample_normal(random, *image.shape[:2], 1) * random.uniform(0, 5)
    image = np.clip(image, 0, 255).astype(np.uint8)
    if random.random() < 0.6:
        _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, random.randint(40, 95)])
        image = np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR))
    return resize_image(image, width, height)
