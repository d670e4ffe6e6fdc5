"""Converts the stock ONNX graph to a state dict for Recognizer."""

import onnx
import torch
from onnx import numpy_helper
from torch import Tensor

from paths import STOCK_RECOGNIZER_PATH
from recognizer.network import BLOCK_SHAPES

BATCH_NORM_EPSILON = 1e-5

# PaddlePaddle numbers its layers by type; these are the numbers in the stock graph.
FIRST_BLOCK_CONVOLUTION = 157
EXCITATION_CONVOLUTION_BY_BLOCK = {10: 106, 11: 117}
FIRST_ENCODER_CONVOLUTION = 142
FIRST_ENCODER_BATCH_NORM = 148
FIRST_LAYER_NORM = 43
FIRST_LINEAR = 77

ENCODER_CONVOLUTIONS = (
    "input_reduce",
    "input_expand",
    "context_expand",
    "output_reduce",
    "output_expand",
)

StateDict = dict[str, Tensor]


class StockGraph:
    def __init__(self) -> None:
        self.nodes = list(onnx.load(STOCK_RECOGNIZER_PATH).graph.node)
        self.constants: StateDict = {
            node.output[0]: torch.tensor(numpy_helper.to_array(node.attribute[0].t))
            for node in self.nodes
            if node.op_type == "Constant"
        }

    def get_layer(self, name: str) -> tuple[Tensor, Tensor]:
        return self.constants[f"{name}.w_0"], self.constants[f"{name}.b_0"]

    def list_affine_pairs(self) -> list[tuple[Tensor, Tensor]]:
        """Returns the scalar (gain, shift) before and after each activation, in graph order."""
        scalars = [
            self.constants[name].reshape(())
            for node in self.nodes
            for name in node.input
            if ".w_" in name and self.constants[name].numel() == 1
        ]
        return list(zip(scalars[::2], scalars[1::2], strict=True))

    def fold_batch_norm(self, convolution_number: int, norm_number: int) -> tuple[Tensor, Tensor]:
        norm_name = f"batch_norm2d_{norm_number}"
        gain, shift = self.get_layer(norm_name)
        mean, variance = self.constants[f"{norm_name}.w_1"], self.constants[f"{norm_name}.w_2"]
        scale = gain / (variance + BATCH_NORM_EPSILON).sqrt()
        weight = self.constants[f"conv2d_{convolution_number}.w_0"]
        return weight * scale.view(-1, 1, 1, 1), shift - mean * scale


def name_layer(name: str, weight: Tensor, bias: Tensor) -> StateDict:
    return {f"{name}.weight": weight, f"{name}.bias": bias}


def convert_backbone(graph: StockGraph) -> StateDict:
    state = name_layer("stem", *graph.fold_batch_norm(convolution_number=10, norm_number=2))
    affine_pairs = iter(graph.list_affine_pairs())
    input_gain, input_shift = torch.ones(()), torch.zeros(())
    for index, shape in enumerate(BLOCK_SHAPES):
        block = f"blocks.{index}"
        depthwise_number = FIRST_BLOCK_CONVOLUTION + 2 * index

        weight, bias = graph.get_layer(f"conv2d_{depthwise_number}")
        gain, shift = next(affine_pairs)
        state[f"{block}.input_shift"] = input_shift / input_gain
        state |= name_layer(f"{block}.depthwise", weight * input_gain * gain, bias * gain + shift)
        input_gain, input_shift = next(affine_pairs)

        weight, bias = graph.get_layer(f"conv2d_{depthwise_number + 1}")
        if shape.has_excitation:
            number = EXCITATION_CONVOLUTION_BY_BLOCK[index]
            excitation = f"{block}.excitation"
            reduce_weight, reduce_bias = graph.get_layer(f"conv2d_{number}")
            state[f"{excitation}.input_shift"] = input_shift / input_gain
            state |= name_layer(f"{excitation}.reduce", reduce_weight * input_gain, reduce_bias)
            state |= name_layer(f"{excitation}.expand", *graph.get_layer(f"conv2d_{number + 1}"))
        else:
            bias = bias + input_shift * weight.sum(dim=(1, 2, 3))
        gain, shift = next(affine_pairs)
        state |= name_layer(f"{block}.pointwise", weight * input_gain * gain, bias * gain + shift)
        input_gain, input_shift = next(affine_pairs)
    return state | {"backbone_gain": input_gain, "backbone_shift": input_shift}


def convert_head(graph: StockGraph) -> StateDict:
    state: StateDict = {}
    for offset, name in enumerate(ENCODER_CONVOLUTIONS):
        weight, bias = graph.fold_batch_norm(
            FIRST_ENCODER_CONVOLUTION + offset, FIRST_ENCODER_BATCH_NORM + offset
        )
        state |= name_layer(f"encoder.{name}", weight.squeeze(2), bias)

    layers = ("encoder.layers.0", "encoder.layers.1")
    norms = [f"{layer}.{name}_norm" for layer in layers for name in ("attention", "feedforward")]
    for number, name in enumerate([*norms, "encoder.norm"], start=FIRST_LAYER_NORM):
        state |= name_layer(name, *graph.get_layer(f"layer_norm_{number}"))

    linear_names = ("query_key_value", "projection", "expand", "reduce")
    linears = [f"{layer}.{name}" for layer in layers for name in linear_names]
    for number, name in enumerate([*linears, "classifier"], start=FIRST_LINEAR):
        weight, bias = graph.get_layer(f"linear_{number}")
        state |= name_layer(name, weight.T, bias)
    return state


def load_stock_weights() -> StateDict:
    graph = StockGraph()
    return convert_backbone(graph) | convert_head(graph)
