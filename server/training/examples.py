"""Build the scoring model's examples from out-of-fold posteriors and edited target texts."""

import argparse
import pickle
import random
from dataclasses import replace
from multiprocessing import Pool
from pathlib import Path

import numpy as np
from tqdm import tqdm

from speech.scoring.acoustics import AcousticModel, Acoustics
from speech.scoring.alignment import AlignmentGraph
from speech.scoring.audio import FloatArray
from speech.scoring.features import HOP_LENGTH
from speech.scoring.segments import extract_segments
from speech.text.lexicon import load_dictionary
from speech.text.targets import parse_target
from training.corpus import ACOUSTIC_FOLD_COUNT, Utterance, read_corpus
from training.edits import Edit, ErrorType, TextEditor
from training.labels import Example, create_labels
from training.noise import NOISE_TYPES, add_noise

BENCHMARK_SNR_DECIBELS = 10.0
SNR_RANGE_DECIBELS = (4, 28)
EXCERPT_WORD_COUNTS = (1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14)
MARGIN_FRAME_COUNTS = (10, 20, 30, 100)
BABBLE_POOL_SIZE = 60
ERROR_TYPES = (*ErrorType, ErrorType.MINIMAL_PAIR, ErrorType.OMISSION)


class ExampleBuilder:
    def __init__(self, corpus_directory: Path, model_directory: Path) -> None:
        self._corpus_directory = corpus_directory
        self.utterances = read_corpus(corpus_directory)
        self._models = [
            AcousticModel(model_directory / f"acoustic-fold-{fold}.onnx")
            for fold in range(ACOUSTIC_FOLD_COUNT)
        ]
        learners = [item for item in self.utterances if item.source == "learner"]
        sentences = [[word.text for word in item.words] for item in learners]
        self._corpus_editor = TextEditor(sentences, {word for item in sentences for word in item})
        words = [word for word in load_dictionary() if word.isalpha()]
        # The dictionary adds the rarer words and contrasts that the corpus lacks.
        self._dictionary_editor = TextEditor(
            [random.Random(seed).sample(words, 6) for seed in range(3000)], words
        )
        voices = random.Random(0).sample(learners, BABBLE_POOL_SIZE)
        self._voices = [item.read_samples(corpus_directory) for item in voices]

    def build_examples(self, index: int) -> list[Example]:
        """Cover one utterance clean, in noise and as an excerpt, each with every error type."""
        utterance = self.utterances[index]
        if utterance.acoustic_fold is None:
            return []
        model = self._models[utterance.acoustic_fold]
        samples = utterance.read_samples(self._corpus_directory)
        generator, noise_generator = random.Random(index), np.random.default_rng(index)
        random_snr = generator.uniform(*SNR_RANGE_DECIBELS)
        variants: list[tuple[Utterance, FloatArray, float | None, bool]] = []
        if utterance.source == "learner":
            for snr in (None, BENCHMARK_SNR_DECIBELS if index % 2 else random_snr):
                variants.append((utterance, samples, snr, False))
        if utterance.segments:
            for snr in (None, random_snr) if utterance.source == "native" else (None,):
                variants.append((*cut_excerpt(utterance, samples, generator), snr, True))

        examples = []
        for variant, signal, snr, is_excerpt in variants:
            noisy_signal = signal
            if snr is not None:
                noise_type = generator.choice(NOISE_TYPES)
                noisy_signal = add_noise(signal, noise_type, snr, self._voices, noise_generator)
            if acoustics := model.analyze_samples(noisy_signal):
                is_reference = not is_excerpt and snr != random_snr
                examples += [
                    replace(example, added_snr_decibels=snr, is_reference=is_reference)
                    for example in self._edit_text(variant, acoustics, is_reference, generator)
                ]
        return examples

    def _edit_text(
        self,
        utterance: Utterance,
        acoustics: Acoustics,
        is_reference: bool,
        generator: random.Random,
    ) -> list[Example]:
        words = [word.text for word in utterance.words]
        correct_indices = [i for i, word in enumerate(utterance.words) if word.accuracy == 10]
        edits: list[tuple[ErrorType | None, Edit]] = [(None, Edit(words, [*range(len(words))]))]
        for error_type in ERROR_TYPES:
            uses_corpus = is_reference or generator.random() < 0.6
            editor = self._corpus_editor if uses_corpus else self._dictionary_editor
            if edit := editor.simulate_error(error_type, words, correct_indices, generator):
                edits.append((error_type, edit))
        examples = []
        for edit_type, edit in edits:
            target = parse_target(" ".join(edit.words))
            alignment = AlignmentGraph(target).align_frames(acoustics.state_scores)
            examples.append(
                Example(
                    source=utterance.source,
                    fold=utterance.fold,
                    error_type=edit_type,
                    snr_decibels=acoustics.snr_decibels,
                    segments=extract_segments(acoustics, alignment),
                    labels=create_labels(utterance, edit, alignment),
                )
            )
        return examples


def cut_excerpt(
    utterance: Utterance, samples: FloatArray, generator: random.Random
) -> tuple[Utterance, FloatArray]:
    """Cut out consecutive words. Where the cut is inside the speech, silence replaces the rest."""
    margin = generator.choice(MARGIN_FRAME_COUNTS) * HOP_LENGTH
    word_count = min(generator.choice(EXCERPT_WORD_COUNTS), len(utterance.words))
    if utterance.source == "synthetic":
        return utterance, np.pad(samples, margin)
    if utterance.source == "learner":
        word_count = min(word_count, generator.randint(1, 3))
    first = generator.randint(0, len(utterance.words) - word_count)
    words = utterance.words[first : first + word_count]
    excerpt = samples[words[0].start_frame * HOP_LENGTH : (words[-1].end_frame + 1) * HOP_LENGTH]
    return replace(utterance, words=words), np.pad(excerpt, margin)


_builder: ExampleBuilder


def _initialize_worker(corpus_directory: Path, model_directory: Path) -> None:
    global _builder
    _builder = ExampleBuilder(corpus_directory, model_directory)


def _build_examples(index: int) -> list[Example]:
    return _builder.build_examples(index)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("model_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--processes", type=int)
    arguments = parser.parse_args()
    indices = range(len(read_corpus(arguments.corpus_directory)))
    directories = (arguments.corpus_directory, arguments.model_directory)
    with Pool(arguments.processes, _initialize_worker, directories) as pool:
        batches = tqdm(pool.imap(_build_examples, indices, 8), total=len(indices), disable=None)
        examples = [example for batch in batches for example in batch]
    arguments.output_path.write_bytes(pickle.dumps(examples))


if __name__ == "__main__":
    main()
