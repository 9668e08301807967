export interface DemoRecipe {
  title: string
  /** A file name in dev/seed/photos, without its extension. */
  photo?: string
  servings: number
  tags: string[]
  ingredients: string[]
  steps: string[]
  /** The recipe is logged every `intervalDays`, most recently `daysAgo` days ago. */
  history?: { daysAgo: number; intervalDays: number }
}

export const BUTTER_CHICKEN: DemoRecipe = {
  title: "Butter chicken",
  photo: "butter-chicken-masala",
  servings: 2,
  tags: ["curry", "weeknight"],
  ingredients: [
    "300 g chicken thighs",
    "1 onion",
    "1/2 tbsp garam masala",
    "200 g crushed tomatoes",
    "100 ml cream",
    "salt to taste",
  ],
  steps: [
    "Cut the chicken thighs into bite-sized pieces and brown them for 5 minutes.",
    "Add the chopped onion and cook until soft.",
    "Stir in the tomatoes and garam masala, then simmer for 12 minutes until thick.",
    "Pour in the cream, season with salt and serve with rice.",
  ],
  history: { daysAgo: 9, intervalDays: 24 },
}

export const CARBONARA: DemoRecipe = {
  title: "Carbonara",
  photo: "carbonara",
  servings: 2,
  tags: ["pasta", "weeknight"],
  ingredients: ["200 g spaghetti", "100 g guanciale", "2 eggs", "40 g pecorino", "black pepper"],
  steps: [
    "Boil the spaghetti for 9 minutes.",
    "Fry the guanciale until crisp.",
    "Beat the eggs with the pecorino and plenty of black pepper.",
    "Off the heat, toss the pasta with the eggs and cheese.",
  ],
  history: { daysAgo: 6, intervalDays: 45 },
}

export const BROCCOLI_CARBONARA: DemoRecipe = {
  title: "Broccoli carbonara",
  photo: "baked-pasta-with-broccoli",
  servings: 2,
  tags: ["pasta"],
  ingredients: ["200 g spaghetti", "1 head broccoli", "2 eggs", "70 g pecorino", "black pepper"],
  steps: [
    "Boil the spaghetti for 9 minutes, with the broccoli.",
    "Beat the eggs with the pecorino and plenty of black pepper.",
    "Off the heat, toss the pasta with the eggs and cheese, then bake for 10 minutes until golden.",
  ],
  history: { daysAgo: 2, intervalDays: 60 },
}

export const GOULASH: DemoRecipe = {
  title: "Beef goulash",
  photo: "beef-goulash",
  servings: 4,
  tags: ["stew", "weekend"],
  ingredients: ["600 g stewing beef", "2 onions", "2 tbsp paprika", "3 potatoes", "500 ml stock"],
  steps: [
    "Soften the onions, then brown the beef.",
    "Stir in the paprika, add the stock and simmer for 1 hour 15.",
    "Add the potatoes and cook for 25 minutes more.",
  ],
  history: { daysAgo: 16, intervalDays: 200 },
}

export const EVERYDAY_RECIPES: DemoRecipe[] = [
  {
    title: "Oat pancakes",
    photo: "oatmeal-pancakes",
    servings: 2,
    tags: ["breakfast"],
    ingredients: ["1 cup rolled oats", "1 banana", "2 eggs", "1 tsp baking powder"],
    steps: ["Blend everything and rest for 5 minutes.", "Fry ladlefuls for 2 minutes a side."],
    history: { daysAgo: 0, intervalDays: 7 },
  },
  {
    title: "Miso soup",
    servings: 2,
    tags: ["soup"],
    ingredients: ["400 ml dashi", "1 1/2 tbsp miso", "100 g silken tofu", "1 spring onion"],
    steps: [
      "Warm the tofu in the dashi.",
      "Off the heat, dissolve the miso. Add the spring onion.",
    ],
    history: { daysAgo: 1, intervalDays: 4 },
  },
  {
    title: "Green salad",
    photo: "csalad",
    servings: 3,
    tags: ["side"],
    ingredients: ["1 head lettuce", "2 tbsp olive oil", "1/2 lemon"],
    steps: ["Tear the lettuce and dress it with the olive oil and lemon."],
    history: { daysAgo: 5, intervalDays: 11 },
  },
  {
    title: "Lasagne",
    photo: "lasagna",
    servings: 6,
    tags: ["pasta", "weekend"],
    ingredients: ["12 sheets lasagne", "700 g ragù", "500 ml béchamel", "80 g parmesan"],
    steps: ["Layer the ragù, lasagne and béchamel.", "Top with parmesan and bake for 40 minutes."],
    history: { daysAgo: 95, intervalDays: 70 },
  },
  {
    title: "Mapo tofu",
    photo: "mapo-tofu",
    servings: 2,
    tags: ["weeknight"],
    ingredients: ["350 g tofu", "120 g minced pork", "1 tbsp doubanjiang", "2 cloves garlic"],
    steps: [
      "Fry the pork with the garlic and doubanjiang.",
      "Simmer the tofu in it for 5 minutes.",
    ],
    history: { daysAgo: 74, intervalDays: 30 },
  },
  {
    title: "Rösti and egg",
    photo: "roesti",
    servings: 2,
    tags: ["breakfast"],
    ingredients: ["500 g potatoes", "30 g butter", "2 eggs"],
    steps: ["Grate the potatoes and fry in butter, 10 minutes a side.", "Top with the fried eggs."],
    history: { daysAgo: 61, intervalDays: 160 },
  },
  { title: "Gyoza", servings: 3, tags: [], ingredients: [], steps: [] },
]

export const PARTNER_RECIPES: DemoRecipe[] = [
  {
    title: "Hoisin pork",
    photo: "hoisin-pork-belly",
    servings: 3,
    tags: ["weekend"],
    ingredients: ["500 g pork belly", "3 tbsp hoisin sauce", "2 spring onions"],
    steps: [
      "Brown the pork belly.",
      "Add the hoisin sauce and a cup of water. Simmer for 45 minutes.",
    ],
    history: { daysAgo: 3, intervalDays: 21 },
  },
  {
    title: "Pan pizza",
    photo: "pan-pizza",
    servings: 2,
    tags: ["weekend"],
    ingredients: ["300 g pizza dough", "100 ml passata", "125 g mozzarella"],
    steps: ["Press the dough into an oiled pan.", "Add the toppings and bake for 15 minutes."],
    history: { daysAgo: 1, intervalDays: 14 },
  },
]
