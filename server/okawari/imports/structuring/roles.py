"""Gives each line its role in the recipe, from its own kind and those of its neighbours."""

from enum import Enum, auto

from okawari.imports.structuring.line_kinds import Kind, is_remark
from okawari.imports.structuring.lines import Line, Marker
from okawari.imports.structuring.words import contains_food, is_japanese


class Role(Enum):
    HEADING = auto()
    INGREDIENT_SECTION = auto()
    INGREDIENT = auto()
    STEP_SECTION = auto()
    STEP = auto()
    NOTE = auto()


class Region(Enum):
    INTRODUCTION = auto()
    INGREDIENTS = auto()
    STEPS = auto()
    NOTES = auto()


HEADING_REGIONS = {
    Kind.INGREDIENTS_HEADING: Region.INGREDIENTS,
    Kind.STEPS_HEADING: Region.STEPS,
    Kind.NOTES_HEADING: Region.NOTES,
}
ROLE_REGIONS = {
    Role.INGREDIENT: Region.INGREDIENTS,
    Role.INGREDIENT_SECTION: Region.INGREDIENTS,
    Role.STEP: Region.STEPS,
    Role.STEP_SECTION: Region.STEPS,
}
LOOKAHEAD_LINE_COUNT = 4
MIN_PHRASE_WORD_COUNT = 4
MAX_UNMEASURED_INGREDIENT_LENGTH = 90


def assign_roles(lines: list[Line]) -> list[Role]:
    return RoleAssigner(lines).assign_all()


def is_ingredient_like(line: Line) -> bool:
    return line.kind is Kind.MEASURED or (line.kind is Kind.FRAGMENT and contains_food(line.text))


def starts_with_food(line: Line) -> bool:
    return not is_japanese(line.text) and contains_food(" ".join(line.text.split()[:2]))


def find_last_index(lines: list[Line], kind: Kind) -> int:
    return max((index for index, line in enumerate(lines) if line.kind is kind), default=-1)


