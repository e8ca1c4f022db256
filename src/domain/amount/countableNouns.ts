/** English foods that are counted. Only these gain a plural ending, so "2 Zwiebel" does not. */
export const COUNTABLE_NOUNS = `almond anchovy apple apricot artichoke aubergine avocado bag bagel baguette ball banana bap bar base bayleaf
  bean beer beet beetroot berry bird biscuit blackberry blade blueberry bone bonnet bottle boule branch
  bratwurst breast brioche brisket brownie bulb bun bunch burger burrito butt butternut cabbage cake can candy
  cantaloupe cap capon capsicum capsule carcass carrot case cashew cauliflower celeriac chapati chayote cheek
  cherry chestnut chicken chile chili chilli chip chipolata chipotle chive chop chorizo chunk ciabatta circle
  clam clementine clove cob coconut coin cone cookie cornichon courgette crab cracker cranberry crepe croissant
  croquette crouton crown crumpet crust cube cucumber cupcake cutlet daikon date disc disk dog donut doughnut
  drumstick duck duckling dumpling ear eel egg eggplant endive fig filet fillet flatbread floret frankfurter
  fruit gherkin gizzard goose grape grapefruit guava habanero half ham hamburger head heart hen herring hock
  honeydew jalapeno jicama joint kabob kebab kidney kipper kiwi kohlrabi kumquat ladyfinger langoustine layer
  leaf leek leg lemon lettuce lime link liver loaf lobe lobster loin lychee mandarin mango marrow marshmallow
  meatball medallion melon meringue muffin mushroom mussel naan nectarine nest noodle nut nutmeg olive onion
  orange oreo oxtail oyster pack packet pancake papaya parsnip partridge pastry patty peach pear pecan pepper
  peppercorn persimmon pheasant pickle pie piece piecrust pigeon pineapple pita pitta pizza plantain plum
  poblano pod pomegranate pomelo portion portobello pot potato poussin prawn pretzel prune pumpkin quantity
  quarter quesadilla quince rabbit rack radicchio radish raisin rasher raspberry rib ribeye rind ring roast roll
  roma root roti round russet rutabaga saddle sandwich sardine satsuma sausage scallion scallop scone seed
  segment serrano serving shallot shank sheet shell shiitake shortcake shoulder sirloin skewer slab slice sole
  spear sprig sprout square stalk steak stem stick strawberry strip swede tablet taco tail tangerine tart teabag
  tender tenderloin tentacle thigh tin tomatillo tomato toothpick top tortilla tostada truffle turkey turnip
  vegetable wafer waffle walnut watermelon wedge white wing wrap wrapper yam yolk zucchini`;
