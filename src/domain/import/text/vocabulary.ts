// Each list is a regular expression alternation over folded text (see foldText).
// Languages: English, German, French, Spanish, Italian, Portuguese, Dutch,
// the Nordic languages, Polish, Czech, Hungarian, Romanian, Greek and Russian.

export const INGREDIENT_HEADINGS =
  "ingredients?(?: list| needed| required| used)?|ingredient\\(s\\)|(?:what )?you(?:'ll| will)? need|what's needed|shopping list|(?:qty|quantity|amount) ingredients?|" +
  'zutaten|ingredientes|ingredienti|ingredienten|ingrediente|benodigdheden|ingredienser|ainekset|' +
  'składniki|suroviny|ingredience|hozzavalok|υλικα|ингредиенты';

export const STEP_HEADINGS =
  "directions?|instructions?|method|steps|step[ -]by[ -]step(?: instructions)?|preparation|procedure|process|what to do|how to|how to (?:make|cook|prepare|do)(?: it| them)?|let's cook|" +
  'zubereitung|anleitung|etapes|preparacion|elaboracion|instrucciones|pasos|preparazione|procedimento|istruzioni|' +
  'modo de (?:preparo|fazer|preparacao)|preparo|preparacao|bereiding(?:swijze)?|werkwijze|instructies|' +
  'gor sa har|instruktioner|tillagning|fremgangsmade|fremgangsmate|slik gjør du|ohjeet?|valmistus|' +
  'przygotowanie|wykonanie|postup|elkeszites|mod de preparare|εκτελεση|приготовление';

export const NOTE_HEADINGS =
  "(?:cook's |chef's |additional |final )?(?:notes?|tips?)(?: (?:and|&) (?:tips|tricks|notes))?|" +
  'nutrition(?:al)?(?: facts| info| information| values?)?|macros|(?:special )?equipment(?: needed)?|tools|utensils|' +
  'storage|variations?|substitutions?|serving suggestions?|chapters|timestamps|comments|reviews|credits?|contributors?|' +
  'notizen|tipps?|hinweise?|nahrwerte|remarques?|astuces?|conseils?|notas?|consejos|consigli|dicas|opmerkingen|uwagi';

export const HEADING_PREFIXES =
  "the|recipe|cooking|baking|main|full|list of|here's|here are the";

/** The first word of "For the glaze". */
export const SECTION_PREFIXES =
  'for|to make|to serve|to finish|to garnish|to decorate|fur|pour (?:la|le|les)|para|per|voor|til|till';

export const SERVING_PREFIXES =
  'serves|servings?(?:\\(s\\))?|number of servings|yields?|makes|feeds|portions|portion(?=:)|' +
  'portionen|ergibt|personnes|porciones|raciones|rinde|porzioni|dosi|porcoes|rendimento|porties|portioner|porcje';

export const SERVING_NOUNS =
  'servings?|portions?|people|persons?|portionen|personen|personnes|parts|personas|porciones|raciones|' +
  'persone|porzioni|pessoas|porcoes|porties|portioner|personer|porcje|porcji|osoby';

export const FOR_WORDS = 'for|fur|pour|para|per|voor|til|dla';

/** A yield in one of these units is a size, not a count. */
export const YIELD_MEASURES =
  'g|grams?|kg|ml|cl|dl|l|lit(?:er|re)s?|oz|ounces?|lbs?|pounds?|cups?|pints?|quarts?|gallons?|tbsp|tablespoons?|' +
  'inch(?:es)?|cm|x|min(?:ute)?s?|hours?|k?cal(?:ories)?';

export const STEP_LABELS =
  'step|schritt|[eé]tape|paso|passo|stap|steg|trin|krok';

/** Labels that a number follows, as in "Prep time 10 min". */
export const FIGURE_LABELS =
  '(?:prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|total|active|inactive|rest(?:ing)?|chill(?:ing)?|wait(?:ing)?|additional) ?time|' +
  'time|prep|total|cook|ready in|rating|serving size|' +
  'calories|carbohydrates|carbs|protein|(?:total |saturated )?fat|cholesterol|sodium|fib(?:er|re)|' +
  '(?:zubereitungs|arbeits|koch|back|gesamt)zeit|temps(?: de)? (?:preparation|cuisson|total)|' +
  'tiempo(?: de)? (?:preparacion|coccion|total)|tempo (?:di|de) \\p{L}+|bereidingstijd';

