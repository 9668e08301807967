import re

from dev.settings import SERVER_DIRECTORY


def read_documented_sql(page_name, heading):
    """Return the SQL block under `heading`, with psql's :'name' as a bind parameter."""
    page = (SERVER_DIRECTORY.parent / "docs" / "features" / page_name).read_text(encoding="utf-8")
    section = page.split(f"### {heading}\n")[1]
    statement = section.split("```sql\n")[1].split("```")[0]
    return re.sub(r":'(\w+)'", r":\1", statement)
