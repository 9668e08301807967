"""What the API and the worker exchange through Redis for one extraction."""

from dataclasses import dataclass

from pydantic import BaseModel

from okawari.imports.structuring.draft import Draft
from okawari.settings import Settings

EXTRACT_RECIPE_TASK = "imports.extract_recipe"
JOB_EXPIRY_SECONDS = 120


class JobResult(BaseModel):
    draft: Draft | None = None
    has_failed: bool = False


@dataclass(frozen=True)
class JobKeys:
    images: str
    result: str


def get_job_keys(settings: Settings, job_id: str) -> JobKeys:
    prefix = f"{settings.redis_key_prefix}:imports:{job_id}"
    return JobKeys(images=f"{prefix}:images", result=f"{prefix}:result")


def get_heartbeat_key(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:imports:worker-heartbeat"
