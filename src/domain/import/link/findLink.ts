import { resolveHttpsUrl } from './url';

const MAX_LINK_LENGTH = 4096;
const TOKEN_SEPARATOR = /[\s<>"“”«»\u200B\p{Extended_Pictographic}]+/u;
const EXPLICIT_LINK = /https?:\/\/.+/i;
const SCHEMELESS_LINK = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#].*)?$/u;
const TRAILING_PUNCTUATION = ".,;:!?…'’*]}。";

/** Keeps a closing parenthesis that the link itself opened. */
function trimPunctuation(token: string): string {
  let unmatchedCount = token.split(')').length - token.split('(').length;
  let endIndex = token.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = token.charAt(endIndex - 1);
    if (character === ')' && unmatchedCount > 0) {
      unmatchedCount -= 1;
    } else if (!TRAILING_PUNCTUATION.includes(character)) {
      break;
    }
  }
  return token.slice(0, endIndex);
}

function readExplicitLink(token: string): string | null {
  const link = EXPLICIT_LINK.exec(token)?.[0];
  return link ? resolveHttpsUrl(trimPunctuation(link)) : null;
}

function readSchemelessLink(
  token: string,
  isWholeText: boolean,
): string | null {
  const link = trimPunctuation(token.replace(/^[(['‘*]+/, ''));
  // Inside a sentence, "salt.Then" is a missing space rather than a host.
  const isLink =
    SCHEMELESS_LINK.test(link) && (isWholeText || /^www\.|\//i.test(link));
  return isLink ? resolveHttpsUrl(`https://${link}`) : null;
}

/** Finds the first link in typed or shared text and returns it as an https URL. */
export function findLink(text: string): string | null {
  const tokens = text
    .split(TOKEN_SEPARATOR)
    .filter(token => token && token.length <= MAX_LINK_LENGTH);
  let schemelessLink: string | null = null;
  for (const token of tokens.filter(candidate => candidate.includes('.'))) {
    const explicitLink = readExplicitLink(token);
    if (explicitLink) {
      return explicitLink;
    }
    schemelessLink ??= readSchemelessLink(token, tokens.length === 1);
  }
  return schemelessLink;
}
