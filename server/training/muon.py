"""The Muon optimizer (Jordan et al., 2024) in single precision.

torch.optim.Muon computes in bfloat16, which most CPUs emulate slowly, and refuses convolutions.
"""

from collections.abc import Iterable

import torch
from torch import Tensor

MOMENTUM = 0.95
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
# The root mean square of a typical AdamW update, so that both take the same learning rate.
UPDATE_RMS = 0.2


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move every singular value to about 1. It is fastest with fewer rows than columns."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    result: Tensor = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = result @ result.T
        polynomial = torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic)
        result = torch.addmm(result, polynomial, result, beta=linear)
    return result


class Muon:
    def __init__(self, weights: Iterable[Tensor], weight_decay: float) -> None:
        self._velocities = {weight: torch.zeros_like(weight) for weight in weights}
        self._weight_decay = weight_decay

    @torch.no_grad()
    def update_weights(self, learning_rate: float) -> None:
        for weight, velocity in self._velocities.items():
            assert weight.grad is not None
            velocity.lerp_(weight.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
            scale = UPDATE_RMS * max(update.shape) ** 0.5
            weight.mul_(1 - learning_rate * self._weight_decay)
            weight.sub_(update.reshape(weight.shape), alpha=learning_rate * scale)
