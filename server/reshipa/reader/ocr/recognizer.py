"""Line recognition restricted to Japanese characters.

RapidOCR's own recogniser pads every line to 320 pixels and exposes no character
probabilities, so the model runs on ONNX Runtime directly.
"""

import unicodedata
from collections.abc import Iterator
from itertools import groupby
from operator import itemgetter

import numpy as np
import onnxruntime
from cv2.typing import MatLike
from numpy.typing import NDArray

from reshipa.reader.ocr.weights import RECOGNITION_MODEL_PATH

_BLANK_INDEX = 0
_NEGLIGIBLE_PROBABILITY = 1e-4


class Recognizer:
    def __init__(self) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        # Every line has a different width, so a memory plan is never reused.
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(
            RECOGNITION_MODEL_PATH, options, providers=["CPUExecutionProvider"]
        )
        dictionary = self._session.get_modelmeta().custom_metadata_map["character"]
        vocabulary = ["", *dictionary.splitlines(), " "]
        self._forms = np.array([unicodedata.normalize("NFKC", entry) for entry in vocabulary])
        self._is_allowed = np.array([_is_japanese(entry) for entry in vocabulary])

    def recognize_line(self, pixels: MatLike) -> tuple[str, tuple[float, ...]]:
        """Return the NFKC text of a grey line image, and the probability of each character."""
        channel = pixels.astype(np.float32) / 127.5 - 1
        (output,) = self._session.run(None, {"x": np.stack([channel] * 3)[np.newaxis]})
        text = ""
        scores: list[float] = []
        # Greedy CTC decoding: a run of equal frames is one character, and the blank is "".
        for form, run in groupby(self._decode_frames(np.asarray(output)[0]), key=itemgetter(0)):
            text += form
            scores += [max(score for _, score in run)] * len(form)
        return text, tuple(scores)

    def _decode_frames(self, output: NDArray[np.float32]) -> Iterator[tuple[str, float]]:
        """Return the likeliest NFKC form of each frame. Classes of one form (¥, ￥) add up."""
        is_relevant = self._is_allowed & (output.max(axis=0) > _NEGLIGIBLE_PROBABILITY)
        is_relevant[_BLANK_INDEX] = True
        class_forms = self._forms[is_relevant]
        forms, form_indices = np.unique(class_forms, return_inverse=True)
        probabilities = np.zeros((len(forms), len(output)), np.float32)
        np.add.at(probabilities, form_indices, output[:, is_relevant].T)
        scores = probabilities.max(axis=0) / (probabilities.sum(axis=0) + _NEGLIGIBLE_PROBABILITY)
        return zip(forms[probabilities.argmax(axis=0)].tolist(), scores.tolist(), strict=True)


def _is_japanese(entry: str) -> bool:
    """Receipt printers use CP932; without this filter the model emits Chinese forms (领, 计)."""
    return entry in ("", "¥") or bool(entry.encode("cp932", errors="ignore"))