class RoleAssigner:
    """Reads lines in order, and tracks the region of the recipe that it is in."""

    def __init__(self, lines: list[Line]) -> None:
        self.lines = lines
        self.roles: list[Role] = []
        self.region = Region.INTRODUCTION
        self.last_ingredients_heading = find_last_index(lines, Kind.INGREDIENTS_HEADING)
        self.last_steps_heading = find_last_index(lines, Kind.STEPS_HEADING)
        self.last_measured_line = find_last_index(lines, Kind.MEASURED)
        self.last_instruction = find_last_index(lines, Kind.INSTRUCTION)
        self.step_marker = Marker.NONE
        self.is_in_remark = False

    def assign_all(self) -> list[Role]:
        for index, line in enumerate(self.lines):
            role = self.choose_role(index)
            self.roles.append(role)
            self.region = HEADING_REGIONS.get(line.kind) or ROLE_REGIONS.get(role, self.region)
            self.is_in_remark = role is Role.NOTE and (self.is_in_remark or is_remark(line.text))
            if role is Role.STEP:
                self.step_marker = line.marker
        return self.roles

    def choose_role(self, index: int) -> Role:
        line = self.lines[index]
        if line.kind in (Kind.INGREDIENTS_HEADING, Kind.STEPS_HEADING):
            return Role.HEADING
        if (
            line.kind is Kind.METADATA
            and line.marker is Marker.NUMBER
            and self.region is Region.STEPS
        ):
            return Role.STEP
        if line.kind in (Kind.NOTES_HEADING, Kind.METADATA) or self.continues_remark(line):
            return Role.NOTE
        if self.region is Region.NOTES:
            return self.choose_in_notes(index)
        if line.kind is Kind.SUBHEADING:
            return self.choose_for_subheading(index)
        if self.region is Region.INTRODUCTION:
            return self.choose_in_introduction(index)
        if self.region is Region.INGREDIENTS:
            return self.choose_in_ingredients(index)
        return self.choose_in_steps(index)

    def continues_remark(self, line: Line) -> bool:
        is_plain = not line.starts_block and line.marker is Marker.NONE
        return self.is_in_remark and is_plain and self.region is Region.STEPS

    def get_following(self, index: int) -> list[Line]:
        return self.lines[index + 1 : index + 1 + LOOKAHEAD_LINE_COUNT]

    def get_rest_of_block(self, index: int) -> list[Line]:
        following = self.get_following(index)
        end = next((offset for offset, line in enumerate(following) if line.starts_block), None)
        return following[:end]

    def starts_measured_list(self, index: int) -> bool:
        pair = self.lines[index : index + 2]
        return len(pair) == 2 and all(
            line.kind is Kind.MEASURED and line.marker is not Marker.NUMBER for line in pair
        )

    def choose_in_notes(self, index: int) -> Role:
        """Notes run to the next heading, unless they precede a recipe that has no headings."""
        if self.last_ingredients_heading < 0 and self.starts_measured_list(index):
            return Role.NOTE if Role.INGREDIENT in self.roles else Role.INGREDIENT
        return Role.NOTE

    def choose_for_subheading(self, index: int) -> Role:
        following = self.get_following(index)
        if not following or following[0].kind in HEADING_REGIONS:
            return Role.NOTE
        if self.region is Region.STEPS:
            is_list = self.starts_measured_list(index + 1)
            return Role.INGREDIENT_SECTION if is_list else Role.STEP_SECTION
        is_item = following[0].kind in (Kind.MEASURED, Kind.FRAGMENT, Kind.SUBHEADING)
        if is_item or (following[0].kind is Kind.PROSE and starts_with_food(following[0])):
            return Role.INGREDIENT_SECTION
        if self.region is Region.INTRODUCTION or index < self.last_steps_heading:
            return Role.NOTE
        return Role.STEP_SECTION

    def choose_in_introduction(self, index: int) -> Role:
        line = self.lines[index]
        if index < self.last_ingredients_heading and line.marker is not Marker.NUMBER:
            return Role.INGREDIENT if self.starts_measured_list(index) else Role.NOTE
        if line.kind is Kind.MEASURED:
            return Role.INGREDIENT
        rest_of_block = self.get_rest_of_block(index)
        if line.kind is Kind.FRAGMENT:
            if self.is_unmarked_section(index):
                return Role.INGREDIENT_SECTION
            is_in_list = line.marker is Marker.BULLET or any(
                map(is_ingredient_like, rest_of_block[:1])
            )
            is_item = line.marker is Marker.BULLET or contains_food(line.text)
            is_subtitle = line.text.startswith(("(", "（"))
            return Role.INGREDIENT if is_in_list and is_item and not is_subtitle else Role.NOTE
        if line.marker is Marker.NUMBER:
            return Role.STEP
        if line.marker is Marker.BULLET and any(map(is_ingredient_like, rest_of_block[:1])):
            return Role.INGREDIENT
        return Role.STEP if self.starts_steps(index) else Role.NOTE

    def starts_steps(self, index: int) -> bool:
        """Tell a first step from an introduction such as "Serve this to guests"."""
        line = self.lines[index]
        if line.kind is not Kind.INSTRUCTION:
            return False
        has_steps_after_ingredients = index < self.last_measured_line < self.last_instruction
        is_introduction = has_steps_after_ingredients or index < self.last_steps_heading
        return not is_introduction or line.text.lower().startswith(("preheat", "heat", "oven"))

    def is_unmarked_section(self, index: int) -> bool:
        """Recognize a heading such as "FISH" by how it differs from the list below it."""
        line, following = self.lines[index], self.get_following(index)
        if not following or line.marker is not Marker.NONE or not is_ingredient_like(following[0]):
            return False
        if following[0].marker is Marker.BULLET:
            return line.starts_block or self.lines[index - 1].marker is Marker.BULLET
        if line.text.isupper() and not following[0].text.isupper():
            return line.relative_height is None or line.starts_block
        is_block_heading = line.starts_block and not following[0].starts_block
        return (
            is_block_heading
            and self.region is not Region.INTRODUCTION
            and not contains_food(line.text)
            and self.roles[-1] is Role.INGREDIENT
        )

    def choose_in_ingredients(self, index: int) -> Role:
        line, previous = self.lines[index], self.lines[index - 1]
        has_steps_heading_ahead = index < self.last_steps_heading
        starts_numbering = line.marker is Marker.NUMBER and previous.marker is not Marker.NUMBER
        if starts_numbering and self.roles[-1] is Role.INGREDIENT and not has_steps_heading_ahead:
            return Role.STEP
        if line.kind is Kind.MEASURED:
            return Role.INGREDIENT
        if line.kind is Kind.FRAGMENT:
            return self.choose_for_fragment(index)
        if self.is_inside_ingredient_list(index):
            is_short = len(line.text) <= MAX_UNMEASURED_INGREDIENT_LENGTH or "(" in line.text[:40]
            return Role.INGREDIENT if is_short else Role.NOTE
        return Role.NOTE if has_steps_heading_ahead and line.kind is Kind.PROSE else Role.STEP

    def choose_for_fragment(self, index: int) -> Role:
        line, following = self.lines[index], self.get_following(index)
        if self.is_unmarked_section(index):
            return Role.INGREDIENT_SECTION
        if self.starts_terse_steps(index):
            return Role.STEP
        if contains_food(line.text) or line.marker is Marker.BULLET:
            return Role.INGREDIENT
        if line.text.startswith(("(", "（")) or line.text.endswith(("!", "?")):
            return Role.NOTE
        if not line.starts_block or self.roles[-1] is not Role.INGREDIENT:
            return Role.INGREDIENT
        if following and following[0].kind is Kind.INSTRUCTION and index > self.last_steps_heading:
            return Role.STEP_SECTION
        return Role.NOTE

    def starts_terse_steps(self, index: int) -> bool:
        """Recognize a block of phrases without verbs after the list: "hot pan, onions first"."""
        block = [self.lines[index], *self.get_rest_of_block(index)]
        is_after_list = index > max(self.last_measured_line, self.last_steps_heading)
        is_new_block = block[0].starts_block and self.roles[-1] is Role.INGREDIENT
        has_phrases = all(len(line.text.split()) >= MIN_PHRASE_WORD_COUNT for line in block[:2])
        return is_after_list and is_new_block and len(block) > 1 and has_phrases

    def is_inside_ingredient_list(self, index: int) -> bool:
        """Return whether a line that reads like a sentence is an item of the list around it."""
        line, previous = self.lines[index], self.lines[index - 1]
        is_first_item = self.roles[-1] in (Role.HEADING, Role.INGREDIENT_SECTION)
        if not is_first_item and (line.starts_block or line.marker is not previous.marker):
            return False
        if index < self.last_steps_heading:
            return True
        rest_of_block = self.get_rest_of_block(index)
        if any(other.kind is Kind.MEASURED for other in rest_of_block[:2]):
            return True
        if (
            line.kind is Kind.PROSE
            and starts_with_food(line)
            and not line.text.endswith((".", "。"))
        ):
            is_before_items = all(other.kind is Kind.FRAGMENT for other in rest_of_block)
            return is_before_items or line.marker is Marker.BULLET
        is_sentence = line.kind is Kind.INSTRUCTION or line.text.endswith((".", "。"))
        return line.marker is Marker.BULLET and (line.kind is Kind.PROSE or not is_sentence)

    def choose_in_steps(self, index: int) -> Role:
        line, following = self.lines[index], self.get_following(index)
        if line.marker is Marker.NUMBER:
            return Role.STEP
        if self.starts_measured_list(index) and (line.starts_block or self.last_steps_heading < 0):
            return Role.INGREDIENT
        if line.kind is Kind.FRAGMENT and line.marker is Marker.NONE and following:
            if self.starts_measured_list(index + 1):
                return Role.INGREDIENT_SECTION
            is_set_apart = line.starts_block and not line.text.endswith((".", "!", "。"))
            if is_set_apart and following[0].kind is Kind.INSTRUCTION:
                return Role.STEP_SECTION
        follows_list = self.step_marker is not Marker.NONE and line.marker is Marker.NONE
        if follows_list and (line.starts_block or self.roles[-1] is Role.NOTE):
            has_more_steps = any(other.marker is self.step_marker for other in following[:1])
            is_list_open = has_more_steps or self.step_marker is not Marker.NUMBER
            return Role.STEP if is_list_open and line.kind is Kind.INSTRUCTION else Role.NOTE
        return Role.STEP
