/** Sample recipes as a cook would paste them. */
export const SAMPLE_RECIPES = {
  chicken: `Lemon Roast Chicken
Serves 4
Ingredients
1 chicken (about 4 lb)
2 lemons
2 tbsp butter, softened
4 cloves garlic
1 tsp salt
Directions
1. Preheat the oven to 425°F.
2. Rub the chicken with the butter and salt, and stuff it with the lemons and garlic.
3. Roast the chicken for 60 to 70 minutes.
4. Rest the chicken for 10 minutes.
5. Carve the chicken.`,
  potatoes: `Crispy Potatoes
Serves 4
Ingredients
2 lb potatoes
2 tbsp olive oil
1 tsp flaky salt
Directions
1. Peel and quarter 2 lb potatoes.
2. Boil the potatoes in salted water for 10 minutes.
3. Drain, toss with 2 tbsp olive oil and roast at 425°F for 45 minutes.`,
  beans: `Garlic Green Beans
Serves 4
Ingredients
1 lb green beans
2 garlic cloves, sliced
1 tbsp butter
Directions
1. Trim the beans.
2. Blanch the beans for 4 minutes.
3. Sauté the beans with the garlic and 1 tbsp butter for 6 minutes.`,
  turkey: `Herb Butter Turkey
Serves 8
Ingredients
1 turkey (12 lb)
1/2 cup butter, softened
2 tbsp chopped sage
2 onions, halved
Directions
1. Preheat the oven to 325°F.
2. Mix the butter and sage, and rub it over the turkey.
3. Roast the turkey on the onions for 3 hours, basting every 45 minutes.
4. Rest the turkey for 40 minutes.
5. Carve the turkey.`,
  stuffing: `Sage and Onion Stuffing
Serves 8
Ingredients
1 loaf white bread, cubed
2 onions, chopped
3 stalks celery, chopped
4 tbsp butter
2 cups chicken stock
Directions
1. Preheat the oven to 375°F.
2. Fry the onions and celery in the butter for 8 minutes.
3. Toss with the bread and 2 cups chicken stock.
4. Bake the stuffing for 35 minutes.`,
  mash: `Buttery Mashed Potatoes
Serves 8
Ingredients
4 lb potatoes
1 cup milk
100 g butter
Directions
1. Peel and halve the potatoes.
2. Simmer the potatoes for 20 minutes.
3. Meanwhile, warm the milk and butter for 3 minutes.
4. Drain and mash the potatoes with the warm milk.`,
  cranberry: `Cranberry Orange Sauce
Serves 8
Ingredients
12 oz cranberries
3/4 cup sugar
1 orange
Directions
1. Zest and juice the orange.
2. Simmer the cranberries, sugar and juice for 12 minutes, then cool for 30 minutes.`,
  gravy: `Pan Gravy
Serves 8
Ingredients
4 tbsp butter
1/4 cup flour
3 cups chicken stock
Directions
1. Melt the butter and whisk in the flour for 2 minutes.
2. Add the stock and simmer the gravy for 10 minutes.`,
  salad: `Fennel and Apple Salad
Serves 4
Ingredients
1 fennel bulb
2 apples
1 lemon
3 tbsp olive oil
Directions
1. Slice the fennel and apples.
2. Toss with the lemon juice and 3 tbsp olive oil.`,
  crumble: `Apple Crumble
Serves 6
Ingredients
6 apples, peeled and sliced
For the topping:
1/2 cup brown sugar
1 cup rolled oats
6 tbsp butter
Directions
1. Preheat the oven to 375°F.
2. Rub the oats, sugar and butter together.
3. Scatter over the apples and bake for 40 minutes.`,
  salmon: `Miso Salmon
Serves 2
Ingredients
2 (6 oz) salmon fillets
2 tbsp white miso
1 tbsp honey
Directions
1. Brush the salmon with the miso and honey and marinate for 15 minutes.
2. Sear the salmon for 3 minutes per side.`,
};

export type SampleName = keyof typeof SAMPLE_RECIPES;
