from dataclasses import dataclass, field


@dataclass
class Draft:
    """A recipe read from unstructured input. An ingredient that ends with ":" is a heading."""

    title: str = ""
    servings: int | None = None
    ingredients: list[str] = field(default_factory=list)
    steps: list[str] = field(default_factory=list)
    note: str = ""
    doubtful_lines: list[str] = field(default_factory=list)
