from typing import Literal

from okawari.schemas import Schema

MEDIA_URL_PREFIX = "/media/"

MediaKind = Literal["photo", "audio"]
MediaSize = Literal["full", "thumbnail"]


class UploadedMedia(Schema):
    url: str
