from datetime import timedelta

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.auth.codes import CODE_LIFETIME, FAILURE_WINDOW
from okawari.auth.models import SignInCode, UserSession
from okawari.dish_requests.models import DishRequest
from okawari.dish_requests.service import IS_EXPIRED
from okawari.records.models import (
    MealEvent,
    MealRecord,
    PlanEntry,
    Recipe,
    ShoppingItem,
    SyncedRecord,
)

DELETED_CONTENT_RETENTION = timedelta(days=30)

# A favourite has no content: its id is derived from its only field.
PURGED_VALUES_BY_MODEL: dict[type[SyncedRecord], dict[str, object]] = {
    Recipe: {
        "title": "",
        "ingredients": [],
        "steps": [],
        "note": "",
        "tags": [],
        "photo_urls": [],
        "audio_urls": [],
        "source_recipe_id": None,
        "source_url": None,
    },
    MealRecord: {
        "title": "",
        "recipe_id": None,
        "photo_urls": [],
        "note": "",
        "restaurant_name": None,
        "event_id": None,
    },
    MealEvent: {"title": "", "scene_photo_urls": [], "note": ""},
    PlanEntry: {"recipe_id": None, "text": ""},
    ShoppingItem: {
        "name": "",
        "quantity": None,
        "quantity_max": None,
        "unit": "",
        "note": "",
        "recipe_id": None,
        "recipe_title": "",
    },
}


async def delete_expired_rows(session: AsyncSession) -> None:
    await session.execute(
        delete(SignInCode).where(
            SignInCode.sent_at < func.now() - CODE_LIFETIME,
            # The row also holds the day's failure count, which must outlive the code.
            or_(
                SignInCode.first_failure_at.is_(None),
                SignInCode.first_failure_at < func.now() - FAILURE_WINDOW,
            ),
        )
    )
    await session.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
    await session.execute(delete(DishRequest).where(IS_EXPIRED))


async def purge_deleted_records(session: AsyncSession) -> None:
    """Erase the content of old tombstones.

    This changes nothing that a device shows, so it takes no user lock and writes no sync entry.
    It skips a row that a push is writing, and so cannot deadlock with one.
    """
    for model, purged_values in PURGED_VALUES_BY_MODEL.items():
        due_ids = (
            select(model.id)
            .where(
                model.deleted,
                ~model.is_purged,
                model.updated_at < func.now() - DELETED_CONTENT_RETENTION,
            )
            .with_for_update(skip_locked=True)
        )
        await session.execute(
            update(model)
            .where(model.id.in_(due_ids))
            .values(is_purged=True, **purged_values)
            .execution_options(synchronize_session=False)
        )
