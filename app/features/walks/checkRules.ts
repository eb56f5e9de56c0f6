import type { Schemas } from '@/api/types';
import { toggleElement } from '@/utils/arrays';

export type CheckValues = Pick<Schemas['UnitCheck'], 'result' | 'issueReasons' | 'itemResults'>;

type ChecklistItems = readonly Schemas['ChecklistItem'][];

export const EMPTY_CHECK: CheckValues = { result: 'unchecked', issueReasons: [], itemResults: {} };

function listValues({ result, issueReasons, itemResults }: CheckValues): string[] {
  return [result, ...issueReasons, ...Object.entries(itemResults).map(String)].sort();
}

export function areChecksEqual(left: CheckValues, right: CheckValues): boolean {
  return listValues(left).join('\n') === listValues(right).join('\n');
}

export function hasFailedItem(itemResults: CheckValues['itemResults']): boolean {
  return Object.values(itemResults).includes('fail');
}

/** Derives the result from `itemResults`. An issue that no failed item caused remains an issue. */
function applyItemResults(
  check: CheckValues,
  items: ChecklistItems,
  itemResults: CheckValues['itemResults'],
): CheckValues {
  const { issueReasons } = check;
  const isManualIssue =
    check.result === 'issue' && (issueReasons.length > 0 || !hasFailedItem(check.itemResults));
  if (isManualIssue || hasFailedItem(itemResults)) {
    return { result: 'issue', issueReasons, itemResults };
  }
  const isComplete = items.every((item) => !item.required || item.id in itemResults);
  return { result: isComplete ? 'ok' : 'unchecked', issueReasons, itemResults };
}

/** Clears any issue and passes every item that is not N/A. */
export function markOk(check: CheckValues, items: ChecklistItems): CheckValues {
  const itemResults = Object.fromEntries(
    items.map(({ id }) => [id, check.itemResults[id] === 'na' ? 'na' : 'pass'] as const),
  );
  return { result: 'ok', issueReasons: [], itemResults };
}

export function markIssue({ issueReasons, itemResults }: CheckValues): CheckValues {
  return { result: 'issue', issueReasons, itemResults };
}

export function toggleIssueReason(check: CheckValues, reason: Schemas['IssueReason']): CheckValues {
  return markIssue({ ...check, issueReasons: toggleElement(check.issueReasons, reason) });
}

export function setItemResult(
  check: CheckValues,
  items: ChecklistItems,
  itemId: string,
  itemResult: Schemas['ItemResult'],
): CheckValues {
  return applyItemResults(check, items, { ...check.itemResults, [itemId]: itemResult });
}

export function passRemainingItems(check: CheckValues, items: ChecklistItems): CheckValues {
  const { itemResults: allPassed } = markOk(EMPTY_CHECK, items);
  return applyItemResults(check, items, { ...allPassed, ...check.itemResults });
}

export function hasUnansweredItems(check: CheckValues, items: ChecklistItems): boolean {
  return items.some((item) => !(item.id in check.itemResults));
}

export function getFailedItems(check: CheckValues, items: ChecklistItems): ChecklistItems {
  return items.filter((item) => check.itemResults[item.id] === 'fail');
}
