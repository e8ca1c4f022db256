import { MESSAGE_CLOSINGS } from './vocabulary';

const QUOTE_PREFIX = /^ {0,4}(?:> ?){1,8}/;
/** "[3/4/25, 6:02 PM] Mum: " and "3/4/25, 18:02 - Mum: ", which chat apps add to copied messages. */
const SENDER_PREFIX =
  /^(?:\[(?=[^\]]{0,20}\d:\d\d)[\d/.:, apm-]{4,30}\]|[\d/.]{6,10},? \d{1,2}:\d\d(?: ?[ap]m)? -) [^:]{1,40}: /i;
const MESSAGE_CLOSING = new RegExp(`^(?:${MESSAGE_CLOSINGS})$`, 'i');

/** Removes chat senders, and the quote marks of a text that is mostly quoted. */
export function removeMessagePrefixes(texts: readonly string[]): string[] {
  const isQuoted =
    texts.filter(text => QUOTE_PREFIX.test(text)).length * 2 >
    texts.filter(Boolean).length;
  return texts.map(text =>
    text.replace(isQuoted ? QUOTE_PREFIX : SENDER_PREFIX, ''),
  );
}

/** True for the line that starts a signature or a quoted reply. */
export function isMessageClosing(text: string): boolean {
  return MESSAGE_CLOSING.test(text);
}
