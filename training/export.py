"""Averages checkpoints with the stock weights and writes recognizer.onnx and characters.txt."""

import argparse
from pathlib import Path

import onnxruntime
import torch

from paths import MODEL_DIRECTORY
from recognizer.checkpoint import load_checkpoint
from recognizer.initialization import InitialModel, build_initial_model
from recognizer.network import Recognizer
from synthesis.images import LINE_HEIGHT

INPUT_NAME = "x"
OUTPUT_NAME = "softmax_11.tmp_0"


def average_checkpoints(paths: list[Path]) -> tuple[Recognizer, list[str]]:
    network, characters = load_checkpoint(paths[0])
    for count, path in enumerate(paths[1:], start=2):
        other_network, other_characters = load_checkpoint(path)
        if other_characters != characters:
            raise ValueError(f"{path} and {paths[0]} have different character lists")
        other_weights = other_network.state_dict()
        for name, weight in network.state_dict().items():
            weight.lerp_(other_weights[name], 1 / count)
    return network, characters


def blend_with_stock(network: Recognizer, stock: InitialModel, stock_share: float) -> None:
    """Moves each weight stock_share of the way back, except the classifier rows of new classes."""
    stock_weights = stock.network.state_dict()
    for name, weight in network.state_dict().items():
        rows = ~stock.is_new_class if name.startswith("classifier") else ...
        weight[rows] = weight.lerp(stock_weights[name], stock_share)[rows]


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


def verify_onnx(network: Recognizer, path: Path) -> None:
    """Raises unless the file agrees with network at sizes other than the traced one."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(path, options)
    for batch_size, width in ((1, 37), (3, 320)):
        images = torch.rand(batch_size, 3, LINE_HEIGHT, width) * 2 - 1
        (actual,) = session.run(None, {INPUT_NAME: images.numpy()})
        torch.testing.assert_close(torch.tensor(actual), network(images), atol=1e-3, rtol=0)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--stock-share", type=float, required=True, help="from 0 to 1")
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    arguments = parser.parse_args()

    network, characters = average_checkpoints(arguments.checkpoints)
    blend_with_stock(network, build_initial_model(characters), arguments.stock_share)
    output_directory: Path = arguments.output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    write_onnx(network.eval(), output_directory / "recognizer.onnx")
    verify_onnx(network, output_directory / "recognizer.onnx")
    (output_directory / "characters.txt").write_text("\n".join(characters), encoding="utf-8")


if __name__ == "__main__":
    main()
