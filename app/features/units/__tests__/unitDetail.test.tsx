import { screen } from '@testing-library/react-native';
import { openUnit, pressControl } from '@tests/support/walkSteps';

import {
  buildOkChecks,
  checklistWalk,
  groupB,
  renderOpenWalk,
  renderRunner,
} from '../../walks/__tests__/walkFixture';

async function openFirstUnit(options = {}) {
  const app = await renderRunner(options);
  await openUnit('101');
  return app;
}

describe('Unit detail in a walk', () => {
  it('saves an issue with its reason', async () => {
    const app = await openFirstUnit();
    await pressControl('Issue');
    await pressControl('Trash');
    await pressControl('Close');
    expect((await app.getSentChecks()).at(-1)).toMatchObject({ issueReasons: ['trash'] });
  });

  it('continues with the next unchecked unit after OK', async () => {
    await openFirstUnit({ checks: buildOkChecks(['102']) });
    await pressControl('OK');
    await pressControl('OK saved · next unit');
    expect(await screen.findByText('Unit 103')).toBeOnTheScreen();
  });

  it('clears an OK', async () => {
    const app = await openFirstUnit({ checks: buildOkChecks(['101']) });
    await pressControl('Clear result');
    await screen.findByLabelText('OK');
    expect(await app.getSentChecks()).toMatchObject([{ result: 'unchecked' }]);
  });

  it('keeps a failed item when the rest are passed', async () => {
    const app = await openFirstUnit({ walk: checklistWalk });
    await pressControl('Correct lock: Fail');
    await pressControl('Pass the rest');
    await screen.findByLabelText('Issue saved · next unit');
    expect((await app.getSentChecks()).at(-1)).toMatchObject({
      result: 'issue',
      itemResults: { lock: 'fail', floor: 'pass' },
    });
  });

  it('follows a reversed walking direction', async () => {
    await renderRunner();
    await pressControl('Reverse walking direction');
    await openUnit('103');
    await pressControl('Next unit');
    expect(await screen.findByText('Unit 102')).toBeOnTheScreen();
  });

  it("offers no check for a unit outside the walk's groups", async () => {
    await renderOpenWalk({ walk: { groupIds: [groupB.id] } });
    await pressControl('Units');
    await openUnit('101');
    expect(screen.queryByLabelText('OK')).toBeNull();
  });
});
