"""ONNX Runtime sessions for the committed models."""

from pathlib import Path

import onnxruntime

MODEL_DIRECTORY = Path(__file__).parent / "models"


def load_session(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Worker processes provide the parallelism; more threads would only compete for the cores.
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    # The arena would keep the peak memory of the longest recording.
    options.enable_cpu_mem_arena = False
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])
