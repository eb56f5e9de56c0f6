import { buildUnit } from '@tests/support/builders';

import { EMPTY_CHECK, setItemResult, toggleIssueReason } from '../checkRules';
import { getIssueReasonOptions, getTaskPrefill } from '../issues';

describe('getIssueReasonOptions', () => {
  it.each([
    [{ overlocked: false }, 'unexpectedOverlock'],
    [{ overlocked: true, delinquent: true }, 'overlockMissing'],
    [{ overlocked: true, delinquent: false }, 'paidStillOverlocked'],
    [{ overlocked: true, delinquent: undefined }, 'overlockMissing'],
  ])('for %j starts with %s', (facts, expected) => {
    expect(getIssueReasonOptions(buildUnit(facts), [])[0]).toBe(expected);
  });

  it('keeps a selected reason that the record no longer suggests', () => {
    expect(getIssueReasonOptions(buildUnit(), ['overlockMissing'])).toContain('overlockMissing');
  });
});

describe('getTaskPrefill', () => {
  const unit = buildUnit();

  it('is undefined without an issue', () => {
    expect(getTaskPrefill(unit, EMPTY_CHECK, [])).toBeUndefined();
  });

  it('does not state payment status', () => {
    const prefill = getTaskPrefill(unit, toggleIssueReason(EMPTY_CHECK, 'paidStillOverlocked'), []);
    expect(JSON.stringify(prefill)).not.toMatch(/paid/i);
  });

  it('shortens the title to its limit', () => {
    const items = [{ id: 'long', label: 'x'.repeat(200), required: true }];
    const check = setItemResult(EMPTY_CHECK, items, 'long', 'fail');
    expect(getTaskPrefill(unit, check, items)?.title).toHaveLength(120);
  });
});
