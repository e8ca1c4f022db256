import { createPhraseSet, createWordSet } from '../../text/wordSets';

/** What a dish is made around; a later "Bake" or "Rest" with no object refers to it. Singular forms. */
export const MAIN_FOODS =
  createWordSet(`chicken turkey duck goose beef pork lamb veal venison steak chop rib brisket
  tenderloin loin ham meat meatball meatloaf burger patty patties sausage wing thigh drumstick cutlet fillet filet
  fish salmon cod tuna trout haddock halibut tilapia shrimp prawn scallop mussel clam lobster crab squid tofu
  tempeh paneer pasta spaghetti noodle macaroni penne linguine fettuccine rigatoni orzo gnocchi ravioli tortellini
  lasagna lasagne rice risotto quinoa couscous barley polenta lentil dal bean chickpea potato fries squash pumpkin
  cauliflower broccoli eggplant aubergine asparagus sprout beet vegetable veggie veg dough pastry crust bread loaf
  loaves roll bun bagel biscuit scone muffin cupcake cake cheesecake brownie bar cookie pie tart quiche cobbler
  crumble pudding custard meringue donut doughnut pancake crepe waffle fritter dumpling pizza flatbread tortilla
  taco enchilada quesadilla burrito sandwich casserole gratin frittata omelet omelette soup stew curry sauce
  gravy salad slaw granola skewers swordfish bass snapper mackerel sardine hake kabob shortbread shortcake focaccia naan
  wraps falafel pierogi hummus smoothie porridge oatmeal kebab ball batter filling syrup caramel jam fudge`);

/** Named when the sentence itself handles them. Singular forms. */
export const OTHER_FOODS =
  createWordSet(`onion shallot leek scallion garlic ginger chili chilies chillies chile chilli jalapeno carrot celery
  peppers mushroom tomato zucchini courgette spinach kale cabbage greens lettuce cucumber pea corn fennel parsnip
  turnip radish okra avocado olive apple pear peach plum banana berries strawberries blueberries raspberries
  cranberries cherries lemon lime orange mango pineapple rhubarb date raisin fruit nut almond walnut pecan peanut
  cashew hazelnut pistachio coconut seed oat egg yolk whites bacon pancetta chorizo prosciutto mince cheese
  parmesan mozzarella cheddar feta ricotta yogurt yoghurt cream chocolate marshmallow breadcrumb crumb crouton
  herb chive parsley cilantro coriander basil mint spice dressing vinaigrette marinade glaze frosting icing buttercream
  ganache topping salsa pesto paste dip mayonnaise stuffing yeast gelatin streusel relish chutney compote roux slurry ingredients`);

/** Named only as a verb's own object: "Melt butter", never "Bake butter". */
export const STAPLE_FOODS =
  createWordSet(`oil butter ghee water milk buttermilk stock broth wine vinegar juice flour sugar
  honey cornstarch vanilla coffee tea liquid mustard ketchup tahini miso cocoa cinnamon salt`);

export const VESSELS = createWordSet(
  'pan skillet pot saucepan wok tin dish tray sheet rack grill',
);

/** Say less than the word before them: "chicken thighs" is "chicken". */
export const CUT_NAMES =
  createWordSet(`thigh thighs fillet fillets filet filets drumstick drumsticks loin
  tenderloin cutlet cutlets meat chops rib ribs mince`);

/** "Bake" with no object does not refer to these. */
export const UNBAKED_FOODS = createWordSet(
  'sauce batter filling syrup gravy caramel soup salad slaw jam',
);

/** No longer the food's name once it is baked. */
export const UNCOOKED_FORMS = createWordSet(
  'batter dough filling sauce ball balls',
);

/** End a verb's direct object. */
export const OBJECT_TERMINATORS =
  createWordSet(`in into on onto over under with without to for until till at from
  by as if when while so then before after according about through between among across around
  using that which is are it them you i we , . ; : ( ! and or but `);

export const DETERMINERS = createWordSet(
  'the a an my your each this that any some',
);
/** Too generic to name a step. */
export const GENERIC_NOUNS =
  createWordSet(`mixture mix heat temperature oven top tops bottom side sides edge edges end ends
  rest remaining half whole other same two lid bowl time speed contents center centre middle surface piece pieces
  excess process cover mass palms hands thickness consistency seasoning back inside outside following video recipe steps way first second last
  minute minutes min mins hour hours seconds times degrees everything all well more bit little lot few once again off out down
  back aside away together warm hot cold dry thick thin smooth low medium high half halves thirds inch inches cup cups
  tablespoon tablespoons teaspoon teaspoons tbsp tsp batches amount layer layers portion portions slices them this these
  the some ones one sure slightly often overnight fine small large open its your you not choice run just air`);

/** A fallback label does not end on one of these. */
export const TRAILING_WORDS =
  createWordSet(`the and with for until into from your will this that you are some large small
  medium een het met van voor der die das den dem und mit ein eine einen einem einer les des une dans avec
  los las con una del gli della nel com uma para och med`);

/** A food before one of these names a tool: "potato masher", "cookie scoop". */
export const TOOL_WORDS =
  createWordSet(`masher cutter cutters scoop peeler press brush ricer grater maker machine cooker
  stone stamp bag stand plate platter paper foil parchment towel towels liners spatula spoon knife fork whisk tongs mixer
  blender processor board thermometer toothpick blowtorch`);
/** Kept in the name after a food: "lemon zest" is not "lemon". */
export const COMPOUND_HEADS = createWordSet(
  'mixture powder zest meal starch cider seasoning',
);
/** Named by both words, and never the dish's main food. */
export const COMPOUND_FOODS =
  createPhraseSet(`cream_cheese sour_cream ice_cream soy_sauce fish_sauce hot_sauce oyster_sauce
  worcestershire_sauce baking_soda baking_powder peanut_butter maple_syrup`);
/** Added to whatever is cooking, so a later verb with no object does not refer to them. */
export const SEASONINGS = createWordSet(
  'salt oil butter ghee sugar vanilla cinnamon vinegar juice powder seasoning spice spices herb herbs',
);
/** Fried on their own, but never what is boiled or simmered. */
export const AROMATICS = createWordSet(
  'garlic ginger onion onions shallot shallots paste parsley basil',
);
export const INGREDIENT_GROUPS = createWordSet('dry wet');
export const BAKEWARE = createWordSet('sheet tray oven');
/** What is baked in a "muffin tin" or a "bundt pan". */
export const PAN_CONTENTS = new Map([
  ['cake', 'cake'],
  ['bundt', 'cake'],
  ['springform', 'cake'],
  ['muffin', 'muffins'],
  ['loaf', 'loaf'],
  ['pie', 'pie'],
  ['tart', 'tart'],
]);
/** Name a step when no food does: "Reduce heat", "Remove from oven". */
export const FALLBACK_OBJECTS = createWordSet(
  'heat oven temperature fridge freezer mixture everything',
);
/** What "bring to a boil" can refer to, besides a main food. */
export const LIQUIDS = createWordSet(
  'water stock broth milk cream wine liquid',
);
