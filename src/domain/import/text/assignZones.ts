import type { DescribedLine } from './describeLine';
import { isSectionHeading } from './headings';
import { isChatText, startsWithAmount } from './lineKinds';

const ZONES = ['introduction', 'ingredients', 'steps', 'closing'] as const;
export type Zone = (typeof ZONES)[number];
/** Added to each line's score. A zone that is absent is excluded. */
export type ZoneBiases = Partial<Record<Zone, number>>;

const BOUNDARY_COST = 1;
const MID_BLOCK_COST = 3.5;
/** Steps return to ingredients only in a recipe of several components. */
const RETURN_COST = 7;

const weigh = (condition: boolean, weight: number) => (condition ? weight : 0);

function scoreLine(line: DescribedLine): Record<Zone, number> {
  const { text, wordCount, isInstruction, isSentence } = line;
  const isNumbered = line.marker?.type === 'number';
  if (
    !isNumbered &&
    (line.marker?.type === 'heading' || isSectionHeading(text))
  ) {
    // A section heading belongs with the lines below it; see getTransitionCost.
    return { introduction: 0, ingredients: 0.2, steps: 0.2, closing: 0 };
  }
  const hasLeadingAmount = startsWithAmount(text);
  const isChat = !isNumbered && isChatText(text);
  const isProse = wordCount > 8 && !hasLeadingAmount;
  const uncertainty = weigh(line.checkReason !== undefined, -0.5);
  return {
    introduction:
      uncertainty + weigh(isProse, 1) + weigh(isProse && !isInstruction, 1.5),
    ingredients:
      weigh(hasLeadingAmount, 2) +
      weigh(line.hasAmount, 1) +
      weigh(line.hasUnit, 1) +
      weigh(line.marker?.type === 'bullet', 1) +
      weigh(wordCount <= 4, 1) +
      weigh(wordCount <= 8, 0.5) +
      weigh(wordCount > 14, -1) +
      weigh(wordCount > 30, -2) +
      weigh(isSentence, -1) +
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

function getTransitionCost(from: Zone, to: Zone, boundaryCost: number): number {
  if (from === to) {
    return 0;
  }
  if (from === 'steps' && to === 'ingredients') {
    return boundaryCost + RETURN_COST;
  }
  return ZONES.indexOf(to) > ZONES.indexOf(from) ? boundaryCost : Infinity;
}

function getBoundaryCost(
  line: DescribedLine,
  previousLine?: DescribedLine,
): number {
  if (!previousLine) {
    return 0;
  }
  if (isSectionHeading(previousLine.text)) {
    return MID_BLOCK_COST;
  }
  return line.followsBlankLine ||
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
            getTransitionCost(previous.zone, zone, boundaryCost),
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
