"""Runs one stage of fine-tuning on synthetic lines."""

import argparse
import time
from pathlib import Path

import cv2
import torch
from torch.utils.data import DataLoader

from paths import BRANDS_PATH
from recognizer.batches import LINES_PER_POOL, Batch, LinePools
from recognizer.checkpoint import load_checkpoint, save_checkpoint
from recognizer.initialization import InitialModel, build_initial_model
from recognizer.losses import compute_ctc_loss, compute_distillation_loss
from recognizer.network import Recognizer
from recognizer.optimizer import Optimizer
from synthesis.characters import build_character_list
from synthesis.corpus import read_corpus
from synthesis.lines import LineRenderer

STEPS_PER_POOL = 3
WARMUP_POOL_COUNT = 10
CHECKPOINT_INTERVAL = 20


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--lines", type=int, required=True, help="number of lines to train on")
    parser.add_argument("--seed", type=int, required=True)
    parser.add_argument("--checkpoint", type=Path, help="start here instead of the stock weights")
    parser.add_argument("--brands", type=Path, default=BRANDS_PATH)
    parser.add_argument(
        "--frozen-blocks", type=int, default=10, help="of 14; must not grow between stages"
    )
    parser.add_argument("--learning-rate", type=float, default=0.01)
    parser.add_argument("--distillation-weight", type=float, default=0.5)
    parser.add_argument("--workers", type=int, default=0, help="processes that prepare lines")
    return parser.parse_args()


def compute_rate_factor(pool_number: int, pool_count: int) -> float:
    """Warms up linearly, then decays linearly towards zero."""
    return min(pool_number / WARMUP_POOL_COUNT, 1) * (1 - pool_number / (pool_count + 1))


def accumulate_gradients(
    network: Recognizer, teacher: InitialModel, batches: list[Batch], arguments: argparse.Namespace
) -> float:
    """Backpropagates both losses and returns the summed CTC loss."""
    total_ctc_loss = 0.0
    for batch in batches:
        logits = network.classifier(network.embed_frames(batch.features, arguments.frozen_blocks))
        ctc_loss = compute_ctc_loss(logits, batch.labels)
        distillation_loss = compute_distillation_loss(logits, batch, teacher)
        torch.autograd.backward(ctc_loss + arguments.distillation_weight * distillation_loss)
        total_ctc_loss += ctc_loss.item()
    return total_ctc_loss


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)

    corpus = read_corpus(arguments.brands)
    if arguments.checkpoint:
        network, characters = load_checkpoint(arguments.checkpoint)
    else:
        characters = build_character_list(corpus)
        network = build_initial_model(characters).network
    teacher = build_initial_model(characters)
    for module in [network.stem, *list(network.blocks)[: arguments.frozen_blocks]]:
        module.requires_grad_(False)
    optimizer = Optimizer(network)

    renderer = LineRenderer(corpus, characters)
    pools = LinePools(
        renderer, characters, teacher.network, arguments.frozen_blocks, arguments.seed
    )
    pool_count = arguments.lines // LINES_PER_POOL
    loader = DataLoader(
        pools, batch_size=None, sampler=range(pool_count), num_workers=arguments.workers
    )

    start_time = time.monotonic()
    interval_loss = 0.0
    for pool_number, batches in enumerate(loader, start=1):
        learning_rate = arguments.learning_rate * compute_rate_factor(pool_number, pool_count)
        for offset in range(STEPS_PER_POOL):
            # Batches are sorted by width, so a stride gives each step lines of every length.
            step_batches = batches[offset::STEPS_PER_POOL]
            interval_loss += accumulate_gradients(network, teacher, step_batches, arguments)
            optimizer.apply_gradients(learning_rate)
        line_count = pool_number * LINES_PER_POOL
        if pool_number % CHECKPOINT_INTERVAL == 0:
            mean_loss = interval_loss / (CHECKPOINT_INTERVAL * LINES_PER_POOL)
            elapsed = time.monotonic() - start_time
            print(f"{line_count} lines, CTC loss {mean_loss:.2f}, {elapsed:.0f} s", flush=True)
            interval_loss = 0.0
            save_checkpoint(arguments.output_directory / f"{line_count}.pt", network, characters)
    save_checkpoint(arguments.output_directory / "final.pt", network, characters)


if __name__ == "__main__":
    main()
