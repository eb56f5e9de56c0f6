import isEmail from 'validator/lib/isEmail';

import { formatNumber, selectPlural } from '@/utils/plural';
import { cleanText, truncateText } from '@/utils/text';

export const MAX_RECIPIENT_COUNT = 10;
const MAX_QUOTED_LENGTH = 60;
const MAX_QUOTED_COUNT = 3;

// Text between separators; a separator inside a quoted name does not count.
const ENTRY = /(?:"[^"\n]*"|[^,;\n])+/g;
// Outlook copies `Doe, Jane <jane@example.com>` without quotes.
const UNQUOTED_SURNAME = /(^|[,;\n])[^,;\n@.<>"]+,(?=[^,;\n@<>"]*[^\s,;@<>"] *<)/g;
const NAMED_ADDRESS = /^(?:"[^"]*"|\S+|[^<>@]*) *<([^<>]*)>$/;
// Contact apps wrap a copied address in zero-width and direction marks.
const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

function extractAddresses(entry: string): string[] {
  const namedAddress = NAMED_ADDRESS.exec(entry)?.[1];
  if (namedAddress) return [namedAddress.trim()];
  const words = entry.split(/\s+/);
  return words.every((word) => word.includes('@')) ? words : [entry];
}

function splitAddresses(text: string): string[] {
  const normalized = cleanText(text)
    .replace(FORMAT_CHARACTERS, '')
    .replace(/[“”]/g, '"')
    .replace(/> /g, '>;')
    .replace(UNQUOTED_SURNAME, '$1');
  return (normalized.match(ENTRY) ?? [])
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .flatMap(extractAddresses)
    .map((address) => address.replace(/^mailto:/i, '').replace(/^(['"])(.*)\1$/, '$2'));
}

function describeInvalidAddresses(addresses: string[]): string {
  const quoted = addresses
    .slice(0, MAX_QUOTED_COUNT)
    .map((address) => `“${truncateText(address, MAX_QUOTED_LENGTH)}”`);
  const remainder =
    addresses.length > quoted.length
      ? ` and ${formatNumber(addresses.length - quoted.length)} more`
      : '';
  const verdict = selectPlural(
    addresses.length,
    "isn't a valid email address",
    "aren't valid email addresses",
  );
  return `${quoted.join(', ')}${remainder} ${verdict}.`;
}

/** Appends the addresses in typed or pasted `text` to `existing`, in lowercase and without repeats. */
export function mergeRecipients(
  existing: readonly string[],
  text: string,
): { recipients: string[] } | { error: string } {
  const addresses = splitAddresses(text);
  if (addresses.length === 0) return { error: 'Enter an email address.' };

  const invalid = addresses.filter(
    (address) => !isEmail(address, { allow_utf8_local_part: false }),
  );
  if (invalid.length > 0) return { error: describeInvalidAddresses(invalid) };

  const recipients = [
    ...new Set([...existing, ...addresses.map((address) => address.toLowerCase())]),
  ];
  const excessCount = recipients.length - MAX_RECIPIENT_COUNT;
  if (excessCount > 0) {
    return {
      error: `You can have up to ${MAX_RECIPIENT_COUNT} recipients. Remove ${formatNumber(excessCount)}.`,
    };
  }
  return { recipients };
}
