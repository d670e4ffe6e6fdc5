"""Assigns an update rule and a step size to each trainable parameter."""

import torch
from torch import Tensor

from recognizer.network import Recognizer
from recognizer.soap import AdamState, SoapState

BACKBONE_RATE_FACTOR = 0.5
CLASSIFIER_RATE_FACTOR = 2.5
VECTOR_MAGNITUDE = 0.1


def compute_step_size(name: str, parameter: Tensor) -> float:
    # Folding batch normalization leaves weights whose magnitudes differ by a factor of 1,000.
    magnitude = float(parameter.detach().std()) if parameter.dim() > 1 else VECTOR_MAGNITUDE
    if name.startswith("blocks"):
        return magnitude * BACKBONE_RATE_FACTOR
    return magnitude * CLASSIFIER_RATE_FACTOR if name.startswith("classifier") else magnitude


def create_state(name: str, parameter: Tensor) -> AdamState | SoapState:
    if parameter.dim() == 1 or "depthwise" in name:
        return AdamState(parameter.shape)
    return SoapState(parameter, rotates_rows=not name.startswith("classifier"))


class Optimizer:
    def __init__(self, network: Recognizer) -> None:
        self._entries = [
            (parameter, create_state(name, parameter), compute_step_size(name, parameter))
            for name, parameter in network.named_parameters()
            if parameter.requires_grad
        ]

    def apply_gradients(self, learning_rate: float) -> None:
        """Takes one step and clears the gradients. learning_rate is relative to weight size."""
        with torch.no_grad():
            for parameter, state, step_size in self._entries:
                if parameter.grad is not None:
                    direction = state.compute_direction(parameter.grad)
                    parameter.sub_(direction, alpha=learning_rate * step_size)
                    parameter.grad = None
