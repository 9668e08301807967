"""The SQL conditions that decide who reads a record. Sync, REST routes and media all use them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from okawari.account.models import User
from okawari.memberships.models import Membership
from okawari.records.models import GroupOwnableRecord, Recipe, ShareableRecord

# A bind parameter lets a statement be built once and executed for any user.
UserId = UUID | ColumnElement[UUID]

# The aliases keep the subqueries independent of a caller that joins the same tables.
viewer_membership = aliased(Membership, name="viewer_membership")
record_owner = aliased(User, name="record_owner")


def select_group_ids(user_id: UserId) -> Select[UUID]:
    return select(viewer_membership.group_id).where(viewer_membership.user_id == user_id)


def is_permitted_by_operator(model: type[ShareableRecord]) -> ColumnElement[bool]:
    """The record is not hidden, and its owner is not suspended."""
    is_owner_suspended = exists().where(
        record_owner.id == model.owner_id, record_owner.suspended_at.is_not(None)
    )
    return and_(model.hidden_at.is_(None), ~is_owner_suspended)


def is_offered_to_groups(model: type[ShareableRecord]) -> ColumnElement[bool]:
    """The record's `group_ids` take effect: it is not deleted, a draft or a private recipe."""
    if model is Recipe:
        return and_(~Recipe.deleted, ~Recipe.is_draft, Recipe.visibility != "private")
    return ~model.deleted


def is_shared_with(model: type[ShareableRecord], user_id: UserId) -> ColumnElement[bool]:
    """The record is shared with a group that the user is in."""
    group_ids = func.array(select_group_ids(user_id).scalar_subquery(), type_=ARRAY(Uuid))
    return and_(
        model.group_ids.overlap(group_ids),
        is_offered_to_groups(model),
        is_permitted_by_operator(model),
    )


def is_published() -> ColumnElement[bool]:
    """The recipe is in the community, as an official recipe or a member's."""
    return and_(
        Recipe.visibility == "community",
        ~Recipe.deleted,
        ~Recipe.is_draft,
        is_permitted_by_operator(Recipe),
    )


def is_visible_to(model: type[ShareableRecord], user_id: UserId) -> ColumnElement[bool]:
    """The user may view the recipe, meal record or event, and its photos."""
    conditions = [and_(model.owner_id == user_id, ~model.deleted), is_shared_with(model, user_id)]
    if model is Recipe:
        conditions.append(is_published())
    return or_(*conditions)


def is_owned_by_group_of(model: type[GroupOwnableRecord], user_id: UserId) -> ColumnElement[bool]:
    return model.group_id.in_(select_group_ids(user_id))
