import { assignZones, type ZoneBiases } from './assignZones';
import type { DescribedLine } from './describeLines';
import type { RecipePart, Zone } from './types';

/** Consecutive content lines of one zone. */
export interface LineGroup {
  zone: Zone;
  /** The part heading that the lines are under. */
  headingLine: DescribedLine | null;
  lines: DescribedLine[];
}

type Block = Omit<LineGroup, 'zone'>;

const PREHEAT = /^pre-?heat\b/i;

const getPart = (block: Block) => block.headingLine?.heading?.part;

function splitBlocks(lines: readonly DescribedLine[]): Block[] {
  let block: Block = { headingLine: null, lines: [] };
  const blocks = [block];
  let stepBlock = block;
  let lastStepNumber = NaN;
  for (const line of lines) {
    const { number = NaN } = line.marker ?? {};
    if (getPart(block) !== 'notes') {
      stepBlock = block;
      lastStepNumber = number || lastStepNumber;
    } else if (number === lastStepNumber + 1) {
      // The numbering resumes after a tip in the middle of the directions.
      block = { headingLine: stepBlock.headingLine, lines: [] };
      blocks.push(block);
      lastStepNumber = number;
    } else if (number) {
      lastStepNumber = NaN;
    }
    if (line.heading) {
      block = { headingLine: line, lines: [] };
      blocks.push(block);
    } else if (line.kind === 'content') {
      block.lines.push(line);
    }
  }
  return blocks;
}

/** A part that has its own heading is unlikely to appear anywhere else. */
function getZoneRules(
  part: RecipePart | undefined,
  headedParts: ReadonlySet<RecipePart | undefined>,
  hasSteps: boolean,
): [ZoneBiases, Zone] {
  const ingredients = headedParts.has('ingredients') ? -3 : 0;
  const steps = headedParts.has('steps') ? -Infinity : 0;
  switch (part) {
    case 'ingredients':
      return [{ ingredients: 0.5, steps, closing: steps - 0.5 }, 'ingredients'];
    case 'steps':
      return [
        { ingredients: ingredients - 1.5, steps: 1, closing: 0 },
        'steps',
      ];
    case 'notes':
      return hasSteps
        ? [{ closing: 0 }, 'closing']
        : [{ introduction: 2, ingredients, steps }, 'introduction'];
    default:
      return [
        {
          introduction: 0,
          ingredients,
          steps: steps + ingredients,
          closing: 0,
        },
        'introduction',
      ];
  }
}

/** Divides the content lines into zones, by their headings and by what each line looks like. */
export function groupLines(lines: readonly DescribedLine[]): LineGroup[] {
  const blocks = splitBlocks(lines);

  const headedParts = new Set(
    blocks.filter(block => block.lines.length).map(getPart),
  );
  const groups: LineGroup[] = [];
  let hasSteps = false;
  for (const block of blocks) {
    const rules = getZoneRules(getPart(block), headedParts, hasSteps);
    const zones = assignZones(block.lines, ...rules);
    block.lines.forEach((line, index) => {
      // Cards often state the oven's temperature above the ingredients.
      const isPreheat = !block.headingLine && PREHEAT.test(line.text);
      const zone = isPreheat ? 'steps' : zones[index] ?? 'closing';
      if (index === 0 || zone !== groups.at(-1)?.zone) {
        groups.push({ zone, headingLine: block.headingLine, lines: [] });
      }
      groups.at(-1)?.lines.push(line);
    });
    hasSteps ||= zones.includes('steps');
  }
  return groups;
}
