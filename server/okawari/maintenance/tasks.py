from celery import shared_task
from celery.schedules import crontab

from okawari.database import run_in_transaction
from okawari.maintenance.service import delete_expired_rows, purge_deleted_records
from okawari.media.cleanup import discard_unlisted_media
from okawari.media.tasks import DELETE_DISCARDED_FILES_TASK
from okawari.settings import Settings

EXPIRY_TASK = "maintenance.delete_expired_rows"
PURGE_TASK = "maintenance.purge_deleted_records"
MEDIA_SCAN_TASK = "maintenance.discard_unlisted_media"


@shared_task(name=EXPIRY_TASK)
def run_expiry() -> None:
    run_in_transaction(Settings(), delete_expired_rows)


@shared_task(name=PURGE_TASK)
def run_purge() -> None:
    run_in_transaction(Settings(), purge_deleted_records)


@shared_task(name=MEDIA_SCAN_TASK)
def run_media_scan() -> None:
    run_in_transaction(Settings(), discard_unlisted_media)


# In UTC.
SCHEDULES_BY_TASK = {
    EXPIRY_TASK: crontab(minute=5),
    PURGE_TASK: crontab(hour=3, minute=10),
    MEDIA_SCAN_TASK: crontab(hour=3, minute=20),
    DELETE_DISCARDED_FILES_TASK: crontab(minute=50),
}
