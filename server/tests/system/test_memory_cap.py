"""Inputs at and beyond each limit, against one API process whose peak memory is bounded."""

import json
import re
from pathlib import Path
from uuid import uuid4

import pytest
from PIL import Image

from dev.deployment import run_api
from dev.records import build_change, build_create, build_ingredient
from okawari.body_limit import MEGABYTE
from tests.support.images import create_jpeg, create_wav, encode_image

MEMORY_CAP_MEGABYTES = 512


async def generate_gigabyte():
    for _ in range(1024):
        yield b" " * MEGABYTE


def push_content(device, content):
    headers = {"Content-Type": "application/json"}
    return device.client.post("/sync/push", content=content, headers=headers)


def push_changes(device, changes):
    return push_content(device, json.dumps({"changes": changes}, separators=(",", ":")))


def push_recipe(device, **fields):
    return push_changes(device, [build_create("recipes", **fields)])


def build_largest_recipe():
    ingredient = {**build_ingredient("a" * 200, 1, "a" * 40), "note": "a" * 500}
    return build_create("recipes", ingredients=[ingredient] * 200, steps=["a" * 4000] * 100)


def build_unknown_fields():
    return build_change("recipes", uuid4(), {f"{index:x}": 0 for index in range(900_000)})


def upload_png(device, mode, size):
    return device.put_media(encode_image(Image.new(mode, size), "PNG", compress_level=1))


def import_photos(device, contents):
    return device.client.post("/imports/photo", files=[("images", it) for it in contents])


CASES = {
    "1 GB push": (lambda it: push_content(it, generate_gigabyte()), "request_too_large"),
    "3 million changes": (lambda it: push_changes(it, [{}] * 3_000_000), "invalid_request"),
    "3 million ingredients": (
        lambda it: push_recipe(it, ingredients=[{}] * 3_000_000),
        "invalid_record",
    ),
    "900,000 fields": (lambda it: push_changes(it, [build_unknown_fields()]), "invalid_record"),
    "9 MB note": (lambda it: push_recipe(it, note="a" * 9 * MEGABYTE), "invalid_record"),
    "10 MB of recipes": (
        lambda it: push_changes(it, [build_largest_recipe() for _ in range(18)]),
        "applied",
    ),
    "16 MB photo": (lambda it: it.put_media(create_jpeg() + bytes(16 * MEGABYTE)), "too_large"),
    "51 megapixels": (lambda it: upload_png(it, "1", (7150, 7150)), "media_too_large"),
    "49-megapixel JPEG": (lambda it: it.put_media(create_jpeg((7000, 7000))), "/media/"),
    "49-megapixel PNG": (lambda it: upload_png(it, "RGBA", (7000, 7000)), "/media/"),
    "49-megapixel palette PNG": (lambda it: upload_png(it, "P", (7000, 7000)), "/media/"),
    "49-megapixel WebP": (
        lambda it: it.put_media(encode_image(Image.new("RGB", (7000, 7000)), "WEBP", method=0)),
        "media_too_large",
    ),
    "31 MB recording": (lambda it: it.put_media(create_wav(16_250_000), "audio"), "too_large"),
    "65 MB import": (lambda it: import_photos(it, [bytes(13 * MEGABYTE)] * 5), "too_large"),
    "9 MB of import text": (
        lambda it: it.client.post("/imports/text", json={"text": "a" * 9 * MEGABYTE}),
        "request_too_large",
    ),
}


def read_peak_megabytes(process_id):
    """Linux only."""
    status = Path(f"/proc/{process_id}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+)", status)[1]) // 1024


@pytest.mark.parametrize("name", CASES)
async def test_the_api_answers_within_the_memory_cap(environment, create_device, log_file, name):
    send_request, expected_text = CASES[name]

    with run_api(environment, output=log_file) as api:
        response = await send_request(await create_device("Alice", api.url))
        peak_megabytes = read_peak_megabytes(api.process.pid)

    print(f"\n{name}: {response.elapsed.total_seconds():.2f} s, {peak_megabytes} MB")
    assert expected_text in response.text
    assert peak_megabytes <= MEMORY_CAP_MEGABYTES
