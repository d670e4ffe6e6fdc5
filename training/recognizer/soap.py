"""SOAP (Vyas et al., 2024): Adam in the eigenbasis of each weight's gradient covariance."""

import torch
from torch import Tensor

MOMENTUM_DECAY = 0.9
VARIANCE_DECAY = 0.99
BASIS_UPDATE_INTERVAL = 25
EPSILON = 1e-10


def flatten_to_matrix(tensor: Tensor) -> Tensor:
    """Puts input channels in the columns, and outputs and kernel positions in the rows."""
    return tensor.movedim(1, -1).flatten(0, -2)


class Preconditioner:
    """Tracks the eigenbases of the row and column covariances of a gradient matrix."""

    def __init__(self, row_count: int, column_count: int, *, rotates_rows: bool) -> None:
        self._rotates_rows = rotates_rows
        sizes = [column_count, row_count] if rotates_rows else [column_count]
        self._covariances = [torch.zeros(size, size) for size in sizes]
        self._bases = [torch.eye(size) for size in sizes]

    def accumulate_gradient(self, gradient: Tensor) -> None:
        for covariance, factor in zip(self._covariances, (gradient.T, gradient), strict=False):
            covariance.addmm_(factor, factor.T, beta=VARIANCE_DECAY, alpha=1 - VARIANCE_DECAY)

    def update_bases(self) -> None:
        self._bases = [
            torch.linalg.eigh(covariance.double()).eigenvectors.float()
            for covariance in self._covariances
        ]

    def rotate_to_eigenbasis(self, matrix: Tensor) -> Tensor:
        matrix = matrix @ self._bases[0]
        return self._bases[1].T @ matrix if self._rotates_rows else matrix

    def rotate_from_eigenbasis(self, matrix: Tensor) -> Tensor:
        matrix = matrix @ self._bases[0].T
        return self._bases[1] @ matrix if self._rotates_rows else matrix


class AdamState:
    def __init__(self, shape: torch.Size) -> None:
        self.momentum = torch.zeros(shape)
        self._variance = torch.zeros(shape)
        self._step_count = 0

    def compute_direction(self, gradient: Tensor) -> Tensor:
        self._step_count += 1
        self.momentum.lerp_(gradient, 1 - MOMENTUM_DECAY)
        self._variance.lerp_(gradient.square(), 1 - VARIANCE_DECAY)
        deviation = (self._variance / (1 - VARIANCE_DECAY**self._step_count)).sqrt_().add_(EPSILON)
        return (self.momentum / (1 - MOMENTUM_DECAY**self._step_count)).div_(deviation)


class SoapState:
    def __init__(self, weight: Tensor, *, rotates_rows: bool) -> None:
        shape = flatten_to_matrix(weight).shape
        self._preconditioner = Preconditioner(shape[0], shape[1], rotates_rows=rotates_rows)
        self._adam = AdamState(shape)
        self._step_count = 0

    def compute_direction(self, gradient: Tensor) -> Tensor:
        preconditioner = self._preconditioner
        matrix = flatten_to_matrix(gradient)
        preconditioner.accumulate_gradient(matrix)
        if self._step_count % BASIS_UPDATE_INTERVAL == 0:
            # Eigenvectors stay sorted by eigenvalue, so Adam's variance needs no conversion.
            momentum = preconditioner.rotate_from_eigenbasis(self._adam.momentum)
            preconditioner.update_bases()
            self._adam.momentum = preconditioner.rotate_to_eigenbasis(momentum)
        self._step_count += 1
        direction = self._adam.compute_direction(preconditioner.rotate_to_eigenbasis(matrix))
        direction = preconditioner.rotate_from_eigenbasis(direction)
        return direction.reshape(gradient.movedim(1, -1).shape).movedim(-1, 1)
