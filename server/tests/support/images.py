import wave
from io import BytesIO

from PIL import Image


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(size=(40, 30), **options):
    return encode_image(Image.new("RGB", size, "orange"), "JPEG", **options)


def create_wav(frame_count=100):
    buffer = BytesIO()
    with wave.open(buffer, "wb") as recording:
        recording.setparams((1, 2, 16000, 0, "NONE", ""))
        recording.writeframes(bytes(2 * frame_count))
    return buffer.getvalue()
