"""Line recognition restricted to Japanese characters.

RapidOCR's own recogniser pads every line to 320 pixels and exposes no character
probabilities, so the model runs on ONNX Runtime directly.
"""

import unicodedata
from itertools import groupby

import numpy as np
import onnxruntime
from cv2.typing import MatLike

from reshipa.reader.ocr.weights import RECOGNITION_MODEL_PATH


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
        # Classes with the same NFKC form (¥ and ￥) are made adjacent, and summed when decoding.
        classes = sorted(
            (unicodedata.normalize("NFKC", entry), index)
            for index, entry in enumerate(vocabulary)
            if _is_japanese(entry)
        )
        self._class_indices = np.array([index for _, index in classes])
        self._forms, self._form_offsets = np.unique(
            [form for form, _ in classes], return_index=True
        )

    def recognize_line(self, pixels: MatLike) -> tuple[str, tuple[float, ...]]:
        """Return the NFKC text of a grey line image, and the probability of each character."""
        channel = pixels.astype(np.float32) / 127.5 - 1
        (output,) = self._session.run(None, {"x": np.stack([channel] * 3)[np.newaxis]})
        probabilities = np.add.reduceat(
            np.asarray(output)[0].take(self._class_indices, axis=1), self._form_offsets, axis=1
        )
        # A Chinese form takes probability from its Japanese twin; this gives it back.
        frame_scores = probabilities.max(axis=1) / probabilities.sum(axis=1)
        text = ""
        scores: list[float] = []
        # Greedy CTC decoding: a run of equal frames is one character, and the blank is "".
        frames = zip(self._forms[probabilities.argmax(axis=1)], frame_scores.tolist(), strict=True)
        for form, run in groupby(frames, key=lambda frame: str(frame[0])):
            text += form
            scores += [max(score for _, score in run)] * len(form)
        return text, tuple(scores)


def _is_japanese(entry: str) -> bool:
    """Receipt printers use CP932; without this filter the model emits Chinese forms (领, 计)."""
    return entry in ("", "¥") or bool(entry.encode("cp932", errors="ignore"))
