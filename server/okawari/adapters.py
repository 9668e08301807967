from dataclasses import dataclass

from okawari.google_sign_in.transport import CachingTransport, CertificateTransport
from okawari.imports.extractor import PhotoExtractor, WorkerPhotoExtractor
from okawari.media.storage import MediaStorage, create_media_storage
from okawari.settings import Settings
from okawari.task_queue import CeleryTaskQueue, TaskQueue, create_celery_app


@dataclass(frozen=True)
class Adapters:
    """The external services that tests and the dev entry point may replace."""

    media_storage: MediaStorage
    task_queue: TaskQueue
    google_transport: CertificateTransport
    photo_extractor: PhotoExtractor


def create_adapters(settings: Settings) -> Adapters:
    task_queue = CeleryTaskQueue(create_celery_app(settings))
    return Adapters(
        media_storage=create_media_storage(settings),
        task_queue=task_queue,
        google_transport=CachingTransport(),
        photo_extractor=WorkerPhotoExtractor(settings, task_queue),
    )
