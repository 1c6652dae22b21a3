"""Train two acoustic networks on each half of the learners, and export their ensembles.

A half's pair gives the scoring model examples from the other half. The server runs all four
networks, after the longer-trained ones are refitted on every speaker.
"""

import argparse
import copy
import random
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional
from tqdm import trange

from speech.scoring.features import MEL_BIN_COUNT
from speech.scoring.states import SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME
from training.acoustic_network import AcousticEnsemble, AcousticNetwork
from training.augmentation import TEMPO_RANGE, FeatureAugmenter, augment_waveforms
from training.corpus import ACOUSTIC_FOLD_COUNT, Utterance, read_corpus
from training.export import export_model
from training.frames import FrameLabels, FrameTable
from training.muon import Muon

CROP_FRAME_COUNT = 200
SOURCE_FRAME_COUNT = round(CROP_FRAME_COUNT * TEMPO_RANGE[1]) + 4
MUON_WEIGHT_DECAY = 0.1
ADAM_WEIGHT_DECAY = 0.05
WARMUP_SHARE = 0.01
MIN_CORRECT_ACCURACY = 0.6
MAX_INCORRECT_ACCURACY = 0.4
QUALITY_LOSS_WEIGHT = 0.5


@dataclass(frozen=True)
class Recipe:
    step_count: int
    batch_size: int
    learning_rate: float
    uses_muon: bool


# Networks from different recipes make different errors, so their mean beats either.
SHORT_RECIPE = Recipe(7000, batch_size=14, learning_rate=3e-3, uses_muon=False)
LONG_RECIPE = Recipe(8000, batch_size=28, learning_rate=5e-3, uses_muon=True)
REFIT_RECIPE = Recipe(1500, batch_size=28, learning_rate=1.5e-3, uses_muon=True)


def compute_frame_losses(log_posteriors: Tensor, quality: Tensor, labels: FrameLabels) -> Tensor:
    """Raise the posterior of well-pronounced phonemes, and lower that of mispronounced ones."""
    word_accuracy, phoneme_accuracy = labels.accuracies.unbind(dim=2)
    # Experts accept some accented phonemes, such as S for TH, at just under the full score.
    margin = (phoneme_accuracy - MIN_CORRECT_ACCURACY).clamp(min=0) / (1 - MIN_CORRECT_ACCURACY)
    state_weights = margin.square() * (word_accuracy >= 0.5)
    state_loss = -log_posteriors.gather(2, labels.states[:, :, None])[:, :, 0]

    first_states = labels.states // STATES_PER_PHONEME * STATES_PER_PHONEME
    phoneme_states = first_states[:, :, None] + torch.arange(3, device=quality.device)
    posteriors = log_posteriors.gather(2, phoneme_states.clamp(max=STATE_COUNT - 1)).exp()
    error_loss = -torch.log((1 - posteriors.sum(dim=2)).clamp(min=1e-3))

    quality_loss = functional.binary_cross_entropy_with_logits(
        quality, labels.accuracies, reduction="none"
    ).mean(dim=2)
    return (
        state_loss * state_weights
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


def train_network(
    initial_network: AcousticNetwork,
    corpus_directory: Path,
    utterances: list[Utterance],
    recipe: Recipe,
) -> AcousticNetwork:
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    table = FrameTable(corpus_directory, utterances, device)
    network = copy.deepcopy(initial_network)
    network.to(device, memory_format=torch.channels_last)
    hidden_layers = torch.nn.ModuleList([*network.encoder[1:], network.projection, network.blocks])
    muon_weights = {
        weight for weight in hidden_layers.parameters() if recipe.uses_muon and weight.dim() > 1
    }
    other_weights = [weight for weight in network.parameters() if weight not in muon_weights]
    muon = Muon(muon_weights, MUON_WEIGHT_DECAY)
    adam = torch.optim.AdamW(other_weights, weight_decay=ADAM_WEIGHT_DECAY, fused=True)
    augmenter = FeatureAugmenter(device)
    progress_bar = trange(recipe.step_count)
    for step in progress_bar:
        progress = step / recipe.step_count
        learning_rate = recipe.learning_rate * min(progress / WARMUP_SHARE, 1 - progress)
        adam.param_groups[0]["lr"] = learning_rate
        features, labels = sample_batch(table, augmenter, recipe.batch_size)
        log_posteriors, quality = network(features)
        loss = compute_frame_losses(log_posteriors, quality, labels).mean()
        loss.backward()
        muon.update_weights(learning_rate)
        adam.step()
        network.zero_grad()
        progress_bar.set_postfix(loss=loss.item(), refresh=False)
    network.cpu()
    return network


def train_fold(corpus_directory: Path, fold: int) -> list[AcousticNetwork]:
    """Return a network for each recipe. Only the last, the refit, has heard `fold`."""
    random.seed(fold)
    torch.manual_seed(fold)
    torch.set_num_threads(max(1, torch.get_num_threads() // ACOUSTIC_FOLD_COUNT))
    utterances = [item for item in read_corpus(corpus_directory) if item.segments]
    included = [item for item in utterances if item.acoustic_fold != fold]
    held_out = [item for item in utterances if item.acoustic_fold == fold]
    short_network = train_network(AcousticNetwork(), corpus_directory, included, SHORT_RECIPE)
    long_network = train_network(AcousticNetwork(), corpus_directory, included, LONG_RECIPE)
    # The new speakers count twice, to make up for their shorter training.
    refit = train_network(long_network, corpus_directory, included + 2 * held_out, REFIT_RECIPE)
    return [short_network, long_network, refit]


def export_networks(networks: list[AcousticNetwork], path: Path) -> None:
    inputs = {"log_mel": torch.randn(CROP_FRAME_COUNT, MEL_BIN_COUNT)}
    export_model(AcousticEnsemble(networks), inputs, {"log_mel": [0]}, path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)

    train = partial(train_fold, arguments.corpus_directory)
    with ProcessPoolExecutor(ACOUSTIC_FOLD_COUNT) as executor:
        folds = list(executor.map(train, range(ACOUSTIC_FOLD_COUNT)))
    server_networks = []
    for fold, (short_network, long_network, refit) in enumerate(folds):
        path = arguments.output_directory / f"acoustic-fold-{fold}.onnx"
        export_networks([short_network, long_network], path)
        server_networks += [short_network, refit]
    export_networks(server_networks, arguments.output_directory / "acoustic.onnx")


if __name__ == "__main__":
    main()
