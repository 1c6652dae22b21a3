import torch
from torch import Tensor
from torch.nn import functional


def join_neighbors(rows: Tensor, distance: int = 1) -> Tensor:
    """Concatenate each row of (batch, rows, width) with the rows `distance` before and after it."""
    padded = functional.pad(rows, (0, 0, distance, distance))
    return torch.cat([padded[:, : -2 * distance], rows, padded[:, 2 * distance :]], dim=2)
