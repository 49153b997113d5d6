"""The sky network. Its shape is written once, against operations that either train it or export it."""

import torch
import torch.nn.functional as F
from torch import nn

PHOTO_SIDE = 128
MASK_SIDE = 32


def block(inputs, outputs, kernel=3, stride=1):
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, kernel // 2, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


def senses():
    """Fixed filters for tone, hue and edges. A wall meets a ceiling in a step of a few grey levels, so edges are loud."""
    grey, flat = torch.ones(3) / 3, torch.ones(2, 2) / 4
    edge = torch.tensor([[-0.5, 0.5], [-0.5, 0.5]])
    filters = [
        (2 * grey, flat),
        (torch.tensor([-3.0, 0, 3]), flat),
        (torch.tensor([-5.0, 10, -5]), flat),
        (24 * grey, edge),
        (24 * grey, edge.T),
    ]
    layer = nn.Conv2d(3, len(filters), 2).requires_grad_(False)
    layer.weight.copy_(torch.stack([color[:, None, None] * shape for color, shape in filters]))
    layer.bias.copy_(torch.tensor([-1.0, 0, 0, 0, 0]))
    return layer


class TorchOperations:
    tanh, add = torch.tanh, torch.add

    @staticmethod
    def layer(layer, x):
        return layer(x)

    @staticmethod
    def mean(x):
        return x.mean((2, 3), keepdim=True)

    @staticmethod
    def peak(x):
        return x.amax((2, 3), keepdim=True)

    @staticmethod
    def double(x):
        return F.interpolate(x, scale_factor=2, mode="bilinear")


class SkyNetwork(nn.Module):
    """A small U-Net. One lamp or corner gives a whole ceiling away, so every cell also hears of the whole photo."""

    def __init__(self):
        super().__init__()
        self.senses = senses()
        self.down = nn.ModuleList(
            nn.ModuleList(stage)
            for stage in [
                [block(5, 16, stride=2), block(16, 24, stride=2)],
                [block(24, 32, stride=2), block(32, 32)],
                [block(32, 48, stride=2), block(48, 48)],
                [block(48, 72, stride=2), block(72, 72)],
            ]
        )
        self.scene = block(72, 72, 1)
        self.up = nn.ModuleList([block(72, 48, 1), block(48, 32, 1), block(32, 24, 1)])
        self.refine = block(24, 8, 1)
        self.odds = nn.Conv2d(8, 1, 1)

    def forward(self, photo, do=TorchOperations):
        x = do.tanh(do.layer(self.senses, photo))
        skips = []
        for stage in self.down:
            for layer in stage:
                x = do.layer(layer, x)
            skips.append(x)
        x = do.add(skips.pop(), do.layer(self.scene, do.add(do.mean(x), do.peak(x))))
        for layer in self.up:
            x = do.add(skips.pop(), do.double(do.layer(layer, x)))
        return do.layer(self.odds, do.layer(self.refine, x))
