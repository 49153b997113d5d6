"""Trains the sky network on the pictures that prepare.ts wrote, and saves it as a .tflite file."""

import argparse
import math
import time
from pathlib import Path

import numpy as np
import torch
import torch.nn.functional as F

from export import to_tflite
from network import MASK_SIDE, PHOTO_SIDE, SkyNetwork

PICTURE = np.dtype([("photo", np.uint8, (PHOTO_SIDE, PHOTO_SIDE, 3)), ("mask", np.uint8, (MASK_SIDE, MASK_SIDE, 1))])
BATCH = {"skies": 8, "outdoors": 6, "windows": 3, "indoors": 7, "rooms": 4, "cloth": 2, "materials": 2}
OUTDOORS = {"skies", "outdoors", "windows"}
PASS_FRACTION = 0.4


def tensors(pictures):
    """Photos and masks from 0 to 1. A mask is above 1 where its label is unsure."""
    photos, masks = (torch.from_numpy(pictures[part].copy()).permute(0, 3, 1, 2).float() for part in PICTURE.names)
    return photos.div_(255), masks.div_(100)


def varied(photos, masks):
    """Recolours a batch. Rooms take any cast, or tungsten would be learnt as sunrise and blue paint as noon."""
    count = len(photos)

    def between(low, high):
        return torch.empty(count, 1, 1).uniform_(low, high)

    is_indoors = torch.tensor([kind not in OUTDOORS for kind, share in BATCH.items() for _ in range(share)])
    is_wild = is_indoors[:, None, None] & (between(0, 1) < 0.4)
    saturation = between(0.75, 1.25) + is_wild * between(0, 0.7)
    cast = is_wild * between(-0.35, 0.5) * torch.tensor([1.0, 0, -1]) + (0.012 + 0.04 * is_wild) * torch.randn(
        count, 1, 3
    )
    gain = between(0.78, 1.2) * (cast - cast.amax(2, keepdim=True)).exp()
    pixels = photos.permute(0, 2, 3, 1).flatten(1, 2) @ ((torch.eye(3) * saturation + (1 - saturation) / 3) * gain)
    black = between(-0.08, 0.1) + is_wild * between(0, 0.15)
    photos = pixels.sub_(black).div_(1 - black).clamp_(0, 1).view(count, PHOTO_SIDE, PHOTO_SIDE, 3).permute(0, 3, 1, 2)
    return (photos.flip(3), masks.flip(3)) if torch.rand(()) < 0.5 else (photos, masks)


@torch.no_grad()
def report(network, validation):
    """Scores as the benchmark does: half sky or more should pass, and under a quarter should fail."""
    network.eval()
    for kind, pictures in validation.items():
        passes, skies, others = [], [], []
        for start in range(0, len(pictures), 32):
            photos, masks = tensors(pictures[start : start + 32])
            passes.append((network(photos) > 0).float().mean((1, 2, 3)) >= PASS_FRACTION)
            skies.append((masks * (masks <= 1)).mean((1, 2, 3)) >= 0.5)
            others.append(masks.clamp(max=1).mean((1, 2, 3)) < 0.25)
        passes, skies, others = map(torch.cat, (passes, skies, others))
        print(
            f"  {kind}: refused {(skies & ~passes).sum()}/{skies.sum()}, accepted {(others & passes).sum()}/{others.sum()}"
        )


def train(folder, steps, minutes, out):
    training, validation = (
        {kind: np.memmap(folder / f"{kind}.{split}", PICTURE, "r") for kind in BATCH}
        for split in ("train", "validation")
    )
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    dice = np.random.default_rng(0)
    network = SkyNetwork().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=0.05, foreach=True)

    # Most pictures are soon easy, so each is drawn in proportion to how badly it went last time.
    trouble = {kind: np.full(len(pictures), 0.3) for kind, pictures in training.items()}

    start = time.monotonic()
    for step in range(1, steps + 1):
        progress = max(step / steps, (time.monotonic() - start) / 60 / minutes)
        optimizer.param_groups[0]["lr"] = float(np.interp(progress, [0, 0.04, 1], [2e-4, 5e-3, 0]))
        picks = {kind: dice.choice(len(odds), BATCH[kind], p=odds / odds.sum()) for kind, odds in trouble.items()}
        photos, masks = varied(*tensors(np.concatenate([training[kind][picked] for kind, picked in picks.items()])))
        is_sure = (masks <= 1).float()
        losses = F.binary_cross_entropy_with_logits(network(photos), masks * is_sure, is_sure, reduction="none")
        for kind, loss in zip(BATCH, losses.detach().mean((1, 2, 3)).split(list(BATCH.values()))):
            trouble[kind][picks[kind]] = loss.clamp(0.08, 0.4).numpy()
        optimizer.zero_grad()
        losses.mean().backward()
        optimizer.step()
        if step % 2000 == 0 or progress >= 1:
            print(f"Step {step}")
            report(network, validation)
            out.write_bytes(to_tflite(network))
            network.train()
        if progress >= 1:
            return network


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pictures", type=Path)
    parser.add_argument("out", type=Path)
    parser.add_argument("--steps", type=int, default=16000)
    parser.add_argument("--minutes", type=float, default=math.inf, help="take fewer steps if need be, to end in time")
    arguments = parser.parse_args()
    train(arguments.pictures, arguments.steps, arguments.minutes, arguments.out)
