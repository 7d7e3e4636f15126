"""Line recognition restricted to Japanese characters.

RapidOCR's own recogniser pads every line to 320 pixels and exposes no character
probabilities, so the model runs on ONNX Runtime directly.
"""

import numpy as np
import onnxruntime
from cv2.typing import MatLike

from reshipa.reader.ocr.weights import RECOGNITION_MODEL_PATH

_BLANK_INDEX = 0


class Recognizer:
    def __init__(self) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        options.enable_cpu_mem_arena = False
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(
            RECOGNITION_MODEL_PATH, options, providers=["CPUExecutionProvider"]
        )
        dictionary = self._session.get_modelmeta().custom_metadata_map["character"]
        vocabulary = ["", *dictionary.splitlines(), " "]
        self._class_indices = np.flatnonzero([_is_japanese(entry) for entry in vocabulary])
        self._characters: list[str] = [vocabulary[index] for index in self._class_indices]

    def recognize_line(self, pixels: MatLike) -> tuple[str, float]:
        """Return the text of a grey line image and the mean probability of its characters."""
        channel = pixels.astype(np.float32) / 127.5 - 1
        (output,) = self._session.run(None, {"x": np.stack([channel] * 3)[np.newaxis]})
        probabilities = output[0].take(self._class_indices, axis=1)
        indices = probabilities.argmax(axis=1)
        # Greedy CTC decoding: drop blanks and repeats of the previous frame.
        is_emitted = (indices != _BLANK_INDEX) & (np.diff(indices, prepend=_BLANK_INDEX) != 0)
        text = "".join(self._characters[index] for index in indices[is_emitted]).strip()
        return text, float(probabilities[is_emitted].max(axis=1).mean()) if text else 0.0


def _is_japanese(entry: str) -> bool:
    """Receipt printers use CP932; without this filter the model emits Chinese forms (领, 计)."""
    return entry in ("", "¥") or bool(entry.encode("cp932", errors="ignore"))
