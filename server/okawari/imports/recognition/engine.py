"""The two PP-OCRv6 networks of the RapidOCR wheel. Explicit paths prevent any download."""

from importlib.resources import files
from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray
from onnxruntime import InferenceSession, SessionOptions
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

# Height by width by 3, in OpenCV's blue, green, red order.
Pixels = NDArray[np.uint8]
# Four (x, y) corners, clockwise from the top left.
Quad = NDArray[np.float32]
# One row per time step and one column per character, where column 0 is CTC's blank.
Probabilities = NDArray[np.float32]

MODEL_DIRECTORY = files("rapidocr") / "models"
THREAD_COUNT = 2
LINE_HEIGHT = 48
# The network was trained on lines padded with zeros to at least this width.
MIN_LINE_WIDTH = 320
MAX_LINE_WIDTH = 2400


class Engine:
    """Finds text lines with RapidOCR, and runs the line reader directly.

    RapidOCR returns only each position's best character; decoding needs all the probabilities.
    """

    def __init__(self) -> None:
        cv2.setNumThreads(THREAD_COUNT)
        self._detector = RapidOCR(
            params={
                "Global.log_level": "error",
                "Global.use_cls": False,
                "Global.use_rec": False,
                "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
                "Det.limit_type": "max",
                "Det.limit_side_len": 2000,
                "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            }
        )
        options = SessionOptions()
        options.intra_op_num_threads = THREAD_COUNT
        # A spinning thread would take a core from the detector and from decoding.
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        self._reader = InferenceSession(str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"), options)
        alphabet = self._reader.get_modelmeta().custom_metadata_map["character"].splitlines()
        self.characters: list[str] = ["", *alphabet, " "]

    def detect_lines(self, image: Pixels, scale: float) -> list[Quad]:
        """Return the text lines of `image` in its own coordinates, detected at `scale`."""
        height, width = image.shape[:2]
        size = (max(round(width * scale), 32), max(round(height * scale), 32))
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized = cv2.resize(image, size, interpolation=interpolation)
        boxes = cast(TextDetOutput, self._detector(resized)).boxes
        factors = np.array([width / size[0], height / size[1]])
        return [] if boxes is None else [(box * factors).astype(np.float32) for box in boxes]

    def read_line(self, line_image: Pixels, width_scale: float = 1.0) -> Probabilities:
        height, width = line_image.shape[:2]
        scaled_width = int(np.clip(width / height * LINE_HEIGHT * width_scale, 16, MAX_LINE_WIDTH))
        resized = cv2.resize(line_image, (scaled_width, LINE_HEIGHT), interpolation=cv2.INTER_AREA)
        normalized = resized.astype(np.float32).transpose(2, 0, 1) / 127.5 - 1
        padded = np.pad(normalized, ((0, 0), (0, 0), (0, max(MIN_LINE_WIDTH - scaled_width, 16))))
        (batch,) = self._reader.run(None, {self._reader.get_inputs()[0].name: padded[np.newaxis]})
        return np.asarray(batch[0], dtype=np.float32)
