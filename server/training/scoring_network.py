"""The scoring model: segment features to word, phoneme and insertion predictions."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from speech.scoring.segments import FEATURE_COUNT, GAP_ID
from training.layers import join_neighbors

WIDTH = 64
DROPOUT = 0.1


class Logits(NamedTuple):
    accuracies: Tensor
    mismatches: Tensor
    phoneme_accuracies: Tensor
    insertions: Tensor
    sentence_accuracy: Tensor


def create_perceptron(input_size: int, output_size: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Linear(input_size, WIDTH), nn.ReLU(), nn.Dropout(DROPOUT), nn.Linear(WIDTH, output_size)
    )


def average_rows(rows: Tensor, weights: Tensor) -> Tensor:
    return weights @ rows / weights.sum(dim=2, keepdim=True).clamp(min=1)


class ScoringNetwork(nn.Module):
    """It sees no word identity, age or gender."""

    def __init__(self) -> None:
        super().__init__()
        self.projection = nn.Linear(FEATURE_COUNT, WIDTH)
        # A scale and an offset for each phoneme, since normal values differ between phonemes.
        self.embedding = nn.Embedding(GAP_ID + 1, 2 * WIDTH)
        nn.init.normal_(self.embedding.weight, std=0.05)
        self.encoder = nn.Sequential(nn.ReLU(), nn.Dropout(DROPOUT), nn.Linear(WIDTH, WIDTH))
        self.blocks = nn.ModuleList(create_perceptron(3 * WIDTH, WIDTH) for _ in range(2))
        self.word_encoder = create_perceptron(2 * WIDTH + 1, WIDTH)
        self.word_head = create_perceptron(5 * WIDTH, 2)
        self.segment_head = create_perceptron(3 * WIDTH, 2)
        self.sentence_head = create_perceptron(2 * WIDTH, 1)

    def forward(
        self, features: Tensor, phoneme_ids: Tensor, membership: Tensor, segment_mask: Tensor
    ) -> Logits:
        """`membership` has shape (batch, words, segments), with 1 for a word's phonemes."""
        scale, offset = self.embedding(phoneme_ids).chunk(2, dim=2)
        mask = segment_mask[:, :, None]
        segments = self.encoder(self.projection(features) * (1 + scale) + offset) * mask
        for block in self.blocks:
            segments = (segments + block(join_neighbors(segments))) * mask

        lengths = membership.sum(dim=2, keepdim=True)
        word_mask = lengths.clamp(max=1)
        # Log-sum-exp is a smooth maximum that a matrix product can pool.
        maxima = torch.log(membership @ (2 * segments).clamp(-10, 20).exp() + 1e-5) / 2
        pooled = torch.cat([average_rows(segments, membership), maxima, lengths.log1p()], dim=2)
        words = self.word_encoder(pooled) * word_mask
        phoneme_mean = average_rows(segments, membership.sum(dim=1, keepdim=True))
        context = torch.cat([phoneme_mean, average_rows(words, word_mask.transpose(1, 2))], dim=2)

        word_inputs = [join_neighbors(words), context.expand(-1, words.shape[1], -1)]
        segment_inputs = [
            segments,
            membership.transpose(1, 2) @ words,
            phoneme_mean.expand_as(segments),
        ]
        word_logits = self.word_head(torch.cat(word_inputs, dim=2))
        segment_logits = self.segment_head(torch.cat(segment_inputs, dim=2))
        return Logits(
            accuracies=word_logits[:, :, 0],
            mismatches=word_logits[:, :, 1],
            phoneme_accuracies=segment_logits[:, :, 0],
            insertions=segment_logits[:, :, 1],
            sentence_accuracy=self.sentence_head(context)[:, :, 0],
        )


class Ensemble(nn.Module):
    """The exported interface: mean probabilities for one recording."""

    def __init__(self, networks: list[ScoringNetwork]) -> None:
        super().__init__()
        self.networks = nn.ModuleList(networks)

    def forward(self, features: Tensor, phoneme_ids: Tensor, membership: Tensor) -> list[Tensor]:
        inputs = (features[None], phoneme_ids[None], membership[None])
        segment_mask = torch.ones_like(features[None, :, 0])
        outputs = [network(*inputs, segment_mask)[:4] for network in self.networks]
        return [torch.cat(logits).sigmoid().mean(dim=0) for logits in zip(*outputs, strict=True)]
