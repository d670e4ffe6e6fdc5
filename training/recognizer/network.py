"""The PP-OCRv4 recognizer, with batch normalization and scalar gains folded into convolutions."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

STEM_CHANNELS = 16
BACKBONE_CHANNELS = 480
BOTTLENECK_CHANNELS = 60
EMBEDDING_SIZE = 120
HEAD_COUNT = 8


class BlockShape(NamedTuple):
    input_channels: int
    output_channels: int
    kernel_size: int
    stride: tuple[int, int] = (1, 1)
    has_excitation: bool = False


BLOCK_SHAPES = (
    BlockShape(16, 32, 3),
    BlockShape(32, 64, 3),
    BlockShape(64, 64, 3),
    BlockShape(64, 128, 3, stride=(2, 1)),
    BlockShape(128, 128, 3),
    BlockShape(128, 240, 3, stride=(1, 2)),
    BlockShape(240, 240, 5),
    BlockShape(240, 240, 5),
    BlockShape(240, 240, 5),
    BlockShape(240, 240, 5),
    BlockShape(240, 480, 5, stride=(2, 1), has_excitation=True),
    BlockShape(480, 480, 5, has_excitation=True),
    BlockShape(480, 480, 5, stride=(2, 1)),
    BlockShape(480, 480, 5),
)


class SqueezeExcitation(nn.Module):
    input_shift: Tensor

    def __init__(self, channels: int) -> None:
        super().__init__()
        self.register_buffer("input_shift", torch.zeros(()))
        self.reduce = nn.Conv2d(channels, channels // 4, 1)
        self.expand = nn.Conv2d(channels // 4, channels, 1)

    def forward(self, features: Tensor) -> Tensor:
        features = features + self.input_shift
        pooled = functional.adaptive_avg_pool2d(features, 1)
        return features * functional.hardsigmoid(self.expand(functional.relu(self.reduce(pooled))))


class SeparableBlock(nn.Module):
    # Zero padding follows this shift, so it cannot be folded into the depthwise bias.
    input_shift: Tensor

    def __init__(self, shape: BlockShape) -> None:
        super().__init__()
        channels = shape.input_channels
        self.register_buffer("input_shift", torch.zeros(()))
        self.depthwise = nn.Conv2d(
            channels,
            channels,
            shape.kernel_size,
            shape.stride,
            padding=shape.kernel_size // 2,
            groups=channels,
        )
        self.excitation = SqueezeExcitation(channels) if shape.has_excitation else nn.Identity()
        self.pointwise = nn.Conv2d(channels, shape.output_channels, 1)

    def forward(self, features: Tensor) -> Tensor:
        features = functional.hardswish(self.depthwise(features + self.input_shift))
        return functional.hardswish(self.pointwise(self.excitation(features)))


class TransformerLayer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.attention_norm = nn.LayerNorm(EMBEDDING_SIZE)
        self.query_key_value = nn.Linear(EMBEDDING_SIZE, 3 * EMBEDDING_SIZE)
        self.projection = nn.Linear(EMBEDDING_SIZE, EMBEDDING_SIZE)
        self.feedforward_norm = nn.LayerNorm(EMBEDDING_SIZE)
        self.expand = nn.Linear(EMBEDDING_SIZE, 2 * EMBEDDING_SIZE)
        self.reduce = nn.Linear(2 * EMBEDDING_SIZE, EMBEDDING_SIZE)

    def forward(self, frames: Tensor) -> Tensor:
        head_size = EMBEDDING_SIZE // HEAD_COUNT
        heads = self.query_key_value(self.attention_norm(frames))
        heads = heads.reshape(frames.shape[0], -1, 3, HEAD_COUNT, head_size)
        query, key, value = heads.permute(2, 0, 3, 1, 4).unbind(0)
        attention = (query * head_size**-0.5 @ key.transpose(2, 3)).softmax(dim=3)
        frames = frames + self.projection((attention @ value).transpose(1, 2).flatten(2))
        update: Tensor = self.reduce(functional.silu(self.expand(self.feedforward_norm(frames))))
        return frames + update


class SequenceEncoder(nn.Module):
    """Maps backbone features to one embedding for every 8 pixels of image width."""

    def __init__(self) -> None:
        super().__init__()
        self.input_reduce = nn.Conv1d(BACKBONE_CHANNELS, BOTTLENECK_CHANNELS, 3, padding=1)
        self.input_expand = nn.Conv1d(BOTTLENECK_CHANNELS, EMBEDDING_SIZE, 1)
        self.layers = nn.Sequential(TransformerLayer(), TransformerLayer())
        self.norm = nn.LayerNorm(EMBEDDING_SIZE, eps=1e-6)
        self.context_expand = nn.Conv1d(EMBEDDING_SIZE, BACKBONE_CHANNELS, 1)
        self.output_reduce = nn.Conv1d(2 * BACKBONE_CHANNELS, BOTTLENECK_CHANNELS, 3, padding=1)
        self.output_expand = nn.Conv1d(BOTTLENECK_CHANNELS, EMBEDDING_SIZE, 1)

    def forward(self, columns: Tensor) -> Tensor:
        context = functional.silu(self.input_expand(functional.silu(self.input_reduce(columns))))
        context = self.norm(self.layers(context.transpose(1, 2))).transpose(1, 2)
        merged = torch.cat([columns, functional.silu(self.context_expand(context))], dim=1)
        reduced = functional.silu(self.output_reduce(merged))
        return functional.silu(self.output_expand(reduced)).transpose(1, 2)


class Recognizer(nn.Module):
    backbone_gain: Tensor
    backbone_shift: Tensor

    def __init__(self, class_count: int) -> None:
        super().__init__()
        self.stem = nn.Conv2d(3, STEM_CHANNELS, 3, stride=2, padding=1)
        self.blocks = nn.ModuleList(SeparableBlock(shape) for shape in BLOCK_SHAPES)
        self.register_buffer("backbone_gain", torch.ones(()))
        self.register_buffer("backbone_shift", torch.zeros(()))
        self.encoder = SequenceEncoder()
        self.classifier = nn.Linear(EMBEDDING_SIZE, class_count)

    def extract_features(self, images: Tensor, block_count: int) -> Tensor:
        """Runs the stem and the first block_count blocks."""
        features: Tensor = self.stem(images)
        for block in list(self.blocks)[:block_count]:
            features = block(features)
        return features

    def embed_frames(self, features: Tensor, first_block_index: int) -> Tensor:
        """Runs the blocks from first_block_index on, then the sequence encoder."""
        for block in list(self.blocks)[first_block_index:]:
            features = block(features)
        columns = functional.avg_pool2d(features, (3, 2)).flatten(2)
        embeddings: Tensor = self.encoder(columns * self.backbone_gain + self.backbone_shift)
        return embeddings

    def forward(self, images: Tensor) -> Tensor:
        """Maps [batch, 3, 48, width] images to [batch, width / 8, class] probabilities."""
        embeddings = self.embed_frames(self.stem(images), first_block_index=0)
        return functional.softmax(self.classifier(embeddings), dim=2)
