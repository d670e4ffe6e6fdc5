"""Averages checkpoints with the stock weights and writes recognizer.onnx and characters.txt."""

import argparse
from pathlib import Path

from paths import MODEL_DIRECTORY
from recognizer.checkpoint import load_checkpoint
from recognizer.initialization import InitialModel, build_initial_model
from recognizer.network import Recognizer
from recognizer.onnx_file import verify_onnx, write_onnx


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
