"""Builds a Japanese recognizer from the stock Chinese weights."""

from dataclasses import dataclass

import torch
from torch import Tensor

from paths import STOCK_CHARACTERS_PATH
from recognizer.network import Recognizer
from recognizer.stock_weights import load_stock_weights
from synthesis.characters import map_to_simplified_chinese

BLANK_CLASS = 0


@dataclass(frozen=True)
class InitialModel:
    network: Recognizer
    # Per class: the stock model has neither the character nor its simplified form.
    is_new_class: Tensor
    # The blank and the first class that took each stock row: what the stock model can tell apart.
    distinct_classes: Tensor


def find_stock_rows(characters: list[str]) -> list[int | None]:
    """Returns the stock classifier row for each class, blank included."""
    stock_characters = STOCK_CHARACTERS_PATH.read_text(encoding="utf-8").splitlines()
    rows = {character: row for row, character in enumerate([*stock_characters, " "], start=1)}
    simplified_forms = map_to_simplified_chinese(characters)
    return [
        BLANK_CLASS,
        *(rows.get(character) or rows.get(simplified_forms[character]) for character in characters),
    ]


def build_initial_model(characters: list[str]) -> InitialModel:
    rows = find_stock_rows(characters)
    state = load_stock_weights()
    for name in ("classifier.weight", "classifier.bias"):
        stock, mean = state[name], state[name].mean(dim=0)
        state[name] = torch.stack([mean if row is None else stock[row] for row in rows])
    network = Recognizer(len(rows))
    network.load_state_dict(state)
    return InitialModel(
        network,
        is_new_class=torch.tensor([row is None for row in rows]),
        distinct_classes=torch.tensor(sorted({rows.index(row) for row in rows if row is not None})),
    )
