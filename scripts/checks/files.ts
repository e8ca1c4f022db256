import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** Each problem is one sentence. No problems means that the check passed. */
export type Check = () => string[];

export const readText = (filePath: string) => readFileSync(filePath, 'utf8');

export const readJson = (filePath: string) => JSON.parse(readText(filePath));

/** Git's listing leaves out build output and installed pods. */
export function listFiles(...pathPatterns: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, ...pathPatterns], {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(Boolean);
}

/** Throws for malformed XML. */
export function readXml(filePath: string) {
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      readText(filePath),
      'text/xml',
    );
  } catch (error) {
    throw new Error(`${filePath} is not well-formed XML: ${error}`);
  }
}

/** The first capture group of each match. */
export const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);

/** One problem for each of `expected` that is not in `actual`. */
export function reportMissing(
  expected: readonly string[],
  actual: readonly string[],
  location: string,
): string[] {
  return [...new Set(expected)]
    .filter(value => !actual.includes(value))
    .map(value => `${value} is missing from ${location}`);
}
