"""Build the scoring model's examples from out-of-fold posteriors and edited target texts."""

import argparse
import pickle
import random
from collections.abc import Iterator
from multiprocessing import Pool
from pathlib import Path

import numpy as np
from tqdm import tqdm

from speech.scoring.acoustics import AcousticModel, Acoustics
from speech.scoring.alignment import AlignmentGraph
from speech.scoring.segments import extract_segments
from speech.text.lexicon import load_dictionary
from speech.text.targets import parse_target
from training.corpus import ACOUSTIC_FOLD_COUNT, read_corpus
from training.edits import Edit, ErrorType, TextEditor
from training.labels import Example, create_labels
from training.noise import NOISE_TYPES, add_noise
from training.substitutions import substitute_phoneme
from training.variants import Variant, create_variants

BABBLE_POOL_SIZE = 60
CORPUS_EDITOR_SHARE = 0.6
PLACEHOLDER_WORD = "placeholderword"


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
        utterance = self.utterances[index]
        if utterance.acoustic_fold is None:
            return []
        model = self._models[utterance.acoustic_fold]
        generator, noise_generator = random.Random(index), np.random.default_rng(index)
        samples = utterance.read_samples(self._corpus_directory)
        examples: list[Example] = []
        for variant in create_variants(utterance, samples, bool(index % 2), generator):
            signal = variant.samples
            if (snr := variant.snr_decibels) is not None:
                noise_type = generator.choice(NOISE_TYPES)
                signal = add_noise(signal, noise_type, snr, self._voices, noise_generator)
            if acoustics := model.analyze_samples(signal):
                examples += self._edit_text(variant, acoustics, generator)
        return examples

    def _edit_text(
        self, variant: Variant, acoustics: Acoustics, generator: random.Random
    ) -> Iterator[Example]:
        """Yield the correct text, then one text for each of the variant's error types."""
        utterance = variant.utterance
        words = [word.text for word in utterance.words]
        indices: list[int | None] = [*range(len(words))]
        yield create_example(variant, acoustics, None, Edit(words, indices))

        correct_indices = [i for i, word in enumerate(utterance.words) if word.accuracy == 10]
        for error_type in variant.error_types:
            uses_corpus = variant.is_reference or generator.random() < CORPUS_EDITOR_SHARE
            editor = self._corpus_editor if uses_corpus else self._dictionary_editor
            if edit := editor.simulate_error(error_type, words, correct_indices, generator):
                yield create_example(variant, acoustics, error_type, edit)

        if not variant.is_reference and (change := substitute_phoneme(utterance.words, generator)):
            index, phonemes = change
            words[index], indices[index] = PLACEHOLDER_WORD, None
            lexicon = {PLACEHOLDER_WORD: " ".join(phonemes)}
            edit = Edit(words, indices)
            yield create_example(variant, acoustics, ErrorType.MINIMAL_PAIR, edit, lexicon)


def create_example(
    variant: Variant,
    acoustics: Acoustics,
    error_type: ErrorType | None,
    edit: Edit,
    pronunciations: dict[str, str] | None = None,
) -> Example:
    target = parse_target(" ".join(edit.words), pronunciations)
    alignment = AlignmentGraph(target).align_frames(acoustics.state_scores)
    return Example(
        source=variant.utterance.source,
        fold=variant.utterance.fold,
        error_type=error_type,
        snr_decibels=acoustics.snr_decibels,
        segments=extract_segments(acoustics, alignment),
        labels=create_labels(variant.utterance, edit, alignment),
        added_snr_decibels=variant.snr_decibels,
        is_reference=variant.is_reference,
    )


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
