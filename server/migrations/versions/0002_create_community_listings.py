"""Create community listings, their search functions and the official-recipe trigger"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

HIRAGANA = "".join(map(chr, range(0x3041, 0x3097)))
KATAKANA = "".join(map(chr, range(0x30A1, 0x30F7)))

# Mirrors normalizeSearchText in the app: accents go from Latin letters, and kana keep their marks.
NORMALIZE_SEARCH_TEXT = rf"""
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(
    regexp_replace(
        lower(normalize(
            regexp_replace(normalize(input, NFKD), '([A-Za-z])[\u0300-\u036f]+', '\1', 'g'), NFC
        )),
        '\s+', ' ', 'g'
    ),
    '{KATAKANA}', '{HIRAGANA}'
)
"""

# Bigrams find two-character Japanese words. Trigrams keep English selective, where most bigrams
# occur in most recipes. Hashes index faster than text, and the search rechecks every candidate.
# The high cost makes the planner use the index instead of calling this for each row.
GET_TEXT_NGRAMS = """
CREATE FUNCTION get_text_ngrams(search_text text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
RETURN (
    SELECT array_agg(hashtext(first))
        || array_agg(hashtext(first || second)) FILTER (WHERE second <> ' ')
        || array_agg(hashtext(first || second || third))
            FILTER (WHERE second <> ' ' AND third <> ' ')
    FROM string_to_array(search_text, NULL) AS characters,
        unnest(characters, characters[2:], characters[3:]) AS ngram(first, second, third)
    WHERE first <> ' '
)
"""

# A word's trigrams, or the word itself when it is shorter.
GET_QUERY_NGRAMS = """
CREATE FUNCTION get_query_ngrams(query text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT hashtext(substr(word, generate_series(1, greatest(length(word) - 2, 1)), 3))
    FROM unnest(string_to_array(normalize_search_text(query), ' ')) AS word
    WHERE word <> ''
)
"""

GET_QUERY_PATTERNS = r"""
CREATE FUNCTION get_query_patterns(query text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT '%' || regexp_replace(word, '([%_\\])', '\\\1', 'g') || '%'
    FROM unnest(string_to_array(normalize_search_text(query), ' ')) AS word
)
"""

GET_INGREDIENT_NAMES = """
CREATE FUNCTION get_ingredient_names(ingredients jsonb) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT string_agg(item ->> 'name', ' ') FROM jsonb_array_elements(ingredients) AS item)
"""

UPDATE_COMMUNITY_LISTING = """
CREATE FUNCTION update_community_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.visibility <> 'community' OR NEW.is_draft OR NEW.deleted THEN
        DELETE FROM community_listings WHERE recipe_id = NEW.id;
        RETURN NULL;
    END IF;
    INSERT INTO community_listings (recipe_id, is_official, search_text)
    VALUES (NEW.id, NEW.is_official, normalize_search_text(concat_ws(
        ' ', NEW.title, get_ingredient_names(NEW.ingredients), array_to_string(NEW.tags, ' ')
    )))
    ON CONFLICT (recipe_id) DO UPDATE
    SET is_official = excluded.is_official, search_text = excluded.search_text;
    RETURN NULL;
END $$;

CREATE TRIGGER insert_community_listing AFTER INSERT ON recipes
FOR EACH ROW WHEN (NEW.visibility = 'community')
EXECUTE FUNCTION update_community_listing();

CREATE TRIGGER update_community_listing AFTER UPDATE ON recipes
FOR EACH ROW WHEN ('community' IN (OLD.visibility, NEW.visibility))
EXECUTE FUNCTION update_community_listing();
"""

MAKE_INGREDIENT = """
CREATE FUNCTION make_ingredient(
    name text, quantity float8 = NULL, unit text = '', note text = '', section text = '',
    quantity_max float8 = NULL
) RETURNS jsonb LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    IF coalesce(length(name), 0) NOT BETWEEN 1 AND 200 OR length(unit) > 40
        OR length(note) > 500 OR length(section) > 100
        OR quantity NOT BETWEEN 0 AND 1e9 OR quantity_max NOT BETWEEN 0 AND 1e9
    THEN
        RAISE 'Invalid ingredient name=%', name USING HINT = 'Expected a name of 1 to 200 '
            'characters, unit <= 40, note <= 500, section <= 100, and quantities from 0 to 1e9';
    END IF;
    RETURN jsonb_build_object(
        'name', name, 'quantity', quantity, 'quantityMax', quantity_max,
        'unit', coalesce(unit, ''), 'note', coalesce(note, ''), 'section', coalesce(section, '')
    );
END $$
"""

# An editor's SQL bypasses the API's validation, so the database completes and checks the row.
PREPARE_OFFICIAL_RECIPE = """
CREATE FUNCTION prepare_official_recipe() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF length(NEW.title) NOT BETWEEN 1 AND 100 OR NEW.base_servings NOT BETWEEN 1 AND 50
        OR array_position(NEW.steps || NEW.tags || NEW.photo_urls, NULL) IS NOT NULL
    THEN
        RAISE 'Invalid official recipe title=%', NEW.title USING HINT = 'Expected a title of 1 to '
            '100 characters, base_servings from 1 to 50, and no NULL in an array';
    END IF;
    IF TG_OP = 'INSERT' THEN
        NEW.visibility := 'community';
    END IF;
    NEW.ingredients := to_jsonb(ARRAY(
        SELECT make_ingredient(name, quantity, unit, note, section, "quantityMax")
        FROM jsonb_to_recordset(NEW.ingredients) AS item(
            name text, quantity float8, "quantityMax" float8, unit text, note text, section text
        )
    ));
    RETURN NEW;
END $$;

CREATE TRIGGER prepare_official_recipe BEFORE INSERT OR UPDATE ON recipes
FOR EACH ROW WHEN (NEW.is_official AND NEW.owner_id IS NULL AND NOT NEW.deleted)
EXECUTE FUNCTION prepare_official_recipe();
"""

DEFINITIONS_BY_FUNCTION = {
    "normalize_search_text": NORMALIZE_SEARCH_TEXT,
    "get_text_ngrams": GET_TEXT_NGRAMS,
    "get_query_ngrams": GET_QUERY_NGRAMS,
    "get_query_patterns": GET_QUERY_PATTERNS,
    "get_ingredient_names": GET_INGREDIENT_NAMES,
    "update_community_listing": UPDATE_COMMUNITY_LISTING,
    "make_ingredient": MAKE_INGREDIENT,
    "prepare_official_recipe": PREPARE_OFFICIAL_RECIPE,
}


def upgrade() -> None:
    for definition in DEFINITIONS_BY_FUNCTION.values():
        op.execute(definition)
    op.create_table(
        "community_listings",
        sa.Column(
            "recipe_id",
            sa.Uuid(),
            sa.ForeignKey("recipes.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("is_official", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
    )
    op.create_index(
        "ix_community_listings_sequence_number",
        "community_listings",
        ["sequence_number"],
        unique=True,
    )
    op.create_index(
        "ix_community_listings_official",
        "community_listings",
        ["sequence_number"],
        postgresql_where="is_official",
    )
    op.create_index(
        "ix_community_listings_ngrams",
        "community_listings",
        [sa.text("get_text_ngrams(search_text)")],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_table("community_listings")
    op.execute(f"DROP FUNCTION {', '.join(DEFINITIONS_BY_FUNCTION)} CASCADE")
