"""Rewrites the stock detector into an equivalent graph that ONNX Runtime runs faster.

Its backbone follows each convolution with scalar gains and a hard-swish spelled as four nodes,
which forces a memory layout conversion at every layer.
"""

from pathlib import Path

import cv2
import numpy as np
import onnx
import onnxruntime
from onnx import helper, numpy_helper

from paths import MODEL_DIRECTORY, STOCK_DETECTOR_PATH
from synthesis.images import Array

GAIN = ["Mul", "Add"]
HARD_SWISH = ["Add", "Clip", "Mul", "Div"]


def fold_detector(model: onnx.ModelProto) -> None:
    graph = model.graph
    constants = {
        node.output[0]: numpy_helper.to_array(node.attribute[0].t)
        for node in graph.node
        if node.op_type == "Constant"
    }
    pending = [node for node in graph.node if node.op_type != "Constant"]
    folded: list[onnx.NodeProto] = []

    def take_nodes(op_types: list[str]) -> list[onnx.NodeProto]:
        if [node.op_type for node in pending[: len(op_types)]] != op_types:
            return []
        return [pending.pop(0) for _ in op_types]

    def get_scalar(node: onnx.NodeProto) -> float:
        return next(float(constants[name].item()) for name in node.input if name in constants)

    while pending:
        if nodes := take_nodes(["Conv", *GAIN]):
            convolution, scale, offset = nodes
            _, weight, bias = convolution.input
            constants[weight] = constants[weight] * get_scalar(scale)
            constants[bias] = constants[bias] * get_scalar(scale) + get_scalar(offset)
            convolution.output[0] = offset.output[0]
            folded.append(convolution)
        elif nodes := take_nodes(HARD_SWISH + GAIN):
            *_, scale, offset = nodes
            source, target = folded[-1].output[0], offset.output[0]
            channel_count = len(constants[folded[-1].input[2]])
            weight, bias, gate, gated = (f"{target}.{part}" for part in ("w", "b", "gate", "gated"))
            constants[weight] = np.full((channel_count, 1, 1, 1), get_scalar(scale), np.float32)
            constants[bias] = np.full(channel_count, get_scalar(offset), np.float32)
            folded += [
                helper.make_node("HardSigmoid", [source], [gate], alpha=1 / 6, beta=0.5),
                helper.make_node("Mul", [source, gate], [gated]),
                helper.make_node("Conv", [gated, weight, bias], [target], group=channel_count),
            ]
        else:
            folded.append(pending.pop(0))

    used_names = {name for node in folded for name in node.input}
    graph.ClearField("node")
    graph.node.extend(folded)
    graph.initializer.extend(
        numpy_helper.from_array(value, name)
        for name, value in constants.items()
        if name in used_names
    )


def detect_sample_text(model_path: Path) -> Array:
    image = np.full((160, 320, 3), 255, np.uint8)
    cv2.putText(image, "Junmai 60%", (20, 90), cv2.FONT_HERSHEY_SIMPLEX, 1.3, (0, 0, 0), 3)
    images = image.transpose(2, 0, 1)[None].astype(np.float32) / 127.5 - 1
    (probabilities,) = onnxruntime.InferenceSession(model_path).run(None, {"x": images})
    return np.asarray(probabilities)


def main() -> None:
    model = onnx.load(STOCK_DETECTOR_PATH)
    fold_detector(model)
    output_path = MODEL_DIRECTORY / "detector.onnx"
    onnx.save(model, output_path)
    np.testing.assert_allclose(
        detect_sample_text(output_path), detect_sample_text(STOCK_DETECTOR_PATH), atol=1e-3
    )


if __name__ == "__main__":
    main()
