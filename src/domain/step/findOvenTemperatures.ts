import { convertToFahrenheit } from '../recipe/ovenTemperature';
import type { Sentence } from './grammar/classifySentences';
import { getText, type Token } from './grammar/tokenizeText';
import {
  CELSIUS_WORDS,
  DEGREE_WORDS,
  FAHRENHEIT_WORDS,
  FAN_WORDS,
  OVEN_WORDS,
  PROBE_WORDS,
} from './words/oven';
import { UNIT_SECONDS } from './words/times';

/** In order of preference when one setting is given in several scales. */
const SCALES = ['fahrenheit', 'celsius', 'fan', 'gas', 'unstated'] as const;

interface Temperature {
  temperatureF: number;
  scale: (typeof SCALES)[number];
}

interface OvenSetting {
  temperatureF: number;
  tokenIndex: number;
}

const MIN_OVEN_F = 170;
const MAX_OVEN_F = 600;
/** A bare number from here up is in Fahrenheit. */
const MIN_BARE_FAHRENHEIT = 250;
/** A fan oven is set this much lower than a conventional one. */
const FAN_OFFSET_C = 20;
/** Temperatures this many tokens apart or fewer describe one setting. */
const MAX_SETTING_GAP = 7;

function readTemperature(
  tokens: readonly Token[],
  index: number,
): Temperature | null {
  const value = Math.round(Number(getText(tokens, index)));
  const previous = getText(tokens, index - 1);
  if (
    previous === 'gas' ||
    (previous === 'mark' && getText(tokens, index - 2) === 'gas')
  ) {
    return { temperatureF: 250 + 25 * value, scale: 'gas' };
  }
  const hasDegrees = DEGREE_WORDS.has(getText(tokens, index + 1));
  const unitIndex = index + (hasDegrees ? 2 : 1);
  const unit = getText(tokens, unitIndex);
  if (FAHRENHEIT_WORDS.has(unit)) {
    return { temperatureF: value, scale: 'fahrenheit' };
  }
  const isCelsius = CELSIUS_WORDS.has(unit);
  const fanIndex = unitIndex + (isCelsius ? 1 : 0);
  // In "200C fan 180C" the word belongs to the second number.
  const isFan =
    FAN_WORDS.has(previous) ||
    (FAN_WORDS.has(getText(tokens, fanIndex)) &&
      tokens[fanIndex + 1]?.type !== 'number');
  if (isFan && value < MIN_BARE_FAHRENHEIT) {
    return {
      temperatureF: convertToFahrenheit(value + FAN_OFFSET_C, 'C'),
      scale: 'fan',
    };
  }
  if (isCelsius) {
    return { temperatureF: convertToFahrenheit(value, 'C'), scale: 'celsius' };
  }
  const isBareSetting =
    (previous === 'to' || previous === 'at') &&
    !UNIT_SECONDS.has(unit) &&
    (tokens[unitIndex]?.type !== 'word' ||
      ['for', 'and', 'until', 'with'].includes(unit));
  if (!hasDegrees && !isBareSetting) {
    return null;
  }
  // A bare 90 or 100 is an angle or a proofing temperature.
  if (value < 120) {
    return null;
  }
  return {
    temperatureF:
      value >= MIN_BARE_FAHRENHEIT ? value : convertToFahrenheit(value, 'C'),
    scale: 'unstated',
  };
}

/** The oven settings of an oven step in °F, in order. Meat and oil temperatures are left out. */
export function findOvenTemperatures(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
): OvenSetting[] {
  const settings: (Temperature & OvenSetting)[] = [];
  for (const { clauses } of sentences) {
    let lastIndex = -Infinity;
    for (const { start, end, action } of clauses) {
      let isProbe = action?.category === 'stove' && action.verb !== 'cook';
      for (let index = start; index < end; index += 1) {
        const text = getText(tokens, index);
        if (PROBE_WORDS.has(text)) {
          isProbe = getText(tokens, index - 1) !== 'oven';
        } else if (
          OVEN_WORDS.has(text) ||
          OVEN_WORDS.has(getText(tokens, index + 3))
        ) {
          isProbe = false;
        }
        const temperature =
          !isProbe && tokens[index]?.type === 'number'
            ? readTemperature(tokens, index)
            : null;
        if (
          !temperature ||
          !(
            temperature.temperatureF >= MIN_OVEN_F &&
            temperature.temperatureF <= MAX_OVEN_F
          )
        ) {
          continue;
        }
        const last = settings[settings.length - 1];
        if (!last || index - lastIndex > MAX_SETTING_GAP) {
          settings.push({ ...temperature, tokenIndex: index });
        } else if (
          SCALES.indexOf(temperature.scale) < SCALES.indexOf(last.scale)
        ) {
          Object.assign(last, temperature);
        }
        lastIndex = index;
      }
    }
  }
  return settings;
}
