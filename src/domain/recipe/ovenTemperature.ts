import type { Step } from './types';

const CELSIUS_PATTERN = /\d\s*(?:°|º|degrees?)?\s*(?:C|[Cc]elsius)\b/;
const FAHRENHEIT_PATTERN = /\d\s*(?:°|º|degrees?)?\s*(?:F|[Ff]ahrenheit)\b/;
const CELSIUS_ROUNDING = 5;

/** Uses Celsius when `steps` state temperatures only in Celsius. */
export function formatOvenTemperature(
  temperatureF: number,
  steps: readonly Pick<Step, 'text'>[],
): string {
  const hasMatch = (pattern: RegExp) =>
    steps.some(step => pattern.test(step.text));
  if (hasMatch(FAHRENHEIT_PATTERN) || !hasMatch(CELSIUS_PATTERN)) {
    return `${temperatureF}°F`;
  }
  const temperatureC = ((temperatureF - 32) * 5) / 9;
  return `${Math.round(temperatureC / CELSIUS_ROUNDING) * CELSIUS_ROUNDING}°C`;
}
