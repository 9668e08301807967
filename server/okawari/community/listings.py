"""Pages and searches the community, newest first.

A search has two plans. A common word fills its page from the newest listings, where the n-gram
index would have to sort tens of thousands of matches. A rare word needs that index, and has few
matches to sort. PostgreSQL cannot estimate which case applies, so the first plan is tried first.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Row,
    Select,
    Subquery,
    Text,
    all_,
    bindparam,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.community.models import CommunityListing
from okawari.community.recipes import IS_AUTHOR_UNBLOCKED, SUMMARY_COLUMNS
from okawari.community.schemas import CommunityFilter, CommunityPage, ListedRecipe
from okawari.records.models import Recipe
from okawari.records.visibility import is_published

PAGE_SIZE = 20
RECENT_LISTING_COUNT = 1000

QUERY = bindparam("query", type_=Text)

Plan = Literal["browse", "scan_recent", "use_index"]


async def get_community_page(
    session: AsyncSession, viewer_id: UUID, community_filter: CommunityFilter
) -> CommunityPage:
    query = " ".join(community_filter.query.split())
    parameters = {"viewer_id": viewer_id, "query": query, "cursor": community_filter.cursor}

    async def fetch_rows(plan: Plan) -> Sequence[Row[Any]]:
        statement = build_page_statement(plan, is_official=community_filter.official)
        return (await session.execute(statement, parameters)).all()

    rows = await fetch_rows("scan_recent" if query else "browse")
    if query and len(rows) <= PAGE_SIZE:
        rows = await fetch_rows("use_index")
    return CommunityPage(
        items=[ListedRecipe.model_validate(row) for row in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE - 1].sequence_number if len(rows) > PAGE_SIZE else None,
    )


@cache
def build_page_statement(plan: Plan, *, is_official: bool) -> Select[Any]:
    """Select one row more than a page, which shows whether another page follows."""
    candidates = select_candidates(plan, is_official=is_official)
    # OFFSET keeps this a lookup per candidate, which stops when the page is full.
    summary = (
        select(*SUMMARY_COLUMNS)
        .where(Recipe.id == candidates.c.recipe_id, is_published(), IS_AUTHOR_UNBLOCKED)
        .offset(0)
        .lateral()
    )
    return (
        select(summary, candidates.c.sequence_number)
        .select_from(candidates.join(summary, true()))
        .order_by(candidates.c.sequence_number.desc())
        .limit(literal_column(str(PAGE_SIZE + 1)))
    )


def select_candidates(plan: Plan, *, is_official: bool) -> Subquery:
    listings = select(CommunityListing).where(
        CommunityListing.sequence_number < bindparam("cursor", type_=BigInteger)
    )
    if is_official:
        listings = listings.where(CommunityListing.is_official)
    if plan == "browse":
        return listings.subquery()

    if plan == "scan_recent":
        newest_first = listings.order_by(CommunityListing.sequence_number.desc())
        source = newest_first.limit(literal_column(str(RECENT_LISTING_COUNT))).subquery()
    else:
        has_ngrams = func.get_text_ngrams(CommunityListing.search_text).bool_op("@>")(
            func.get_query_ngrams(QUERY)
        )
        # OFFSET keeps the planner from walking the sequence index and computing n-grams per row.
        source = listings.where(has_ngrams).offset(0).subquery()
    return (
        select(source.c.recipe_id, source.c.sequence_number)
        .where(contains_every_word(source.c.search_text))
        .order_by(source.c.sequence_number.desc())
        .subquery()
    )


def contains_every_word(search_text: ColumnElement[str]) -> ColumnElement[bool]:
    patterns = select(func.get_query_patterns(QUERY)).scalar_subquery()
    return search_text.like(all_(patterns.cast(ARRAY(Text))))
