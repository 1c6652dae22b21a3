"""Train one acoustic model without each fold of speakers, and one on all of them."""

import argparse
import random
import time
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from speech.scoring.features import MEL_BIN_COUNT
from speech.scoring.states import SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME
from training.acoustic_network import AcousticNetwork, RecordingAdapter
from training.augmentation import TEMPO_RANGE, FeatureAugmenter, augment_waveforms
from training.corpus import FOLD_COUNT, read_corpus
from training.export import export_model
from training.frames import FrameLabels, FrameTable

CROP_FRAME_COUNT = 200
SOURCE_FRAME_COUNT = round(CROP_FRAME_COUNT * TEMPO_RANGE[1]) + 4
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.1
WARMUP_SHARE = 0.05
MIN_CORRECT_ACCURACY = 0.8
MAX_INCORRECT_ACCURACY = 0.4
QUALITY_LOSS_WEIGHT = 0.5
REPORT_INTERVAL = 500
MODEL_NAMES = [*(f"acoustic-fold-{fold}" for fold in range(FOLD_COUNT)), "acoustic"]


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


def sample_batch(
    table: FrameTable, augmenter: FeatureAugmenter, batch_size: int
) -> tuple[Tensor, FrameLabels]:
    indices = table.sample_crops(batch_size, SOURCE_FRAME_COUNT)
    signals, is_noise_only = augment_waveforms(table.get_signals(indices))
    features, positions = augmenter.compute_features(signals, CROP_FRAME_COUNT)
    labels = table.get_labels(indices.gather(1, positions), is_noise_only)
    return features.contiguous(memory_format=torch.channels_last), labels


def train_networks(
    table: FrameTable, device: torch.device, seconds: float, batch_size: int
) -> list[AcousticNetwork]:
    """All networks share each batch; network i ignores the labels of fold i."""
    networks = [AcousticNetwork() for _ in MODEL_NAMES]
    modules = torch.nn.ModuleList(networks).to(device, memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(modules.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    augmenter = FeatureAugmenter(device)
    loss_sums = torch.zeros(2, device=device)
    start_time, step = time.monotonic(), 0
    while (progress := (time.monotonic() - start_time) / seconds) < 1:
        optimizer.param_groups[0]["lr"] = LEARNING_RATE * min(progress / WARMUP_SHARE, 1 - progress)
        features, labels = sample_batch(table, augmenter, batch_size)
        for fold, network in enumerate(networks):
            with torch.autocast(device.type, torch.bfloat16, enabled=device.type == "cuda"):
                log_posteriors, quality = network(features)
            losses = compute_frame_losses(log_posteriors, quality, labels)
            is_held_out = labels.folds == fold
            loss = (losses * ~is_held_out).sum() / (~is_held_out).sum().clamp(min=1)
            loss.backward()
            if fold < FOLD_COUNT:
                held_out_loss = (losses * is_held_out).sum() / is_held_out.sum().clamp(min=1)
                loss_sums += torch.stack([loss, held_out_loss]).detach() / FOLD_COUNT
        optimizer.step()
        optimizer.zero_grad()
        step += 1
        if step % REPORT_INTERVAL == 0:
            mean_losses = (loss_sums / REPORT_INTERVAL).cpu().numpy().round(3)
            print(f"Step {step} ({progress:.0%}): training and held-out loss {mean_losses}")
            loss_sums.zero_()
    return networks


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--seconds", type=float, default=420)
    parser.add_argument("--batch-size", type=int, default=256)
    arguments = parser.parse_args()
    random.seed(0)
    torch.manual_seed(0)
    torch.backends.cudnn.benchmark = True
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")

    utterances = [item for item in read_corpus(arguments.corpus_directory) if item.segments]
    table = FrameTable(arguments.corpus_directory, utterances, device)
    networks = train_networks(table, device, arguments.seconds, arguments.batch_size)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    inputs = {"log_mel": torch.randn(CROP_FRAME_COUNT, MEL_BIN_COUNT)}
    for name, network in zip(MODEL_NAMES, networks, strict=True):
        path = arguments.output_directory / f"{name}.onnx"
        export_model(RecordingAdapter(network), inputs, {"log_mel": [0]}, path)


if __name__ == "__main__":
    main()
