"""The entry point for `celery -A okawari.worker worker` and `celery -A okawari.worker beat`."""

from celery.signals import setup_logging

from okawari.logs import configure_logging
from okawari.maintenance.tasks import SCHEDULES_BY_TASK
from okawari.settings import Settings
from okawari.task_queue import create_celery_app

settings = Settings()
celery_app = create_celery_app(settings)
celery_app.conf.include = [
    "okawari.auth.tasks",
    "okawari.media.tasks",
    "okawari.imports.tasks",
    "okawari.maintenance.tasks",
]
celery_app.conf.beat_schedule = {
    name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULES_BY_TASK.items()
}


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging(settings)
