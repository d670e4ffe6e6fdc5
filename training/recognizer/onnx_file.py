"""Writes a recognizer as an ONNX file tuned for ONNX Runtime on a CPU."""

from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import helper, numpy_helper

from recognizer.network import BLOCK_SHAPES, Recognizer
from synthesis.images import LINE_HEIGHT

# The names of the stock graph.
INPUT_NAME = "x"
OUTPUT_NAME = "softmax_11.tmp_0"


def convert_shifts_to_convolutions(graph: onnx.GraphProto) -> None:
    """Unlike an Add, a depthwise 1×1 Conv keeps ONNX Runtime in its blocked memory layout."""
    shifts = {
        tensor.name: numpy_helper.to_array(tensor)
        for tensor in graph.initializer
        if tensor.name.endswith(".input_shift")
    }
    for node in graph.node:
        if node.op_type != "Add" or node.input[1] not in shifts:
            continue
        source, shift_name = node.input
        channels = BLOCK_SHAPES[int(shift_name.split(".")[1])].input_channels
        constants = {
            f"{shift_name}.weight": np.ones((channels, 1, 1, 1), np.float32),
            f"{shift_name}.bias": np.full(channels, shifts[shift_name], np.float32),
        }
        graph.initializer.remove(
            next(tensor for tensor in graph.initializer if tensor.name == shift_name)
        )
        graph.initializer.extend(
            numpy_helper.from_array(value, name) for name, value in constants.items()
        )
        node.CopyFrom(helper.make_node("Conv", [source, *constants], node.output, group=channels))


def write_onnx(network: Recognizer, path: Path) -> None:
    torch.onnx.export(
        network,
        (torch.zeros(2, 3, LINE_HEIGHT, 160),),
        path,
        input_names=[INPUT_NAME],
        output_names=[OUTPUT_NAME],
        dynamic_axes={INPUT_NAME: {0: "batch", 3: "width"}, OUTPUT_NAME: {0: "batch", 1: "frame"}},
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load(path)
    convert_shifts_to_convolutions(model.graph)
    onnx.save(model, path)


def verify_onnx(network: Recognizer, path: Path) -> None:
    """Raises unless the file agrees with network at sizes other than the traced one."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(path, options)
    for batch_size, width in ((1, 37), (3, 320)):
        images = torch.rand(batch_size, 3, LINE_HEIGHT, width) * 2 - 1
        (actual,) = session.run(None, {INPUT_NAME: images.numpy()})
        torch.testing.assert_close(torch.tensor(actual), network(images), atol=1e-3, rtol=0)
