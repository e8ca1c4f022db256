import { assignZones, type Zone, type ZoneBiases } from './assignZones';
import type { DescribedLine } from './describeLine';
import type { RecipePart } from './types';

/** Consecutive content lines of one zone. */
export interface LineGroup {
  zone: Zone;
  /** The part heading that the lines are under. */
  headingLine: DescribedLine | null;
  lines: DescribedLine[];
}

type Block = Omit<LineGroup, 'zone'>;

function splitBlocks(lines: readonly DescribedLine[]): Block[] {
  let block: Block = { headingLine: null, lines: [] };
  const blocks = [block];
  for (const line of lines) {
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
  const getPart = (block: Block) => block.headingLine?.heading?.part;
  const headedParts = new Set(
    blocks.filter(block => block.lines.length).map(getPart),
  );
  const groups: LineGroup[] = [];
  let hasSteps = false;
  for (const block of blocks) {
    const rules = getZoneRules(getPart(block), headedParts, hasSteps);
    const zones = assignZones(block.lines, ...rules);
    block.lines.forEach((line, index) => {
      const zone = zones[index] ?? 'closing';
      if (zone !== zones[index - 1]) {
        groups.push({ zone, headingLine: block.headingLine, lines: [] });
      }
      groups.at(-1)?.lines.push(line);
    });
    hasSteps ||= zones.includes('steps');
  }
  return groups;
}
