import type { IconName } from '../ui';

/** The first match wins, so a kind of dish comes before its ingredients. */
const KEYWORDS_BY_ICON: [IconName, string][] = [
  ['noodles', 'noodle|ramen|pho|udon|soba'],
  [
    'pasta',
    'pasta|spaghetti|lasagn[ae]|macaroni|penne|linguine|gnocchi|carbonara',
  ],
  ['bowl-mix-outline', 'soup|stew|chowder|curry|chili|dal|broth'],
  ['pot-mix-outline', 'sauce|gravy|dressing|jam'],
  ['leaf', 'salad|slaw'],
  ['pizza', 'pizza'],
  ['taco', 'taco|burrito|quesadilla|enchilada'],
  ['hamburger', 'burger|sandwich'],
  ['cupcake', 'cake|cheesecake|cupcake|muffin|brownie'],
  ['cookie-outline', 'cookie|biscuit|shortbread'],
  ['bread-slice-outline', 'bread|loaf|toast|roll|bun|focaccia|stuffing'],
  ['rice', 'rice|risotto|pilaf|paella'],
  ['food-turkey', 'turkey|duck|goose'],
  ['food-drumstick-outline', 'chicken|wing'],
  ['fish', 'fish|salmon|tuna|cod|trout|shrimp|prawn'],
  ['food-steak', 'steak|beef|lamb|pork|brisket|ham|rib'],
  ['egg-fried', 'egg|omelette|omelet|frittata|quiche'],
  ['food-apple-outline', 'apple|pear|peach'],
  ['fruit-cherries', 'cherry|cherrie|berry|berrie'],
  ['carrot', 'carrot|parsnip|vegetable'],
  ['corn', 'corn'],
  ['mushroom-outline', 'mushroom'],
  ['leaf', 'bean|green|spinach|broccoli|pea|asparagus|kale|sprout'],
];

const ICON_PATTERNS = KEYWORDS_BY_ICON.map(
  ([icon, keywords]) =>
    [icon, new RegExp(`\\b(?:${keywords})(?:e?s)?\\b`, 'i')] as const,
);

export function getDishIcon(title: string): IconName {
  return (
    ICON_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ??
    'pot-steam-outline'
  );
}
