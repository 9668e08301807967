from celery import shared_task

from okawari.database import run_in_transaction
from okawari.media.cleanup import delete_discarded_files
from okawari.media.storage import create_media_storage
from okawari.settings import Settings

DELETE_DISCARDED_FILES_TASK = "media.delete_discarded_files"


@shared_task(name=DELETE_DISCARDED_FILES_TASK)
def run_file_deletion() -> None:
    settings = Settings()
    storage = create_media_storage(settings)
    while run_in_transaction(settings, lambda session: delete_discarded_files(session, storage)):
        pass
