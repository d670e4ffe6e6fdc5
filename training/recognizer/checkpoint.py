"""Saves and loads a recognizer together with its character list."""

from pathlib import Path

import torch

from recognizer.network import Recognizer


def save_checkpoint(path: Path, network: Recognizer, characters: list[str]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    torch.save({"weights": network.state_dict(), "characters": characters}, path)


def load_checkpoint(path: Path) -> tuple[Recognizer, list[str]]:
    checkpoint = torch.load(path, weights_only=True)
    characters: list[str] = checkpoint["characters"]
    network = Recognizer(class_count=len(characters) + 1)
    network.load_state_dict(checkpoint["weights"])
    return network, characters
