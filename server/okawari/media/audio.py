import os
import re
from typing import BinaryIO

from okawari.media.errors import MediaTooLargeError, MediaUnsupportedError

MAX_AUDIO_BYTES = 30 * 1024 * 1024
HEADER_BYTES = 12
SIGNATURES_BY_CONTENT_TYPE = {
    "audio/wav": rb"RIFF....WAVE",
    "audio/x-caf": rb"caff",
    "audio/mp4": rb"....ftyp",
    "audio/ogg": rb"OggS",
    "audio/webm": rb"\x1a\x45\xdf\xa3",
    "audio/aac": rb"\xff[\xf0\xf1\xf8\xf9]",
    "audio/mpeg": rb"ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb]",
}


def inspect_audio(file: BinaryIO) -> str:
    """Check the size and return the content type, from the file's signature and not its name."""
    if file.seek(0, os.SEEK_END) > MAX_AUDIO_BYTES:
        raise MediaTooLargeError(f"A recording must not exceed {MAX_AUDIO_BYTES // 1024**2} MB")
    file.seek(0)
    header = file.read(HEADER_BYTES)
    for content_type, signature in SIGNATURES_BY_CONTENT_TYPE.items():
        if re.match(signature, header, re.DOTALL):
            return content_type
    raise MediaUnsupportedError(
        f"A recording must be one of {', '.join(SIGNATURES_BY_CONTENT_TYPE)}"
    )
