"""ONNX export."""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

MIN_HALF_PRECISION_SIZE = 1024


def export_model(
    module: nn.Module, inputs: dict[str, Tensor], dynamic_axes: dict[str, list[int]], path: Path
) -> None:
    dynamic_shapes = {
        name: dict.fromkeys(axes, torch.export.Dim.DYNAMIC) for name, axes in dynamic_axes.items()
    }
    torch.onnx.export(
        module.cpu().eval(),
        kwargs=inputs,
        f=path,
        dynamic_shapes=dynamic_shapes,
        external_data=False,
        verbose=False,
    )
    model = onnx.load(path)
    # The exporter records absolute source paths.
    onnx.helper.strip_doc_string(model)
    for item in (model.graph, *model.graph.node, *model.graph.input, *model.graph.output):
        del item.metadata_props[:]
    del model.graph.value_info[:]
    _store_half_precision_weights(model.graph)
    onnx.save(model, path)


def _store_half_precision_weights(graph: onnx.GraphProto) -> None:
    """Halve the file. ONNX Runtime folds the casts when it loads the model."""
    for initializer in graph.initializer:
        weights, name = numpy_helper.to_array(initializer), initializer.name
        if weights.dtype == np.float32 and weights.size >= MIN_HALF_PRECISION_SIZE:
            initializer.CopyFrom(
                numpy_helper.from_array(weights.astype(np.float16), f"{name}.half")
            )
            cast = helper.make_node("Cast", [initializer.name], [name], to=TensorProto.FLOAT)
            graph.node.insert(0, cast)