/** Labels that a colon and text follow, as in "Cuisine: Thai". */
export const TEXT_LABELS =
  'notes?|(?:pro |top )?tips?|n\\.?b\\.?|p\\.?s\\.?|course|cuisine|category|keywords?|tags|author|source|difficulty|' +
  'nutrition|equipment|(?:prep|cook|cooking|total) time|from(?: the kitchen of)?|to|cc|sent|date|subject|music|instagram|facebook|website';

/** Parts of a dish, which name a section when they stand alone above an amount. */
export const COMPONENT_NAMES =
  'dough|batter|filling|sauce|glaze|toppings?|crust|base|dressing|marinade|frosting|icing|garnish|cake|salad|' +
  '(?:dry|wet|optional)(?: ingredients)?|teig|fullung|belag|masa|relleno|impasto|ripieno';

/** Whole lines that are controls of a page or an app. */
export const INTERFACE_PHRASES =
  '(?:jump to|print|pin|save|rate|share)(?: this| the)?(?: recipe| video)?|skip to (?:main )?content|home|menu|search|advertisement|' +
  'cook mode.{0,50}|prevent your screen.{0,30}|keep screen awake|us customary.{0,12}|metric|(?:show|see|read) (?:more|less)|' +
  '(?:scale ?)?(?:[\\d./½]{1,3} ?x ?){1,5}|add to (?:shopping )?list|[\\d.]{1,4} from \\d{1,6} (?:votes?|reviews?)';

/** Phrases that promote a post or credit its source, anywhere in a line. */
export const PROMOTION_PHRASES =
  'subscribe|follow (?:me|us|for more)|link in (?:my )?bio|tag (?:me|us|a friend)|save this (?:recipe|post|for)|' +
  'comment below|let me know|in the comments|leave a (?:comment|review|rating)|did you make this|thanks for watching|' +
  'affiliate|sponsored|all rights reserved|(?:adapted|originally published) (?:from|at|on|in)|recipe (?:by|from)';

/** Whole lines that close a recipe. */
export const SIGN_OFFS =
  '(?:enjoy|bon appetit|guten appetit|buon appetito|buen provecho|happy (?:baking|cooking))|xoxo';

/** Whole lines after which a message holds a signature or a quoted reply. */
export const MESSAGE_CLOSINGS =
  '(?:(?:lots of |with |much )?love|(?:all the )?best(?: wishes)?|(?:best |kind |warm )?regards|cheers|(?:many )?thanks|sincerely|hugs|take care)(?:,(?: \\S{1,20}){0,2})?|' +
  'sent from my .{1,30}|get outlook for .{1,10}|on .{6,140} wrote:';

export const GREETINGS =
  "hi|hey|hello|dear|ok|okay|omg|lol|lmk|btw|haha|hope|thanks|thank you|sure|here(?:'s| is| you go)|i|i'm|i've|you|we|this is|fwd|sent from";

/** A line that ends in one of these words continues on the next. */
export const CONNECTING_WORDS =
  'a|an|the|and|or|of|to|into|with|for|until|about|at|from|plus|then|your|und|oder|mit|et|ou|avec|con';

export const ABBREVIATIONS =
  'approx|appx|ca|c|t|tsp|tbsp|tbs|tbl|oz|lbs?|pkg|qt|pt|gr|no|e\\.g|i\\.e|vs|st|dr|mrs?|sm|med|lg|doz|z\\.b|el|tl';

/** Word stems that an instruction outside the kitchen seldom has. */
export const COOKING_STEMS =
  'bak(?:e|ing)|boil|simmer|whisk|stir|knead|chop|minc|marinat|mix|blend|chill|refrigerat|fridge|freez|season|sprinkl|' +
  'drizzl|garnish|serve\\b|pour|peel|slic|grate|mash|toss|soak|oven|bowl|skillet|saucepan|dough|butter|salt\\b|sugar|flour|' +
  'pan\\b|pot\\b|sauce|dic(?:e|ing)|cook(?:ed|ing)?\\b|fry|roast|grill|oil\\b|garlic|onion|pepper|spice|eggs?\\b|cheese';
