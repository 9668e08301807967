"""Turns a photo into an upright page that is cropped to its text."""

import math

import cv2
import numpy as np

from okawari.imports.recognition.engine import Engine, Pixels, Quad

# The first detection only locates the text, so a small image is enough.
SURVEY_SIDE = 736
# The second detection scales the text to this height, within these bounds.
TARGET_TEXT_HEIGHT = 36
MAX_DETECTION_PIXEL_COUNT = 1_000_000
MAX_DETECTION_SIDE = 1900
ORIENTATION_SAMPLE_COUNT = 4
ORIENTATION_SAMPLE_WIDTH_IN_HEIGHTS = 7


def measure_quad(quad: Quad) -> tuple[float, float]:
    """Return the width and the height of `quad`."""
    return float(np.linalg.norm(quad[1] - quad[0])), float(np.linalg.norm(quad[3] - quad[0]))


def crop_quad(
    image: Pixels, quad: Quad, *, left_margin: float = 0, vertical_margin: float = 0
) -> Pixels:
    """Return the rectified contents of `quad`. The margins are fractions of its height."""
    width, height = (max(side, 2) for side in measure_quad(quad))
    left, top = left_margin * height, vertical_margin * height
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]]) + np.array([left, top])
    matrix = cv2.getPerspectiveTransform(quad, corners.astype(np.float32))
    size = (round(width + left), max(round(height + 2 * top), 1))
    cropped = cv2.warpPerspective(
        image, matrix, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return np.asarray(cropped, dtype=np.uint8)


def align_quad(quad: Quad) -> Quad:
    """Start `quad` at the corner from which its long side runs right or down."""
    width, height = measure_quad(quad)
    return quad if width >= height else np.roll(quad, -1, axis=0)


def estimate_text_angle(quads: list[Quad]) -> float:
    """Return the mean direction of the long sides in radians, up to a half turn."""
    sides = [complex(*(quad[1] - quad[0])) for quad in map(align_quad, quads)]
    # Squaring doubles each angle, so that opposite directions add up, and favours long lines.
    total = sum(side * side for side in sides)
    return math.atan2(total.imag, total.real) / 2


def rotate_to_text(
    image: Pixels, quads: list[Quad], angle: float, margin: float
) -> tuple[Pixels, list[Quad]]:
    """Rotate `image` by `-angle` and crop it to `quads`. Return it with the moved quads."""
    cosine, sine = math.cos(angle), math.sin(angle)
    rotation = np.array([[cosine, sine], [-sine, cosine]])
    points = np.concatenate(quads) @ rotation.T
    origin = points.min(axis=0) - margin
    width, height = (points.max(axis=0) + margin - origin).astype(int)
    matrix = np.column_stack([rotation, -origin])
    page = cv2.warpAffine(
        image, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    moved_quads = list((points - origin).astype(np.float32).reshape(-1, 4, 2))
    return np.asarray(page, dtype=np.uint8), moved_quads


def measure_legibility(engine: Engine, line_image: Pixels) -> float:
    """Return about the number of characters that the reader is sure of."""
    probabilities = engine.read_line(line_image)
    is_character = probabilities.argmax(axis=1) != 0
    return float((probabilities.max(axis=1)[is_character] ** 4).sum())


def is_upside_down(engine: Engine, image: Pixels, quads: list[Quad], angle: float) -> bool:
    """Read the longest lines both ways up. One vote per page is steadier than one per line."""
    direction = np.array([math.cos(angle), math.sin(angle)])
    longest_quads = sorted(map(align_quad, quads), key=lambda quad: -measure_quad(quad)[0])
    balance = 0.0
    for quad in longest_quads[:ORIENTATION_SAMPLE_COUNT]:
        is_forward = (quad[1] - quad[0]) @ direction > 0
        line_image = crop_quad(image, quad if is_forward else np.roll(quad, 2, axis=0))
        line_image = line_image[:, : ORIENTATION_SAMPLE_WIDTH_IN_HEIGHTS * line_image.shape[0]]
        balance += measure_legibility(engine, line_image)
        balance -= measure_legibility(engine, np.ascontiguousarray(line_image[::-1, ::-1]))
    return balance < 0


def locate_text(engine: Engine, image: Pixels) -> tuple[Pixels, list[Quad]]:
    """Return the upright page and its text lines."""
    quads = engine.detect_lines(image, SURVEY_SIDE / max(image.shape[:2]))
    if not quads:
        return image, []
    angle = estimate_text_angle(quads)
    if is_upside_down(engine, image, quads, angle):
        angle += math.pi
    text_height = max(float(np.median([min(measure_quad(quad)) for quad in quads])), 8)
    page, _ = rotate_to_text(image, quads, angle, margin=2 * text_height)
    scale = min(
        TARGET_TEXT_HEIGHT / text_height,
        math.sqrt(MAX_DETECTION_PIXEL_COUNT / (page.shape[0] * page.shape[1])),
        MAX_DETECTION_SIDE / max(page.shape[:2]),
    )
    return page, engine.detect_lines(page, scale)
