import { buildTemplate } from '@tests/support/builders';

import {
  EMPTY_CHECK,
  markIssue,
  markOk,
  passRemainingItems,
  setItemResult,
  toggleIssueReason,
} from '../checkRules';

// "lock" is required and "floor" is optional.
const { items } = buildTemplate();
const failedCheck = setItemResult(EMPTY_CHECK, items, 'lock', 'fail');

describe('setItemResult', () => {
  it.each([
    ['floor', 'pass', 'unchecked'],
    ['floor', 'fail', 'issue'],
    ['lock', 'pass', 'ok'],
    ['lock', 'na', 'ok'],
    ['lock', 'fail', 'issue'],
  ] as const)('with only %s set to %s gives %s', (itemId, itemResult, expected) => {
    expect(setItemResult(EMPTY_CHECK, items, itemId, itemResult).result).toBe(expected);
  });

  it('clears an issue when its only failed item passes', () => {
    expect(setItemResult(failedCheck, items, 'lock', 'pass').result).toBe('ok');
  });

  it('keeps an issue that has a reason', () => {
    const check = toggleIssueReason(failedCheck, 'leak');
    expect(setItemResult(check, items, 'lock', 'pass').result).toBe('issue');
  });

  it('keeps an issue that no item caused', () => {
    expect(setItemResult(markIssue(EMPTY_CHECK), items, 'lock', 'pass').result).toBe('issue');
  });
});

describe('markOk', () => {
  it('removes reasons and failures', () => {
    expect(markOk(toggleIssueReason(failedCheck, 'leak'), items)).toEqual({
      result: 'ok',
      issueReasons: [],
      itemResults: { lock: 'pass', floor: 'pass' },
    });
  });

  it('keeps an N/A answer', () => {
    const check = setItemResult(EMPTY_CHECK, items, 'floor', 'na');
    expect(markOk(check, items).itemResults.floor).toBe('na');
  });
});

it('passRemainingItems keeps a failed item', () => {
  expect(passRemainingItems(failedCheck, items)).toMatchObject({
    result: 'issue',
    itemResults: { lock: 'fail', floor: 'pass' },
  });
});

it('toggleIssueReason keeps the issue when its last reason is removed', () => {
  const check = toggleIssueReason(toggleIssueReason(EMPTY_CHECK, 'leak'), 'leak');
  expect(check).toMatchObject({ result: 'issue', issueReasons: [] });
});
