from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class CommunityListing(Base):
    """A narrow row per community recipe, for paging and search.

    A trigger on `recipes` maintains it, so that a plain INSERT by an editor is listed too. A
    listing grants no access: every read joins the recipe and checks that it is published.
    """

    __tablename__ = "community_listings"
    __table_args__ = (
        Index(None, "sequence_number", unique=True),
        Index("ix_community_listings_official", "sequence_number", postgresql_where="is_official"),
        Index(
            "ix_community_listings_ngrams",
            text("get_text_ngrams(search_text)"),
            postgresql_using="gin",
            # Searches far outnumber writes, and each would scan a pending list sequentially.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True
    )
    # The order of publication. Editing a recipe does not change it.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    is_official: Mapped[bool]
    # The title, ingredient names and tags, after `normalize_search_text`.
    search_text: Mapped[str]
