"""Writes the network as a .tflite file. The numbers are field positions and enums in TensorFlow Lite's schema.fbs."""

import flatbuffers
import numpy as np
from torch import nn
from torch.nn.utils import fuse_conv_bn_eval

from network import PHOTO_SIDE

# Each operator's code, its version and the type of its options.
ADD, MEAN_POOL, CONVOLVE, PEAK_POOL = (0, 1, 11), (1, 1, 5), (3, 1, 1), (17, 1, 5)
RESIZE, TANH, PAD = (23, 3, 15), (28, 1, 0), (34, 1, 22)
OPERATORS = [ADD, MEAN_POOL, CONVOLVE, PEAK_POOL, RESIZE, TANH, PAD]
FLOAT32, INT32, VALID = np.int8(0), np.int8(2), np.int8(1)


def integers(values):
    return np.array(values, np.int32)


class Graph:
    """Records the operations that the network asks for. A table is a dict from field position to value."""

    def __init__(self):
        self.tensors, self.operators, self.buffers = [], [], [{}]

    def tensor(self, shape, kind=FLOAT32, buffer=0):
        self.tensors.append({0: integers(shape), 1: kind, 2: buffer, 3: f"tensor{len(self.tensors)}"})
        return len(self.tensors) - 1

    def shape(self, x):
        return self.tensors[x][0]

    def constant(self, values):
        self.buffers.append({0: np.frombuffer(values.tobytes(), np.uint8)})
        return self.tensor(values.shape, INT32 if values.dtype == np.int32 else FLOAT32, len(self.buffers) - 1)

    def record(self, operator, inputs, shape, options=None):
        output = self.tensor(shape)
        fields = {0: OPERATORS.index(operator), 1: integers(inputs), 2: integers([output])}
        self.operators.append(fields if options is None else {**fields, 3: np.int8(operator[2]), 4: options})
        return output

    def layer(self, layer, x):
        is_block = isinstance(layer, nn.Sequential)
        conv = fuse_conv_bn_eval(layer[0], layer[1]) if is_block else layer
        pad, stride = conv.padding[0], conv.stride[0]
        if pad:
            margins = integers([[0, 0], [pad, pad], [pad, pad], [0, 0]])
            x = self.record(PAD, [x, self.constant(margins)], self.shape(x) + margins.sum(1), {})
        side = (self.shape(x)[1] - conv.kernel_size[0]) // stride + 1
        weights = [self.constant(values.detach().numpy()) for values in (conv.weight.permute(0, 2, 3, 1), conv.bias)]
        options = {0: VALID, 1: stride, 2: stride, 3: np.int8(is_block)}
        return self.record(CONVOLVE, [x, *weights], [1, side, side, conv.out_channels], options)

    def pool(self, operator, x):
        _, side, _, channels = self.shape(x).tolist()
        return self.record(operator, [x], [1, 1, 1, channels], {0: VALID, 1: 1, 2: 1, 3: side, 4: side})

    def mean(self, x):
        return self.pool(MEAN_POOL, x)

    def peak(self, x):
        return self.pool(PEAK_POOL, x)

    def add(self, x, y):
        return self.record(ADD, [x, y], self.shape(x), {})

    def tanh(self, x):
        return self.record(TANH, [x], self.shape(x))

    def double(self, x):
        shape = self.shape(x) * integers([1, 2, 2, 1])
        half_pixel_centers = {3: np.int8(True)}
        return self.record(RESIZE, [x, self.constant(shape[1:3])], shape, half_pixel_centers)


def write(builder, value):
    if isinstance(value, str):
        return builder.CreateString(value)
    if isinstance(value, np.ndarray):
        builder.Prep(16, value.nbytes)
        return builder.CreateNumpyVector(value)
    if isinstance(value, list):
        offsets = [write(builder, item) for item in value]
        builder.StartVector(4, len(offsets), 4)
        for offset in reversed(offsets):
            builder.PrependUOffsetTRelative(offset)
        return builder.EndVector()
    offsets = {field: write(builder, item) for field, item in value.items() if not isinstance(item, (int, np.int8))}
    builder.StartObject(max(value, default=0) + 1)
    for field, item in value.items():
        if field in offsets:
            builder.PrependUOffsetTRelativeSlot(field, offsets[field], 0)
        elif isinstance(item, np.int8):
            builder.PrependInt8Slot(field, int(item), 0)
        else:
            builder.PrependInt32Slot(field, item, 0)
    return builder.EndObject()


def to_tflite(network):
    graph = Graph()
    photo = graph.tensor([1, PHOTO_SIDE, PHOTO_SIDE, 3])
    odds = network.eval()(photo, graph)
    model = {
        0: 3,
        1: [{0: np.int8(code), 2: version, 3: code} for code, version, _ in OPERATORS],
        2: [{0: graph.tensors, 1: integers([photo]), 2: integers([odds]), 3: graph.operators, 4: "main"}],
        3: "Daywon sky",
        4: graph.buffers,
    }
    builder = flatbuffers.Builder()
    builder.Finish(write(builder, model), b"TFL3")
    return builder.Output()
