import type { DescribedLine } from './describeLines';
import { startsWithAmount } from './lineKinds';
import { scoreLine } from './scoreLine';
import type { Zone } from './types';

const ZONES: readonly Zone[] = [
  'introduction',
  'ingredients',
  'steps',
  'closing',
];
/** Added to each line's score. A zone that is absent is excluded. */
export type ZoneBiases = Partial<Record<Zone, number>>;

const MAX_SHORT_LINE_WORD_COUNT = 6;
const BOUNDARY_COST = 1;
const MID_BLOCK_COST = 3.5;
/** Steps return to ingredients only in a recipe of several components. */
const RETURN_COST = 7;
const SECTION_RETURN_COST = 2;
/** Few recipes have no ingredients. */
const NO_INGREDIENTS_COST = 1.5;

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
  return from === 'introduction' && to === 'steps' ? NO_INGREDIENTS_COST : 0;
}

const isShortAmountLine = ({ text, wordCount }: DescribedLine) =>
  startsWithAmount(text) && wordCount <= MAX_SHORT_LINE_WORD_COUNT;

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
    line.isChat !== previousLine.isChat ||
    (line.isInstruction && isShortAmountLine(previousLine)) ||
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
            (previous.zone === zone
              ? 0
              : boundaryCost + getTransitionCost(previous.zone, zone, line)),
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
