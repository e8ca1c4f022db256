import type { DescribedLine } from './describeLines';

import { isChatText, startsWithAmount } from './lineKinds';
import { NUMBER_WORDS } from './vocabulary';

const ZONES = ['introduction', 'ingredients', 'steps', 'closing'] as const;
export type Zone = (typeof ZONES)[number];
/** Added to each line's score. A zone that is absent is excluded. */
export type ZoneBiases = Partial<Record<Zone, number>>;

const BOUNDARY_COST = 1;
const MID_BLOCK_COST = 3.5;
/** Steps return to ingredients only in a recipe of several components. */
const RETURN_COST = 7;
const SECTION_RETURN_COST = 2;
/** Few recipes have no ingredients. */
const NO_INGREDIENTS_COST = 1.5;

const AMOUNT_WORD = new RegExp(
  `^(?:an?|half|${NUMBER_WORDS.replaceAll(' ', '|')}) `,
  'i',
);

const weigh = (condition: boolean, weight: number) => (condition ? weight : 0);

function scoreLine(line: DescribedLine): Record<Zone, number> {
  const { text, wordCount, isInstruction, isSentence } = line;
  const isNumbered = line.marker?.type === 'number';
  if (line.isSection) {
    // A section heading belongs with the lines below it; see getBoundaryCost.
    return { introduction: 0, ingredients: 0.2, steps: 0.2, closing: 0 };
  }
  const hasLeadingAmount =
    startsWithAmount(text) || (line.hasAmount && AMOUNT_WORD.test(text));
  const isChat = !isNumbered && isChatText(text);
  const isProse = wordCount > 8 && !hasLeadingAmount;
  const uncertainty = weigh(line.checkReason !== undefined, -0.5);
  return {
    introduction:
      uncertainty +
      weigh(isProse, 1) +
      weigh(isProse && isSentence && !isInstruction, 1.5),
    ingredients:
      weigh(hasLeadingAmount, 2) +
      weigh(line.hasAmount, 1) +
      weigh(line.hasUnit, 1) +
      weigh(line.marker?.type === 'bullet', 1) +
      weigh(wordCount <= 4, 1) +
      weigh(wordCount <= 8, 0.5) +
      weigh(wordCount > 14, -1) +
      weigh(wordCount > 30, -2) +
      weigh(isSentence && wordCount > 4, -1) +
      weigh(isInstruction, -2) +
      weigh(isChat, -2),
    steps:
      weigh(isInstruction, 2.5) +
      weigh(isNumbered, 2) +
      weigh(isSentence, 0.75) +
      weigh(isProse, 1) +
      weigh(hasLeadingAmount, -1.5) +
      weigh(isChat && !isInstruction, -1),
    closing: uncertainty + weigh(isChat && !isInstruction, 2),
  };
}

/** The cost, beyond the boundary's own, of changing zones at `line`. */
function getTransitionCost(from: Zone, to: Zone, line: DescribedLine): number {
  if (from === 'steps' && to === 'ingredients') {
    if (line.isSection) {
      return SECTION_RETURN_COST;
    }
    return line.followsBlankLine ? RETURN_COST : Infinity;
  }
  if (ZONES.indexOf(to) < ZONES.indexOf(from)) {
    return Infinity;
  }
  return weigh(from === 'introduction' && to === 'steps', NO_INGREDIENTS_COST);
}

function getBoundaryCost(
  line: DescribedLine,
  previousLine?: DescribedLine,
): number {
  if (!previousLine) {
    return 0;
  }
  if (previousLine.isSection) {
    return MID_BLOCK_COST;
  }
  return line.followsBlankLine ||
    line.followsNote ||
    line.isSection ||
    line.marker?.style !== previousLine.marker?.style
    ? BOUNDARY_COST
    : MID_BLOCK_COST;
}

interface Path {
  zone: Zone;
  score: number;
  previous: Path | null;
}

const selectBestPath = (paths: Path[]) =>
  paths.reduce((best, path) => (path.score > best.score ? path : best));

/** The most likely zone of each line, by the Viterbi algorithm. The first line is in `firstZone` or later. */
export function assignZones(
  lines: readonly DescribedLine[],
  biases: ZoneBiases,
  firstZone: Zone,
): Zone[] {
  let paths: Path[] = [{ zone: firstZone, score: 0, previous: null }];
  lines.forEach((line, index) => {
    const scores = scoreLine(line);
    const boundaryCost = getBoundaryCost(line, lines[index - 1]);
    paths = ZONES.map(zone =>
      selectBestPath(
        paths.map(previous => ({
          zone,
          previous,
          score:
            previous.score +
            scores[zone] +
            (biases[zone] ?? -Infinity) -
            weigh(
              previous.zone !== zone,
              boundaryCost + getTransitionCost(previous.zone, zone, line),
            ),
        })),
      ),
    );
  });
  const zones: Zone[] = [];
  for (let path = selectBestPath(paths); path.previous; path = path.previous) {
    zones.push(path.zone);
  }
  return zones.reverse();
}
