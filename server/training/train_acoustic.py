"""Train an acoustic network on each half of the learners, and export them and their mean."""

import argparse
import random
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional
from tqdm import trange

from speech.scoring.features import MEL_BIN_COUNT
from speech.scoring.states import SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME
from training.acoustic_network import AcousticEnsemble, AcousticNetwork
from training.augmentation import TEMPO_RANGE, FeatureAugmenter, augment_waveforms
from training.corpus import ACOUSTIC_FOLD_COUNT, read_corpus
from training.export import export_model
from training.frames import FrameLabels, FrameTable

STEP_COUNT = 8000
BATCH_SIZE = 14
CROP_FRAME_COUNT = 200
SOURCE_FRAME_COUNT = round(CROP_FRAME_COUNT * TEMPO_RANGE[1]) + 4
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.05
WARMUP_SHARE = 0.05
MIN_CORRECT_ACCURACY = 0.8
MAX_INCORRECT_ACCURACY = 0.4
QUALITY_LOSS_WEIGHT = 0.5


def compute_frame_losses(log_posteriors: Tensor, quality: Tensor, labels: FrameLabels) -> Tensor:
    """Raise the posterior of well-pronounced phonemes, and lower that of mispronounced ones."""
    word_accuracy, phoneme_accuracy = labels.accuracies.unbind(dim=2)
    is_correct = (phoneme_accuracy >= MIN_CORRECT_ACCURACY) & (word_accuracy >= 0.5)
    state_loss = -log_posteriors.gather(2, labels.states[:, :, None])[:, :, 0]

    first_states = labels.states // STATES_PER_PHONEME * STATES_PER_PHONEME
    phoneme_states = first_states[:, :, None] + torch.arange(3, device=quality.device)
    posteriors = log_posteriors.gather(2, phoneme_states.clamp(max=STATE_COUNT - 1)).exp()
    error_loss = -torch.log((1 - posteriors.sum(dim=2)).clamp(min=1e-3))

    quality_loss = functional.binary_cross_entropy_with_logits(
        quality, labels.accuracies, reduction="none"
    ).mean(dim=2)
    return (
        state_loss * is_correct
        + error_loss * (phoneme_accuracy <= MAX_INCORRECT_ACCURACY)
        + QUALITY_LOSS_WEIGHT * quality_loss * (labels.states != SILENCE_STATE)
    )


def sample_batch(table: FrameTable, augmenter: FeatureAugmenter) -> tuple[Tensor, FrameLabels]:
    indices = table.sample_crops(BATCH_SIZE, SOURCE_FRAME_COUNT)
    signals, is_noise_only = augment_waveforms(table.get_signals(indices))
    features, positions = augmenter.compute_features(signals, CROP_FRAME_COUNT)
    labels = table.get_labels(indices.gather(1, positions), is_noise_only)
    return features.contiguous(memory_format=torch.channels_last), labels


def train_network(table: FrameTable, device: torch.device, step_count: int) -> AcousticNetwork:
    network: AcousticNetwork = AcousticNetwork().to(device, memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    augmenter = FeatureAugmenter(device)
    progress_bar = trange(step_count)
    for step in progress_bar:
        progress = step / step_count
        optimizer.param_groups[0]["lr"] = LEARNING_RATE * min(progress / WARMUP_SHARE, 1 - progress)
        features, labels = sample_batch(table, augmenter)
        log_posteriors, quality = network(features)
        loss = compute_frame_losses(log_posteriors, quality, labels).mean()
        loss.backward()
        optimizer.step()
        optimizer.zero_grad()
        progress_bar.set_postfix(loss=loss.item(), refresh=False)
    return network


def export_networks(networks: list[AcousticNetwork], path: Path) -> None:
    inputs = {"log_mel": torch.randn(CROP_FRAME_COUNT, MEL_BIN_COUNT)}
    export_model(AcousticEnsemble(networks), inputs, {"log_mel": [0]}, path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--step-count", type=int, default=STEP_COUNT)
    arguments = parser.parse_args()
    random.seed(0)
    torch.manual_seed(0)
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    arguments.output_directory.mkdir(parents=True, exist_ok=True)

    utterances = [item for item in read_corpus(arguments.corpus_directory) if item.segments]
    networks = []
    for fold in range(ACOUSTIC_FOLD_COUNT):
        included = [item for item in utterances if item.acoustic_fold != fold]
        table = FrameTable(arguments.corpus_directory, included, device)
        networks.append(train_network(table, device, arguments.step_count))
        export_networks(networks[-1:], arguments.output_directory / f"acoustic-fold-{fold}.onnx")
    export_networks(networks, arguments.output_directory / "acoustic.onnx")


if __name__ == "__main__":
    main()
