import pytest

from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.spoken import structure_transcript


def test_english_talk_becomes_a_draft():
    transcript = (
        "okay so today I'm making onion soup\n"
        "so I chop two onions, no, three\n"
        "hang on that's the phone\n"
        "um then fry the onions in butter"
    )

    assert structure_transcript(transcript) == Draft(
        title="Onion soup",
        ingredients=["3 onions", "butter"],
        steps=["Chop three onions", "Fry the onions in butter"],
        note="Hang on that's the phone",
    )


def test_japanese_talk_becomes_a_draft():
    transcript = (
        "えーと今日は焼きなすを作ります。なすを二本いや三本焼きます。"
        "お皿どこだっけ。ポン酢をかけます。"
    )

    assert structure_transcript(transcript) == Draft(
        title="焼きなす",
        ingredients=["なす 3本", "ポン酢"],
        steps=["なすを三本焼きます。", "ポン酢をかけます。"],
        note="お皿どこだっけ。",
    )


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("add two hundred and fifty grams of flour", ["250 grams flour"]),
        ("add one and a half cups of milk", ["1 1/2 cups milk"]),
        ("add a cup and a half of milk", ["1 1/2 cup milk"]),
        ("cup and a half of milk", ["1 1/2 cup milk"]),
        ("add 1,000 ml of water", ["1000 ml water"]),
        ("add two 14 ounce cans of beans", ["2 cans beans"]),
        ("take two eggs and beat the two eggs", ["2 eggs"]),
        ("add salt and half a lemon", ["salt", "1/2 lemon"]),
        ("add three quarters of a cup of oats", ["3/4 cup oats"]),
        ("add two or three carrots", ["2-3 carrots"]),
        ("add a splash of vinegar", ["vinegar"]),
        ("add a teaspoon each of cumin and salt", ["1 teaspoon cumin", "1 teaspoon salt"]),
        ("add 3 spoons of honey and 2 of oil", ["3 spoons honey", "2 spoons oil"]),
        ("grate the cheddar about 80 grams", ["80 grams cheddar"]),
        ("add two tablespoons of zhoug", ["2 tablespoons zhoug"]),
        ("cut the lemon in half", ["lemon"]),
        ("cream the butter for five minutes", ["butter"]),
        ("switch on the rice cooker", []),
        ("牛乳を二百五十ミリ入れる", ["牛乳 250ミリ"]),
        ("みりんを大さじ一と塩少々", ["みりん 大さじ1", "塩 少々"]),
        ("大根を四分の一本おろす", ["大根 1/4本"]),
        ("酒と醤油を大さじ2ずつ入れる", ["酒 大さじ2", "醤油 大さじ2"]),
        ("トマトを4つに切ってフライパンに入れる", ["トマト"]),
        ("ケッパーを10グラム入れる", ["ケッパー 10グラム"]),
    ],
)
def test_spoken_amounts_are_written_in_digits(sentence, expected):
    assert structure_transcript(sentence).ingredients == expected


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("add two no three eggs", ["3 eggs"]),
        ("add 200 grams of sugar sorry 150", ["150 grams sugar"]),
        ("add an egg actually make that two", ["2 egg"]),
        ("add a cup of rice and stir it\nno wait two cups of rice", ["2 cups rice"]),
        ("add 2 eggs actually ten minutes later", ["2 eggs"]),
        ("砂糖を大さじ1じゃなくて2入れる", ["砂糖 大さじ2"]),
    ],
)
def test_a_correction_replaces_the_amount(transcript, expected):
    assert structure_transcript(transcript).ingredients == expected


def test_a_later_reference_does_not_add_an_ingredient():
    draft = structure_transcript("slice two red onions\nfry the onion")

    assert draft.ingredients == ["2 red onions"]


def test_food_in_an_aside_is_not_an_ingredient():
    assert structure_transcript("boil the pasta shells\nthe dog stole my ham").ingredients == []


def test_a_spoken_ingredient_list_is_not_a_step():
    draft = structure_transcript("you'll need two pears and some honey\nbake for ten minutes")

    assert draft.steps == ["Bake for ten minutes"]


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("alright lemon rice\nboil the rice", "Lemon rice"),
        ("boil the rice\nand that's my lemon rice", "Lemon rice"),
        ("is it recording\nboil the rice\nthat's enough", ""),
        ("はい卵かけご飯\n卵を割ります", "卵かけご飯"),
    ],
)
def test_the_title_is_the_dish_that_the_speaker_names(transcript, expected):
    assert structure_transcript(transcript).title == expected


def test_speech_without_punctuation_is_split_into_steps():
    transcript = (
        "melt the butter in a wide pan over a low heat then add the flour and stir it for a minute"
        " pour in the milk a little at a time season it well"
    )

    assert structure_transcript(transcript).steps == [
        "Melt the butter in a wide pan over a low heat",
        "Add the flour and stir it for a minute",
        "Pour in the milk a little at a time",
        "Season it well",
    ]


def test_servings_after_the_title_are_split_from_it():
    draft = structure_transcript("I'm making tomato soup for four")

    assert draft == Draft(title="Tomato soup", servings=4)
