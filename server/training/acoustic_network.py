"""The acoustic model: log-mel frames to state posteriors and a pronunciation quality estimate."""

import torch
from torch import Tensor, nn

from speech.scoring.features import MEL_BIN_COUNT
from speech.scoring.states import STATE_COUNT
from training.layers import join_neighbors

WIDTH = 224
DILATIONS = (1, 1, 2, 2, 3)
FRAME_STRIDE = 2
QUALITY_COUNT = 2
PEAK_FRAME_COUNT = 10
ACTIVE_RANGE_NATS = 4.0
FLOOR_NATS = 9.0
FEATURE_SCALE = 3.0


def normalize_features(log_mel: Tensor, frame_mask: Tensor) -> Tensor:
    """Return two channels: relative to the speech level, and relative to each bin's mean.

    The second removes the microphone's response; the first keeps the vowels of a single word,
    which the second subtracts. Statistics come from the loud frames within `frame_mask`.
    """
    energy = torch.where(frame_mask, log_mel.logsumexp(dim=2), -1e4)
    peak = energy.topk(PEAK_FRAME_COUNT, dim=1).values.mean(dim=1, keepdim=True)
    is_active = (energy > peak - ACTIVE_RANGE_NATS).float()[:, :, None]
    weights = is_active / is_active.sum(dim=1, keepdim=True)
    level = (log_mel * weights).sum(dim=1, keepdim=True).mean(dim=2, keepdim=True)
    relative = (log_mel - level).clamp(min=-FLOOR_NATS)
    centered = relative - (relative * weights).sum(dim=1, keepdim=True)
    return torch.stack([relative, centered], dim=1) / FEATURE_SCALE


def create_convolution(convolution: nn.Conv2d) -> nn.Sequential:
    return nn.Sequential(convolution, nn.BatchNorm2d(convolution.out_channels), nn.ReLU())


def create_dense_layer(input_size: int) -> nn.Sequential:
    linear = nn.Linear(input_size, WIDTH, bias=False)
    return nn.Sequential(linear, nn.BatchNorm1d(WIDTH), nn.ReLU())


class AcousticNetwork(nn.Module):
    """Runs at half the frame rate and predicts two frames a step.

    Its context is short, or it would learn the corpus's sentences and hear the expected phoneme.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.Sequential(
            create_convolution(nn.Conv2d(2, 32, 5, (FRAME_STRIDE, 2), padding=2, bias=False)),
            create_convolution(nn.Conv2d(32, 32, 3, padding=1, bias=False)),
            create_convolution(nn.Conv2d(32, 48, 3, (1, 2), padding=1, bias=False)),
        )
        self.projection = create_dense_layer(48 * MEL_BIN_COUNT // 4)
        self.blocks = nn.ModuleList(create_dense_layer(3 * WIDTH) for _ in DILATIONS)
        self.output = nn.Linear(WIDTH, FRAME_STRIDE * (STATE_COUNT + QUALITY_COUNT))

    def forward(self, features: Tensor) -> tuple[Tensor, Tensor]:
        """Return state log posteriors and quality logits for (batch, 2, frames, bins) features."""
        batch_size = features.shape[0]
        hidden = self.projection(
            self.encoder(features).permute(0, 2, 3, 1).flatten(2).flatten(0, 1)
        )
        # Dilated convolutions as matrix products, which train twice as fast as Conv1d on a CPU.
        for block, dilation in zip(self.blocks, DILATIONS, strict=True):
            context = join_neighbors(hidden.reshape(batch_size, -1, WIDTH), dilation)
            hidden = hidden + block(context.flatten(0, 1))
        outputs = self.output(hidden).float().reshape(batch_size, -1, STATE_COUNT + QUALITY_COUNT)
        return outputs[:, :, :STATE_COUNT].log_softmax(dim=2), outputs[:, :, STATE_COUNT:]


class AcousticEnsemble(nn.Module):
    """The exported interface: mean outputs for one recording with an even number of frames."""

    def __init__(self, networks: list[AcousticNetwork]) -> None:
        super().__init__()
        self.networks = nn.ModuleList(networks)

    def forward(self, log_mel: Tensor) -> tuple[Tensor, Tensor]:
        frame_mask = torch.ones_like(log_mel[None, :, 0], dtype=torch.bool)
        features = normalize_features(log_mel[None], frame_mask)
        outputs = zip(*(network(features) for network in self.networks), strict=True)
        log_posteriors, quality = (torch.cat(values).mean(dim=0) for values in outputs)
        return log_posteriors.log_softmax(dim=1), quality
