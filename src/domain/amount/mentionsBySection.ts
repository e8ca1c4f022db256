import { createWordSet } from '../text/wordSets';
import { getWordStems } from './nouns';

/** The lines that one name in a step can refer to. */
export type Mention = { ingredientIndex: number; isWholeName: boolean }[];

export interface MentionSections {
  /** Parallel to the ingredient lines. */
  ingredientSections: readonly (string | null)[];
  stepSection: string | null;
}

type Section = string | null;

/** Do not tell one heading from another. */
const HEADING_FILLERS = createWordSet(
  'for the a to and of make making prepare ingredient optional',
);

/** "While the filling cools, …" names a section that the step is not about. */
const WHILE_PATTERN = /^\s*while\s[^,]*,/i;

/** The words before any description: "crust" for "For the crust (makes two)". */
const getHeadingStems = (heading: Section) =>
  getWordStems(heading?.split(/[,(]/)[0] ?? '').filter(
    stem => !HEADING_FILLERS.has(stem),
  );

function containsAll(stems: readonly string[], subset: readonly string[]) {
  return subset.length > 0 && subset.every(stem => stems.includes(stem));
}

/** The items that pass the first of `preferences` that any passes; all of them when none does. */
function selectPreferred<Item>(
  items: Item[],
  preferences: ((item: Item) => boolean)[],
): Item[] {
  const preference = preferences.find(isPreferred => items.some(isPreferred));
  return preference ? items.filter(preference) : items;
}

/**
 * The ingredient indexes of `mentions`. A name that several sections list belongs to the step's own
 * section, else to those of the step's other ingredients and those that `stepText` names.
 */
export function resolveMentions(
  mentions: readonly Mention[],
  stepText: string,
  { ingredientSections, stepSection }: MentionSections,
): number[] {
  const getSection = (line: Mention[number]) =>
    ingredientSections[line.ingredientIndex] ?? null;
  const sectionLists = mentions.map(lines => [
    ...new Set(lines.map(getSection)),
  ]);
  const certainSections = sectionLists.filter(list => list.length === 1).flat();
  const ownStems = getHeadingStems(stepSection);
  const textStems = getWordStems(stepText.replace(WHILE_PATTERN, ''));
  const preferences = [
    (section: Section) => containsAll(ownStems, getHeadingStems(section)),
    (section: Section) => containsAll(getHeadingStems(section), ownStems),
    (section: Section) =>
      certainSections.includes(section) ||
      containsAll(textStems, getHeadingStems(section)),
  ];
  return mentions.flatMap((lines, index) =>
    selectPreferred(sectionLists[index]!, preferences)
      .flatMap(section =>
        selectPreferred(
          lines.filter(line => getSection(line) === section),
          [line => line.isWholeName],
        ),
      )
      .map(line => line.ingredientIndex),
  );
}
