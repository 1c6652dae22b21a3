"""Train a scoring model without each fold, calibrate on the held-out folds, export the ensemble."""

import argparse
import json
import pickle
import random
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict, dataclass
from functools import partial
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence

from speech.scoring.segments import NO_WORD
from training.calibrate import Prediction, fit_calibration, summarize_predictions
from training.corpus import FOLD_COUNT
from training.edits import ErrorType
from training.export import export_model
from training.labels import Example
from training.scoring_network import Ensemble, Logits, ScoringNetwork

STEP_COUNT = 2400
BATCH_SIZE = 64
PREDICTION_BATCH_SIZE = 1024
LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.1
# The weight of one label of each `Logits` field.
LOSS_WEIGHTS = (0.5, 0.4, 0.12, 0.3, 0.5)


@dataclass(frozen=True)
class Dataset:
    """Examples padded to one length. `labels` follows the order of `Logits`."""

    features: Tensor
    phoneme_ids: Tensor
    word_indices: Tensor
    segment_counts: Tensor
    labels: list[Tensor]

    def get_inputs(self, rows: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        """Return the network's arguments. `rows` may have any number of batch dimensions."""
        counts = self.segment_counts[rows].unsqueeze(-1)
        length = int(counts.max())
        word_indices = self.word_indices[rows, :length]
        words = torch.arange(int(word_indices.max()) + 1)
        return (
            self.features[rows, :length].float(),
            self.phoneme_ids[rows, :length],
            (word_indices.unsqueeze(-2) == words[:, None]).float(),
            (torch.arange(length) < counts).float(),
        )


def create_dataset(examples: list[Example]) -> Dataset:
    def pad(arrays: list[np.ndarray], value: float) -> Tensor:
        tensors = [torch.from_numpy(array) for array in arrays]
        return pad_sequence(tensors, batch_first=True, padding_value=value)

    segments, labels = [item.segments for item in examples], [item.labels for item in examples]
    return Dataset(
        features=pad([item.features.astype(np.float16) for item in segments], 0),
        phoneme_ids=pad([item.phoneme_ids for item in segments], 0),
        word_indices=pad([item.word_indices for item in segments], NO_WORD),
        segment_counts=torch.tensor([len(item.phoneme_ids) for item in segments]),
        labels=[
            pad([item.accuracies for item in labels], np.nan),
            pad([item.mismatches for item in labels], np.nan),
            pad([item.phoneme_accuracies for item in labels], np.nan),
            pad([item.insertions for item in labels], np.nan),
            torch.tensor([[item.sentence_accuracy] for item in labels]),
        ],
    )


def get_sampling_weight(example: Example) -> float:
    """Favor what the server sees most: a learner who says the target text, without noise."""
    weight = {None: 3.0, ErrorType.DIFFERENT_SENTENCE: 0.3}.get(example.error_type, 1.0)
    return weight * (2 if example.is_reference and example.added_snr_decibels is None else 1)


def compute_loss(logits: Logits, labels: list[Tensor], rows: Tensor) -> Tensor:
    losses = []
    for weight, predicted, all_labels in zip(LOSS_WEIGHTS, logits, labels, strict=True):
        expected = all_labels[rows, : predicted.shape[-1]]
        mask = ~expected.isnan()
        loss = functional.binary_cross_entropy_with_logits(
            predicted, expected.nan_to_num(), mask.float(), reduction="sum"
        )
        losses.append(weight * loss / rows.numel())
    return torch.stack(losses).sum()


def train_networks(dataset: Dataset, sampling_weights: Tensor, seed: int) -> list[ScoringNetwork]:
    """Train one network for each row of `sampling_weights`, vectorized over the networks."""
    random.seed(seed)
    torch.manual_seed(seed)
    networks = [ScoringNetwork() for _ in sampling_weights]
    parameters, _ = torch.func.stack_module_state(networks)
    run_networks = torch.vmap(
        partial(torch.func.functional_call, networks[0]), randomness="different"
    )
    optimizer = torch.optim.AdamW(parameters.values(), weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, STEP_COUNT, pct_start=0.1
    )
    samples = sampling_weights.multinomial(STEP_COUNT * BATCH_SIZE, replacement=True)
    # Batches of similar lengths need little padding.
    batches = samples.gather(1, dataset.segment_counts[samples].argsort()).split(BATCH_SIZE, dim=1)
    for rows in random.sample(batches, len(batches)):
        logits = run_networks(parameters, dataset.get_inputs(rows))
        compute_loss(logits, dataset.labels, rows).backward()
        optimizer.step()
        optimizer.zero_grad()
        schedule.step()
    for index, network in enumerate(networks):
        network.load_state_dict({name: values[index] for name, values in parameters.items()})
    return [network.eval() for network in networks]


def cross_validate(
    dataset: Dataset, examples: list[Example], seed_count: int
) -> tuple[list[ScoringNetwork], list[Prediction]]:
    weights = torch.tensor([get_sampling_weight(item) for item in examples])
    folds = torch.tensor([item.fold for item in examples])
    train = partial(train_networks, dataset, weights * (folds != torch.arange(FOLD_COUNT)[:, None]))
    with ProcessPoolExecutor(seed_count) as executor:
        networks = [item for group in executor.map(train, range(seed_count)) for item in group]
    predictions = []
    for fold in range(FOLD_COUNT):
        indices = [i for i, item in enumerate(examples) if item.fold == fold and item.is_reference]
        predictions += predict_examples(networks[fold::FOLD_COUNT], dataset, examples, indices)
    return networks, predictions


@torch.no_grad()
def predict_examples(
    networks: list[ScoringNetwork], dataset: Dataset, examples: list[Example], indices: list[int]
) -> list[Prediction]:
    predictions = []
    for rows in torch.tensor(indices).split(PREDICTION_BATCH_SIZE):
        inputs = dataset.get_inputs(rows)
        outputs = zip(*(network(*inputs) for network in networks), strict=True)
        means = [torch.stack(logits).sigmoid().mean(dim=0).numpy() for logits in outputs]
        for position, index in enumerate(rows.tolist()):
            labels = examples[index].labels
            words = [values[position, : len(labels.accuracies)] for values in means[:2]]
            segments = [values[position, : len(labels.insertions)] for values in means[2:4]]
            predictions.append(Prediction(examples[index], *words, *segments))
    return predictions


def export_ensemble(networks: list[ScoringNetwork], example: Example, path: Path) -> None:
    segments = example.segments
    membership = segments.word_indices == np.arange(len(example.labels.accuracies))[:, None]
    inputs = {
        "features": torch.from_numpy(segments.features),
        "phoneme_ids": torch.from_numpy(segments.phoneme_ids),
        "membership": torch.from_numpy(membership).float(),
    }
    dynamic_axes = {"features": [0], "phoneme_ids": [0], "membership": [0, 1]}
    export_model(Ensemble(networks), inputs, dynamic_axes, path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("examples_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--seed-count", type=int, default=3)
    arguments = parser.parse_args()
    # The networks are too small for threads to help, so each seed has a process.
    torch.set_num_threads(1)
    examples: list[Example] = pickle.loads(arguments.examples_path.read_bytes())
    examples = [example for example in examples if len(example.labels.accuracies)]
    dataset = create_dataset(examples)
    networks, predictions = cross_validate(dataset, examples, arguments.seed_count)
    calibration = fit_calibration(predictions)
    print(json.dumps(summarize_predictions(predictions, calibration), indent=2))
    calibration_json = json.dumps(asdict(calibration), indent=2)
    (arguments.output_directory / "calibration.json").write_text(calibration_json + "\n")
    export_ensemble(networks, examples[0], arguments.output_directory / "scoring.onnx")


if __name__ == "__main__":
    main()
