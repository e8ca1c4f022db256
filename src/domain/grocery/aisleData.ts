// Foods are singular, lowercase and unaccented; "_" joins the words of one name.
// The longest name wins, so "peanut_butter" overrides "butter". The order is the display order.
export const AISLE_FOODS = {
  Produce: `apple apricot artichoke arugula asparagus aubergine avocado banana basil bean_sprout beet beetroot bell_pepper berry
    blackberry blueberry bok_choy broad_bean broccoli broccolini butternut cabbage cantaloupe capsicum carrot cauliflower celeriac
    celery chard cherry chervil chicory chile chile_pepper chili chili_pepper chilli chive cilantro clementine collard coriander
    coriander_leaf corn courgette cranberry cress cucumber daikon dill edamame eggplant endive escarole fennel fig fruit galangal garlic
    garlic_clove ginger grape grapefruit green green_bean green_pepper habanero herb jalapeno jalapeno_pepper jicama kale kiwi kohlrabi leek
    lemon lemon_juice lemongrass lettuce lime lime_juice lychee mandarin mangetout mango melon mesclun mint mushroom nectarine okra onion orange
    pak_choi papaya parsley parsnip passion_fruit peach pear persimmon pineapple plantain plum poblano poblano_pepper pomegranate
    pomegranate_seed potato pumpkin quince radicchio radish raspberry red_pepper rhubarb rocket romaine rosemary runner_bean rutabaga sage salad
    scallion serrano serrano_pepper shallot shiitake snap_pea snow_pea sorrel spinach sprout squash strawberry swede sweet_pepper sweetcorn
    tangerine tarragon tempeh thyme tofu tomatillo tomato turnip vegetable watercress watermelon yam yellow_pepper zucchini`,
  Bakery: `bagel baguette bread brioche bun challah ciabatta cornbread croissant flatbread focaccia loaf muffin naan pita pitta roll
    sourdough toast tortilla wrap`,
  'Meat and fish': `bacon bass beef breast brisket burger chicken chop chorizo chuck clam cod crab crabmeat cutlet drumstick duck fillet fish
    flounder goose guanciale haddock hake halibut ham hamburger hot_dog kielbasa lamb liver lobster loin mackerel meat meatball mince monkfish
    mussel octopus oxtail oyster pancetta pepperoni pork prawn prosciutto rabbit ribeye salami salmon sausage scallop seafood shank
    short_rib shrimp sirloin snapper sole sparerib squid steak swordfish tenderloin thigh tilapia trout turkey veal venison wing`,
  'Dairy and eggs': `brie burrata butter buttermilk camembert cheddar cheese cream crema creme egg emmental feta fontina ghee gorgonzola gouda
    gruyere half_and_half halloumi jack kefir labneh manchego margarine mascarpone milk mozzarella paneer parmesan parmigiano pecorino
    provolone queso ricotta romano stilton yoghurt yogurt yolk`,
  'Grains and pasta': `barley basmati bread_crumb breadcrumb bucatini bulgur cereal cornflake couscous farfalle farro fettuccine fusilli gnocchi
    granola grit lasagna lasagne lentil linguine macaroni millet noodle oat oatmeal orecchiette orzo panko pappardelle pasta penne polenta
    quinoa ramen ravioli rice rigatoni semolina soba spaghetti split_pea tagliatelle tortellini udon vermicelli ziti`,
  'Cans and jars': `anchovy anchovy_fillet applesauce artichoke_heart bamboo bean bouillon broth caper chickpea chopped_tomato coconut_cream
    coconut_milk condensed_milk cornichon crushed_tomato diced_tomato dried_tomato evaporated_milk gherkin hominy jam jelly kimchi marmalade
    olive passata peanut_butter almond_butter pickle preserve puree sardine sauerkraut soup stock tomato_paste tomato_sauce tuna water_chestnut`,
  'Oils and sauces': `chutney dijon dressing gochujang harissa hoisin honey horseradish hummus ketchup marinara mayo mayonnaise mirin miso mustard
    oil paste pesto relish salsa sambal sauce soy spray sriracha syrup tabasco tahini tamari tamarind vinaigrette vinegar wasabi worcestershire`,
  Spices: `allspice anise asafoetida bay caraway cardamom cayenne celery_seed chile_flake chili_flake chilli_flake cinnamon clove coriander_seed
    crushed_red_pepper cumin curry dry_mustard fennel_seed fenugreek juniper_berry mace marjoram masala msg mustard_seed nutmeg oregano paprika
    pepper pepper_flake peppercorn poppy_seed powder ras_el_hanout saffron salt seasoning sesame sesame_seed spice sumac turmeric zaatar`,
  Baking: `agave baking_powder bicarb bicarb_soda bicarbonate bicarbonate_of_soda baking_soda cacao cake_mix candy caramel chocolate chocolate_chip cocoa cocoa_powder coconut coloring
    colouring cornflour cornmeal cornstarch corn_syrup cream_of_tartar essence extract flour frosting gelatin gelatine golden_syrup lard marshmallow
    marzipan milk_powder molasses shortening sprinkle starch suet sugar sweetener treacle vanilla vanilla_bean vanilla_bean_paste yeast`,
  'Nuts and snacks': `almond biscuit cashew chestnut chia chip cookie cracker crisp currant date flaxseed hazelnut macadamia nut peanut pecan pepita
    pistachio popcorn pretzel prune raisin seed sultana wafer walnut`,
  Frozen: `filo ice ice_cream pastry pea phyllo pie_crust sorbet`,
  Drinks: `ale beer bitter bourbon brandy champagne cider coffee cognac cola espresso gin apple_juice cranberry_juice orange_juice pineapple_juice kirsch
    lemonade liqueur madeira marsala port prosecco rum sake seltzer shaoxing sherry soda stout tea tequila tonic vermouth vodka water whiskey whisky wine`,
  Household: `bag battery bleach detergent foil napkin paper parchment plastic_wrap shampoo skewer soap sponge tissue toothpaste toothpick towel twine`,
};

/** Fresh produce that is a spice when it is dried or ground. */
export const HERBS = `basil chervil chile chili chilli chive coriander dill fennel garlic ginger herb mint mustard parsley rosemary sage tarragon thyme`;
