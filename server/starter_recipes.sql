-- The official starter recipes. Safe to run again: a recipe whose id exists is left as it is,
-- so later edits and removals by an editor stay.
SET client_encoding = 'UTF8';

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '08e647f0-20a1-43eb-bd88-9d58c789248e', true, 'community',
  'ほうれん草のごま和え', 2, ARRAY['和食', '副菜'],
  jsonb_build_array(
    make_ingredient('ほうれん草', 200, 'g'),
    make_ingredient('塩', note => '少々'),
    make_ingredient('白すりごま', 2, '大さじ', section => '和え衣'),
    make_ingredient('しょうゆ', 2, '小さじ', section => '和え衣'),
    make_ingredient('砂糖', 2, '小さじ', section => '和え衣')
  ),
  ARRAY[
    '塩を入れた熱湯にほうれん草を根元から入れ、1分ゆでる。',
    '冷水にとって水気をしっかり絞り、4cmの長さに切る。',
    '和え衣の材料をボウルで混ぜる。',
    'ほうれん草をもう一度絞り、食べる直前に和える。'
  ],
  '小松菜やいんげんでも作れます。'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '38398ddd-a49f-4e1a-a56a-0ee0f39f9855', true, 'community',
  'Banana bread', 8, ARRAY['baking', 'sweet'],
  jsonb_build_array(
    make_ingredient('Very ripe bananas', 3),
    make_ingredient('Butter', 110, 'g', note => 'melted'),
    make_ingredient('Soft brown sugar', 120, 'g'),
    make_ingredient('Eggs', 2),
    make_ingredient('Plain flour', 225, 'g'),
    make_ingredient('Bicarbonate of soda', 1, 'tsp'),
    make_ingredient('Ground cinnamon', 0.5, 'tsp'),
    make_ingredient('Salt', 0.25, 'tsp')
  ),
  ARRAY[
    'Heat the oven to 175°C and line a 900 g loaf tin.',
    'Mash the bananas, then beat in the butter, sugar and eggs.',
    'Fold in the flour, bicarbonate of soda, cinnamon and salt, stopping as soon as no dry flour shows.',
    'Bake for 55 minutes, until a skewer comes out clean. Cover with foil if the top darkens early.',
    'Cool in the tin for 10 minutes before turning out.'
  ],
  'The blacker the bananas, the better the loaf. Slices freeze well.'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '0d73a688-fa2c-4d26-9ca7-030adbb267b8', true, 'community',
  'Apple crumble', 6, ARRAY['baking', 'sweet', 'autumn'],
  jsonb_build_array(
    make_ingredient('Cooking apples', 800, 'g', note => 'peeled and cut into chunks', section => 'Filling'),
    make_ingredient('Caster sugar', 50, 'g', section => 'Filling'),
    make_ingredient('Ground cinnamon', 1, 'tsp', section => 'Filling'),
    make_ingredient('Plain flour', 175, 'g', section => 'Topping'),
    make_ingredient('Cold butter', 110, 'g', note => 'cubed', section => 'Topping'),
    make_ingredient('Demerara sugar', 80, 'g', section => 'Topping'),
    make_ingredient('Rolled oats', 50, 'g', section => 'Topping'),
    make_ingredient('Salt', 1, 'pinch', section => 'Topping')
  ),
  ARRAY[
    'Heat the oven to 190°C.',
    'Toss the apples with the caster sugar, cinnamon and a splash of water in a baking dish.',
    'Rub the butter into the flour and salt until it looks like coarse crumbs, then stir in the demerara sugar and oats.',
    'Scatter over the apples without pressing down.',
    'Bake for 40 minutes, until golden and bubbling at the edges.'
  ],
  'Serve with custard or vanilla ice cream.'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'debb08e2-e025-475b-9a01-110c8e79680d', true, 'community',
  '豆腐とわかめの味噌汁', 2, ARRAY['和食', '汁物', '時短'],
  jsonb_build_array(
    make_ingredient('絹ごし豆腐', 150, 'g'),
    make_ingredient('乾燥わかめ', 2, 'g'),
    make_ingredient('長ねぎ', 0.25, '本'),
    make_ingredient('だし', 400, 'ml'),
    make_ingredient('味噌', 1.5, '大さじ')
  ),
  ARRAY[
    '豆腐は1.5cm角に、長ねぎは小口切りにする。',
    '鍋でだしを温め、豆腐とわかめを入れて2分煮る。',
    '火を止めて味噌を溶き入れる。',
    '長ねぎを加え、煮立つ直前まで温める。'
  ],
  '味噌を入れたあとは沸騰させないと、香りよく仕上がります。'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '815a8b80-328f-4591-b5e6-16481550286c', true, 'community',
  'Fluffy pancakes', 2, ARRAY['breakfast', 'sweet', 'vegetarian'],
  jsonb_build_array(
    make_ingredient('Plain flour', 130, 'g'),
    make_ingredient('Baking powder', 2, 'tsp'),
    make_ingredient('Sugar', 1, 'tbsp'),
    make_ingredient('Salt', 1, 'pinch'),
    make_ingredient('Egg', 1),
    make_ingredient('Milk', 140, 'ml'),
    make_ingredient('Butter', 25, 'g', note => 'melted, plus a little for the pan')
  ),
  ARRAY[
    'Whisk the flour, baking powder, sugar and salt in a bowl.',
    'Add the egg, milk and butter, and stir just until combined. A few lumps are fine. Rest for 5 minutes.',
    'Butter a frying pan over a medium-low heat and spoon in rounds of batter.',
    'Cook for 2 minutes, until bubbles break on top, then flip and cook for 1 minute more.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '38a610ec-9520-4074-bebe-41758d3655de', true, 'community',
  'Greek salad', 2, ARRAY['salad', 'vegetarian', 'quick', 'summer'],
  jsonb_build_array(
    make_ingredient('Ripe tomatoes', 3),
    make_ingredient('Cucumber', 0.5),
    make_ingredient('Red onion', 0.25),
    make_ingredient('Green pepper', 0.5),
    make_ingredient('Kalamata olives', 10),
    make_ingredient('Feta', 100, 'g'),
    make_ingredient('Olive oil', 3, 'tbsp'),
    make_ingredient('Red wine vinegar', 1, 'tbsp'),
    make_ingredient('Dried oregano', 1, 'tsp'),
    make_ingredient('Salt', note => 'to taste')
  ),
  ARRAY[
    'Slice the onion thinly and soak it in cold water for 5 minutes to soften its bite.',
    'Cut the tomatoes into wedges, the cucumber into thick half-moons and the pepper into rings.',
    'Toss the vegetables and olives with the vinegar, most of the oil and a little salt.',
    'Lay the feta on top, and finish with the oregano and the rest of the oil.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '7dbd4292-d611-4e9c-82df-701e80536f22', true, 'community',
  'だし巻き卵', 2, ARRAY['和食', '卵', 'お弁当'],
  jsonb_build_array(
    make_ingredient('卵', 3, '個'),
    make_ingredient('だし', 60, 'ml'),
    make_ingredient('薄口しょうゆ', 1, '小さじ'),
    make_ingredient('みりん', 1, '小さじ'),
    make_ingredient('サラダ油', note => '適量')
  ),
  ARRAY[
    '卵を白身を切るように溶き、だし、しょうゆ、みりんを混ぜる。',
    '卵焼き器を中火で熱して油をなじませ、卵液の1/4を流す。',
    '半熟のうちに奥から手前へ巻き、奥に寄せて油を塗る。',
    '残りも3回に分けて流し、巻いた卵の下にも行き渡らせて巻く。',
    '巻きすで形を整え、3分おいてから切る。'
  ],
  'お弁当に入れるときは、中までしっかり火を通してください。'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '4eaa6124-3761-4600-bb0c-84314cb779f7', true, 'community',
  'Leek and potato soup', 4, ARRAY['soup', 'vegetarian', 'winter'],
  jsonb_build_array(
    make_ingredient('Leeks', 3, note => 'sliced and rinsed'),
    make_ingredient('Floury potatoes', 500, 'g', note => 'peeled and diced'),
    make_ingredient('Butter', 40, 'g'),
    make_ingredient('Vegetable stock', 1, 'l'),
    make_ingredient('Milk', 150, 'ml'),
    make_ingredient('Chives', note => 'to serve'),
    make_ingredient('Salt and pepper', note => 'to taste')
  ),
  ARRAY[
    'Melt the butter in a large pan, add the leeks and a pinch of salt, and cook gently with the lid on for 10 minutes.',
    'Add the potatoes and stock. Simmer for 15 minutes, until the potatoes crush easily.',
    'Blend briefly, since long blending turns potato gluey.',
    'Stir in the milk, warm through, season and top with chives.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '3f34c38c-9f18-4c0b-8ec5-e0d1e4ac21a6', true, 'community',
  'Egg fried rice', 2, ARRAY['rice', 'quick', 'vegetarian'],
  jsonb_build_array(
    make_ingredient('Cooked rice', 400, 'g', note => 'cold'),
    make_ingredient('Eggs', 3, note => 'beaten'),
    make_ingredient('Frozen peas', 80, 'g'),
    make_ingredient('Spring onions', 3, note => 'sliced'),
    make_ingredient('Garlic', 1, 'clove', note => 'chopped'),
    make_ingredient('Vegetable oil', 2, 'tbsp'),
    make_ingredient('Soy sauce', 1.5, 'tbsp'),
    make_ingredient('Sesame oil', 1, 'tsp')
  ),
  ARRAY[
    'Break up the rice with wet fingers so that no clumps remain.',
    'Heat half the vegetable oil in a wok, scramble the eggs until barely set, and tip them out.',
    'Add the rest of the oil, the garlic and the peas. After 1 minute add the rice, and stir-fry over a high heat for 4 minutes, until steaming hot.',
    'Pour the soy sauce around the edge of the wok, return the eggs, and toss with the spring onions and sesame oil.'
  ],
  'Chill leftover rice within an hour of cooking, and use it the next day.'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '4cbb0f72-bf76-4ecb-b44b-cadd2bdb1ef2', true, 'community',
  '麻婆豆腐', 2, ARRAY['中華', '豚肉', '豆腐'],
  jsonb_build_array(
    make_ingredient('木綿豆腐', 300, 'g'),
    make_ingredient('豚ひき肉', 120, 'g'),
    make_ingredient('長ねぎ', 0.5, '本', note => 'みじん切り'),
    make_ingredient('にんにく', 1, 'かけ', note => 'みじん切り'),
    make_ingredient('生姜', 1, 'かけ', note => 'みじん切り'),
    make_ingredient('ごま油', 1, '大さじ'),
    make_ingredient('豆板醤', 1, '小さじ', section => '調味料'),
    make_ingredient('甜麺醤', 1, '大さじ', section => '調味料'),
    make_ingredient('しょうゆ', 2, '小さじ', section => '調味料'),
    make_ingredient('鶏がらスープ', 180, 'ml', section => '調味料'),
    make_ingredient('片栗粉', 2, '小さじ', section => '水溶き片栗粉'),
    make_ingredient('水', 4, '小さじ', section => '水溶き片栗粉')
  ),
  ARRAY[
    '豆腐を2cm角に切り、熱湯で2分ゆでて水気をきる。',
    'ごま油でひき肉を炒め、脂が透き通ったら、にんにく、生姜、豆板醤、甜麺醤を加えて香りを出す。',
    'スープ、しょうゆ、豆腐を加えて4分煮る。',
    '長ねぎを加えて火を止め、水溶き片栗粉を回し入れる。',
    '強めの火で1分煮立て、とろみをつける。'
  ],
  '好みで花椒やラー油をかけてください。'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '4979f894-8c2d-4359-a24f-9a6846bfeca6', true, 'community',
  'Mushroom risotto', 4, ARRAY['rice', 'autumn'],
  jsonb_build_array(
    make_ingredient('Chestnut mushrooms', 400, 'g', note => 'sliced'),
    make_ingredient('Risotto rice', 300, 'g'),
    make_ingredient('Onion', 1, note => 'finely chopped'),
    make_ingredient('Garlic', 2, 'cloves', note => 'chopped'),
    make_ingredient('Dry white wine', 125, 'ml'),
    make_ingredient('Vegetable stock', 1.1, 'l', note => 'hot'),
    make_ingredient('Butter', 50, 'g'),
    make_ingredient('Olive oil', 1, 'tbsp'),
    make_ingredient('Parmesan', 60, 'g', note => 'grated'),
    make_ingredient('Salt and pepper', note => 'to taste')
  ),
  ARRAY[
    'Fry the mushrooms in the oil over a high heat for 6 minutes, until browned. Season and set aside.',
    'Soften the onion and garlic in half the butter for 6 minutes, then stir in the rice until it is hot.',
    'Add the wine and let it bubble away.',
    'Add the stock a ladle at a time, stirring often, for 18 minutes, until the rice is tender with a little bite.',
    'Off the heat, beat in the mushrooms, Parmesan and remaining butter. Cover and rest for 2 minutes.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '8da55c6c-eed9-47c3-b568-d20917b15ad6', true, 'community',
  'Three-bean chilli', 4, ARRAY['vegan', 'batch cooking', 'spicy'],
  jsonb_build_array(
    make_ingredient('Kidney beans', 1, 'can', note => 'drained'),
    make_ingredient('Black beans', 1, 'can', note => 'drained'),
    make_ingredient('Pinto beans', 1, 'can', note => 'drained'),
    make_ingredient('Chopped tomatoes', 800, 'g'),
    make_ingredient('Onion', 1, note => 'chopped'),
    make_ingredient('Red pepper', 1, note => 'chopped'),
    make_ingredient('Garlic', 3, 'cloves', note => 'chopped'),
    make_ingredient('Olive oil', 2, 'tbsp'),
    make_ingredient('Ground cumin', 2, 'tsp'),
    make_ingredient('Smoked paprika', 2, 'tsp'),
    make_ingredient('Chilli flakes', 0.5, 'tsp'),
    make_ingredient('Lime', 1),
    make_ingredient('Salt', note => 'to taste')
  ),
  ARRAY[
    'Soften the onion and pepper in the oil for 8 minutes.',
    'Stir in the garlic and spices and cook for 1 minute.',
    'Add the tomatoes, the beans and half a mug of water. Simmer uncovered for 30 minutes.',
    'Crush a few beans against the pan to thicken the sauce, then season with salt and lime juice.'
  ],
  'Better the next day. Serve with rice or baked potatoes.'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'e6527f21-524b-4e66-b232-ae2e9f7d389e', true, 'community',
  '鶏の唐揚げ', 3, ARRAY['和食', '鶏肉', 'お弁当'],
  jsonb_build_array(
    make_ingredient('鶏もも肉', 500, 'g'),
    make_ingredient('片栗粉', 6, '大さじ'),
    make_ingredient('揚げ油', note => '適量'),
    make_ingredient('しょうゆ', 2, '大さじ', section => '下味'),
    make_ingredient('酒', 1, '大さじ', section => '下味'),
    make_ingredient('生姜', 1, 'かけ', note => 'すりおろし', section => '下味'),
    make_ingredient('にんにく', 1, 'かけ', note => 'すりおろし', section => '下味')
  ),
  ARRAY[
    '鶏肉を大きめのひと口大に切り、下味をもみ込んで冷蔵庫で20分おく。',
    '汁気を軽くきり、片栗粉をしっかりまぶす。',
    '160℃の油で4分揚げ、取り出して4分休ませる。',
    '油を190℃に上げて1分揚げる。いちばん大きいものを切り、中まで火が通ったことを確かめる。'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '56914372-cdfc-4443-8b66-e528f8e05011', true, 'community',
  'Beef stew with carrots', 4, ARRAY['beef', 'winter', 'batch cooking'],
  jsonb_build_array(
    make_ingredient('Braising beef', 700, 'g', note => 'in large chunks'),
    make_ingredient('Plain flour', 2, 'tbsp'),
    make_ingredient('Vegetable oil', 2, 'tbsp'),
    make_ingredient('Onions', 2, note => 'cut into wedges'),
    make_ingredient('Carrots', 4, note => 'thickly sliced'),
    make_ingredient('Tomato purée', 2, 'tbsp'),
    make_ingredient('Red wine', 200, 'ml'),
    make_ingredient('Beef stock', 500, 'ml'),
    make_ingredient('Bay leaves', 2),
    make_ingredient('Salt and pepper', note => 'to taste')
  ),
  ARRAY[
    'Heat the oven to 160°C. Toss the beef with the flour, salt and pepper.',
    'Brown the beef in the oil in a casserole, in two batches, and lift it out.',
    'Fry the onions for 5 minutes, stir in the tomato purée, then add the wine and scrape the base clean.',
    'Return the beef with the stock and bay. Cover and cook in the oven for 90 minutes.',
    'Add the carrots and cook for 60 minutes more, until the beef gives way to a spoon.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'd23418ef-d5cb-4e19-bd4e-c35c3ad7d8ec', true, 'community',
  'Honey soy salmon', 2, ARRAY['fish', 'quick'],
  jsonb_build_array(
    make_ingredient('Salmon fillets', 2),
    make_ingredient('Soy sauce', 2, 'tbsp'),
    make_ingredient('Honey', 1.5, 'tbsp'),
    make_ingredient('Rice vinegar', 1, 'tbsp'),
    make_ingredient('Ginger', 1, 'tsp', note => 'grated'),
    make_ingredient('Vegetable oil', 1, 'tsp'),
    make_ingredient('Sesame seeds', note => 'to serve')
  ),
  ARRAY[
    'Stir together the soy sauce, honey, vinegar and ginger. Pat the salmon dry.',
    'Fry the salmon skin side down in the oil over a medium heat for 5 minutes.',
    'Turn it, cook for 2 minutes, then wipe out the fat and pour in the sauce.',
    'Spoon the sauce over for 1 minute, until it is glossy and the fish flakes. Scatter with sesame seeds.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '95689c74-9a89-4d2d-b8f3-364fe7e4707a', true, 'community',
  '肉じゃが', 4, ARRAY['和食', '牛肉', '煮物'],
  jsonb_build_array(
    make_ingredient('牛こま切れ肉', 250, 'g'),
    make_ingredient('じゃがいも', 4, '個'),
    make_ingredient('にんじん', 1, '本'),
    make_ingredient('玉ねぎ', 1, '個'),
    make_ingredient('しらたき', 150, 'g'),
    make_ingredient('サラダ油', 1, '大さじ'),
    make_ingredient('だし', 350, 'ml', section => '煮汁'),
    make_ingredient('しょうゆ', 4, '大さじ', section => '煮汁'),
    make_ingredient('みりん', 3, '大さじ', section => '煮汁'),
    make_ingredient('砂糖', 2, '大さじ', section => '煮汁')
  ),
  ARRAY[
    'じゃがいもは4等分、にんじんは乱切り、玉ねぎはくし形に切る。しらたきは下ゆでして食べやすく切る。',
    '鍋に油を熱して牛肉を炒め、野菜としらたきを加えて油を回す。',
    'だし、砂糖、みりんを加え、アクを取って5分煮る。',
    'しょうゆを加え、落としぶたをして弱めの中火で15分煮る。',
    '火を止めて10分おき、味を含ませる。'
  ],
  '豚肉でもおいしく作れます。'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'c9178b11-1ad5-49be-83a1-2dea763d3c9a', true, 'community',
  'Shakshuka', 2, ARRAY['eggs', 'vegetarian', 'breakfast'],
  jsonb_build_array(
    make_ingredient('Eggs', 4),
    make_ingredient('Chopped tomatoes', 400, 'g'),
    make_ingredient('Red pepper', 1, note => 'sliced'),
    make_ingredient('Onion', 1, note => 'sliced'),
    make_ingredient('Garlic', 2, 'cloves', note => 'chopped'),
    make_ingredient('Olive oil', 2, 'tbsp'),
    make_ingredient('Ground cumin', 1, 'tsp'),
    make_ingredient('Paprika', 1, 'tsp'),
    make_ingredient('Parsley', note => 'to serve'),
    make_ingredient('Salt', note => 'to taste')
  ),
  ARRAY[
    'Soften the onion and pepper in the oil in a frying pan for 10 minutes.',
    'Add the garlic and spices, then the tomatoes and some salt. Simmer for 10 minutes, until thick.',
    'Make a hollow for each egg and crack them in.',
    'Cover and cook gently for 6 minutes, until the whites are set. Top with parsley.'
  ],
  'Have bread ready for the sauce.'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '47cb5054-8223-4cbd-abe9-734145ca969b', true, 'community',
  'Red lentil dal', 4, ARRAY['vegan', 'batch cooking', 'spicy'],
  jsonb_build_array(
    make_ingredient('Red lentils', 250, 'g', note => 'rinsed'),
    make_ingredient('Water', 900, 'ml'),
    make_ingredient('Ground turmeric', 1, 'tsp'),
    make_ingredient('Vegetable oil', 3, 'tbsp'),
    make_ingredient('Cumin seeds', 2, 'tsp'),
    make_ingredient('Onion', 1, note => 'thinly sliced'),
    make_ingredient('Garlic', 3, 'cloves', note => 'sliced'),
    make_ingredient('Ginger', 1, 'tbsp', note => 'grated'),
    make_ingredient('Tomatoes', 2, note => 'chopped'),
    make_ingredient('Lemon', 0.5),
    make_ingredient('Salt', 1, 'tsp')
  ),
  ARRAY[
    'Bring the lentils, water and turmeric to the boil, skim, and simmer for 20 minutes, until collapsed.',
    'Meanwhile, sizzle the cumin in the oil, add the onion and fry for 10 minutes, until deep gold.',
    'Add the garlic, ginger and tomatoes, and cook for 4 minutes.',
    'Stir this into the lentils with the salt and lemon juice. Loosen with hot water if it is too thick.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'a2ad351d-87d0-4a75-b65c-81bd2d7dd544', true, 'community',
  '親子丼', 2, ARRAY['和食', '鶏肉', '卵', '時短'],
  jsonb_build_array(
    make_ingredient('鶏もも肉', 200, 'g'),
    make_ingredient('玉ねぎ', 0.5, '個'),
    make_ingredient('卵', 3, '個'),
    make_ingredient('ご飯', 400, 'g'),
    make_ingredient('三つ葉', note => '適量'),
    make_ingredient('だし', 120, 'ml', section => '煮汁'),
    make_ingredient('しょうゆ', 2, '大さじ', section => '煮汁'),
    make_ingredient('みりん', 2, '大さじ', section => '煮汁'),
    make_ingredient('砂糖', 2, '小さじ', section => '煮汁')
  ),
  ARRAY[
    '鶏肉は小さめのそぎ切り、玉ねぎは薄切りにする。卵は軽く溶く。',
    '小さめのフライパンで煮汁と玉ねぎを煮立て、鶏肉を加えて火が通るまで6分煮る。',
    '卵の2/3を回し入れ、ふたをして1分煮る。',
    '残りの卵を加えて好みの固さで火を止め、ご飯にのせて三つ葉を添える。'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'e918fc4b-a312-4705-a8a6-5f412288cee7', true, 'community',
  'Lemon chicken traybake', 4, ARRAY['chicken', 'one pan'],
  jsonb_build_array(
    make_ingredient('Chicken thighs', 8, note => 'bone in, skin on'),
    make_ingredient('New potatoes', 700, 'g', note => 'halved'),
    make_ingredient('Red onions', 2, note => 'cut into wedges'),
    make_ingredient('Lemon', 1),
    make_ingredient('Garlic', 6, 'cloves', note => 'unpeeled'),
    make_ingredient('Olive oil', 3, 'tbsp'),
    make_ingredient('Dried oregano', 2, 'tsp'),
    make_ingredient('Salt', 1, 'tsp')
  ),
  ARRAY[
    'Heat the oven to 210°C.',
    'Toss everything but the lemon in a large roasting tin. Squeeze over half the lemon, and add the other half in slices.',
    'Arrange the chicken on top, skin side up.',
    'Roast for 45 minutes, until the skin is crisp and the chicken reaches 75°C at the bone.',
    'Squeeze the soft garlic into the juices and spoon them over.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'ccf70bbd-b461-4c19-b820-00f82b331e05', true, 'community',
  'Butter chicken', 4, ARRAY['chicken', 'curry'],
  jsonb_build_array(
    make_ingredient('Boneless chicken thighs', 600, 'g', note => 'in large pieces', section => 'Marinade'),
    make_ingredient('Plain yoghurt', 100, 'g', section => 'Marinade'),
    make_ingredient('Garam masala', 2, 'tsp', section => 'Marinade'),
    make_ingredient('Salt', 1, 'tsp', section => 'Marinade'),
    make_ingredient('Butter', 50, 'g', section => 'Sauce'),
    make_ingredient('Onion', 1, note => 'finely chopped', section => 'Sauce'),
    make_ingredient('Garlic', 3, 'cloves', note => 'grated', section => 'Sauce'),
    make_ingredient('Ginger', 1, 'tbsp', note => 'grated', section => 'Sauce'),
    make_ingredient('Mild chilli powder', 2, 'tsp', section => 'Sauce'),
    make_ingredient('Passata', 400, 'g', section => 'Sauce'),
    make_ingredient('Double cream', 120, 'ml', section => 'Sauce'),
    make_ingredient('Sugar', 1, 'tsp', section => 'Sauce')
  ),
  ARRAY[
    'Mix the marinade ingredients and chill for at least 30 minutes.',
    'Brown the chicken in a little of the butter over a high heat, then lift it out.',
    'Soften the onion in the remaining butter for 8 minutes. Add the garlic, ginger and chilli powder.',
    'Pour in the passata and simmer for 10 minutes.',
    'Add the chicken, cream and sugar, and simmer for 10 minutes, until cooked through.'
  ],
  'Serve with basmati rice or naan.'
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  'd3a1008e-7a48-409b-9234-6144f16111ab', true, 'community',
  '豚肉の生姜焼き', 2, ARRAY['和食', '豚肉', '時短'],
  jsonb_build_array(
    make_ingredient('豚ロース薄切り肉', 250, 'g'),
    make_ingredient('玉ねぎ', 0.5, '個'),
    make_ingredient('薄力粉', 2, '小さじ'),
    make_ingredient('サラダ油', 2, '小さじ'),
    make_ingredient('キャベツ', 2, '枚', note => 'せん切り'),
    make_ingredient('生姜', 1, 'かけ', note => 'すりおろし', section => 'たれ'),
    make_ingredient('しょうゆ', 2, '大さじ', section => 'たれ'),
    make_ingredient('みりん', 2, '大さじ', section => 'たれ'),
    make_ingredient('酒', 1, '大さじ', section => 'たれ')
  ),
  ARRAY[
    'たれの材料を混ぜる。玉ねぎは薄切りにする。',
    '豚肉は筋を切り、薄力粉を薄くまぶす。',
    'フライパンに油を熱し、豚肉を中火で両面焼いて取り出す。',
    '玉ねぎを3分炒め、豚肉を戻してたれを加え、照りが出るまでからめる。',
    'キャベツと一緒に盛りつける。'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '94e172fa-7ca9-4dfb-aa7f-5cf2b09248a1', true, 'community',
  'Tomato and basil spaghetti', 2, ARRAY['pasta', 'vegan', 'quick'],
  jsonb_build_array(
    make_ingredient('Spaghetti', 200, 'g'),
    make_ingredient('Tinned plum tomatoes', 400, 'g'),
    make_ingredient('Garlic', 2, 'cloves', note => 'sliced'),
    make_ingredient('Olive oil', 3, 'tbsp'),
    make_ingredient('Basil', 1, 'bunch'),
    make_ingredient('Salt', note => 'to taste')
  ),
  ARRAY[
    'Warm the garlic in the oil until it is pale gold.',
    'Crush in the tomatoes, add the basil stalks and some salt, and simmer for 15 minutes.',
    'Boil the spaghetti in salted water for a minute less than the packet says. Keep a mug of the water.',
    'Remove the stalks. Toss the pasta in the sauce with a splash of its water for 1 minute, then tear in the basil leaves.'
  ],
  ''
) ON CONFLICT (id) DO NOTHING;

INSERT INTO recipes (id, is_official, visibility, title, base_servings, tags, ingredients, steps, note)
VALUES (
  '32b6cc32-db9a-48ea-9fec-54bbbe852a98', true, 'community',
  'Spaghetti carbonara', 2, ARRAY['pasta', 'pork', 'quick'],
  jsonb_build_array(
    make_ingredient('Spaghetti', 200, 'g'),
    make_ingredient('Guanciale', 100, 'g', note => 'or pancetta, diced'),
    make_ingredient('Egg', 1),
    make_ingredient('Egg yolks', 2),
    make_ingredient('Pecorino', 40, 'g', note => 'finely grated'),
    make_ingredient('Black pepper', note => 'to taste')
  ),
  ARRAY[
    'Boil the spaghetti in lightly salted water. Keep a mug of the water.',
    'Meanwhile, fry the guanciale in a dry pan for 6 minutes, until crisp.',
    'Beat the egg and yolks with the pecorino and plenty of pepper.',
    'Take the pan off the heat, add the pasta, then the eggs and a splash of pasta water. Toss until creamy.'
  ],
  'The eggs are only lightly cooked, so use very fresh or pasteurised ones.'
) ON CONFLICT (id) DO NOTHING;
