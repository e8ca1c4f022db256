import type { Step } from './types';

const CELSIUS_PATTERN = /\d\s*(?:°|º|degrees?)?\s*(?:C|[Cc]elsius)\b/;
const FAHRENHEIT_PATTERN = /\d\s*(?:°|º|degrees?)?\s*(?:F|[Ff]ahrenheit)\b/;
const CELSIUS_ROUNDING = 5;

export type TemperatureUnit = 'F' | 'C';

/** Celsius when `steps` state temperatures only in Celsius. */
export function getTemperatureUnit(
  steps: readonly Pick<Step, 'text'>[],
): TemperatureUnit {
  const hasMatch = (pattern: RegExp) =>
    steps.some(step => pattern.test(step.text));
  return hasMatch(FAHRENHEIT_PATTERN) || !hasMatch(CELSIUS_PATTERN) ? 'F' : 'C';
}

export function convertFromFahrenheit(
  temperatureF: number,
  unit: TemperatureUnit,
): number {
  const temperatureC = ((temperatureF - 32) * 5) / 9;
  return unit === 'F'
    ? temperatureF
    : Math.round(temperatureC / CELSIUS_ROUNDING) * CELSIUS_ROUNDING;
}

export function convertToFahrenheit(
  temperature: number,
  unit: TemperatureUnit,
): number {
  return unit === 'F' ? temperature : Math.round((temperature * 9) / 5 + 32);
}

export function formatOvenTemperature(
  temperatureF: number,
  steps: readonly Pick<Step, 'text'>[],
): string {
  const unit = getTemperatureUnit(steps);
  return `${convertFromFahrenheit(temperatureF, unit)}°${unit}`;
}
