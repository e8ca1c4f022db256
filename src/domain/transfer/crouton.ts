import type { DraftEntry } from '../import/text';
import { type JsonObject } from '../json';
import { parseBoundedDraft } from './externalDraft';
import { CROUTON_METRIC_UNITS, CROUTON_UNITS } from './croutonUnits';
import {
  readBase64Images,
  readField,
  readList,
  readNames,
  readText,
} from './fields';
import type { ExternalRecipe } from './types';

interface MarkedLine {
  text: string;
  isHeading: boolean;
}

const DENOMINATORS = [2, 3, 4, 8];
/** Crouton stores a third as anything from 0.33 to 0.3333333. */
const FRACTION_TOLERANCE = 0.007;

const formatDecimal = (amount: number) => String(Number(amount.toPrecision(6)));

function formatFraction(amount: number): string {
  const whole = Math.floor(amount);
  for (const denominator of DENOMINATORS) {
    const numerator = Math.round((amount - whole) * denominator);
    const error = Math.abs(amount - whole - numerator / denominator);
    if (numerator % denominator !== 0 && error < FRACTION_TOLERANCE) {
      return `${whole || ''} ${numerator}/${denominator}`.trim();
    }
  }
  return formatDecimal(amount);
}

function readIngredient(row: unknown): MarkedLine {
  const name = readText(readField(readField(row, 'ingredient'), 'name'));
  const quantity = readField(row, 'quantity');
  const type = readText(readField(quantity, 'quantityType'));
  if (type === 'SECTION') {
    return { text: name, isHeading: true };
  }
  const amounts = [
    ...new Set(
      ['amount', 'secondaryAmount'].map(key =>
        Number(readText(readField(quantity, key))),
      ),
    ),
  ].filter(amount => amount > 0);
  const metricUnit = CROUTON_METRIC_UNITS.get(type);
  const unit =
    metricUnit ??
    CROUTON_UNITS.get(type)?.[amounts.some(amount => amount > 1) ? 1 : 0] ??
    type.toLowerCase().replaceAll('_', ' ');
  const amountText = amounts
    .map(metricUnit ? formatDecimal : formatFraction)
    .join('–');
  return {
    text: [amountText, unit, name].filter(Boolean).join(' '),
    isHeading: false,
  };
}

function readStep(row: unknown): MarkedLine {
  return {
    text: readText(readField(row, 'step')),
    isHeading: readField(row, 'isSection') === true,
  };
}

function sortRows(value: unknown): unknown[] {
  const getOrder = (row: unknown) => Number(readText(readField(row, 'order')));
  return [...readList(value)].sort(
    (left, right) => getOrder(left) - getOrder(right),
  );
}

/** A heading with no line under it is kept as a line, so that no text is lost. */
function assignSections(lines: MarkedLine[]): DraftEntry[] {
  let section: string | undefined;
  return lines.flatMap(({ text, isHeading }, index) => {
    if (isHeading && lines[index + 1]?.isHeading === false) {
      section = text;
      return [];
    }
    return [{ text, section }];
  });
}

function readMinutes(value: unknown): string {
  const minutes = readText(value);
  return minutes && `${minutes} min`;
}

export function isCroutonRecipe(json: JsonObject): boolean {
  return (
    'name' in json &&
    'uuid' in json &&
    (Array.isArray(json.ingredients) || Array.isArray(json.steps))
  );
}

export function readCroutonRecipe(json: JsonObject): ExternalRecipe {
  return {
    format: 'crouton',
    parseDraft: () =>
      parseBoundedDraft({
        title: readText(json.name),
        yieldText: readText(json.serves),
        ingredients: assignSections(
          sortRows(json.ingredients).map(readIngredient),
        ),
        steps: assignSections(sortRows(json.steps).map(readStep)),
      }),
    notes: readText(json.notes),
    details: {
      'Prep time': readMinutes(json.duration),
      'Cook time': readMinutes(json.cookingDuration),
      Difficulty: readText(json.rawDifficulty),
      Rating: readText(json.rating),
      Categories: readNames(json.tags),
      Source: readText(json.sourceName),
      // The key is misspelled in the format.
      Nutrition: readText(json.neutritionalInfo),
    },
    link: readText(json.webLink),
    images: readBase64Images(readList(json.images)),
  };
}
