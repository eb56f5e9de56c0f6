import type { CASES } from './operationCases';
import { PRIVATE_TEXT, type Records } from './records';
import type { OperationInput } from './sendOperation';

const DAYS = ['0000-01-01', '9999-12-31', '-262143-01-01', '+262142-12-31', '2027-02-30'];
const TIMES = [
  ...DAYS.map((day) => `${day}T23:59:59Z`),
  '0000-01-01T00:00:00+23:59',
  '2026-12-31T23:59:60Z',
];
const NUMBERS = [-1, 0, 1.5, 2 ** 31 - 1, 2 ** 32, 1e300];
const TEXTS = ['', `${PRIVATE_TEXT}\0`, '\ud800', `../${PRIVATE_TEXT}'%\r\n<`, 'x'.repeat(2001)];
const WRONG_TYPES = [undefined, null, true, [[]]];

/** Returns replacements near the edges of the type of `original`, and some of other types. */
function listReplacements(original: unknown) {
  if (typeof original === 'number') return [...WRONG_TYPES, ...NUMBERS];
  if (/^\d{4}-\d\d-\d\d$/.test(String(original))) return [...WRONG_TYPES, ...DAYS];
  if (/^\d{4}-\d\d-\d\dT/.test(String(original))) return [...WRONG_TYPES, ...TIMES];
  return [...WRONG_TYPES, ...TEXTS];
}

interface Mutation {
  keys: string[];
  replacement: unknown;
}

function listBodyMutations(value: unknown, keys: string[]): Mutation[] {
  const fields =
    typeof value === 'object' && !Buffer.isBuffer(value) ? Object.entries(value ?? {}) : [];
  return [
    ...listReplacements(value).map((replacement) => ({ keys, replacement })),
    ...fields.flatMap(([key, field]) => listBodyMutations(field, [...keys, key])),
  ];
}

function applyMutation(value: unknown, { keys: [key, ...keys], replacement }: Mutation): unknown {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...Object(value) };
  copy[key] = applyMutation(copy[key], { keys, replacement });
  return copy;
}

/** Returns copies of an operation's valid input, each with one parameter or body field replaced. */
export function listMalformedInputs(
  { parameters, requestType, buildInput }: (typeof CASES)[number],
  records: Records,
) {
  const parameterMutations = parameters.flatMap((parameter) =>
    [undefined, ...NUMBERS, ...DAYS, ...TEXTS].map((replacement) => ({
      keys: [parameter.in, parameter.name],
      replacement,
    })),
  );
  const bodyMutations = requestType ? listBodyMutations(buildInput(records).body, ['body']) : [];
  return [...parameterMutations, ...bodyMutations].map((mutation) => ({
    description: `${mutation.keys.join('.')} = ${JSON.stringify(mutation.replacement)?.slice(0, 40)}`,
    input: applyMutation(buildInput(records), mutation) as OperationInput,
  }));
}
