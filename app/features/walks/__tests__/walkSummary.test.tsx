import { screen, waitFor } from '@testing-library/react-native';
import { buildDelinquencyAction, buildTask, buildWalk } from '@tests/support/builders';
import { enterText } from '@tests/support/taskSteps';
import {
  findCurrentUnit,
  getListedUnitNumbers,
  openUnit,
  pressControl,
} from '@tests/support/walkSteps';

import { buildOkChecks, renderRunner } from './walkFixture';

const checks = { ...buildOkChecks(['101', '103']), 102: { result: 'issue' as const } };

async function openSummary(options = {}) {
  const app = await renderRunner({ checks, ...options });
  await pressControl('Finish walk');
  await screen.findByLabelText('Complete walk');

  async function getWalkState() {
    await app.waitUntilSynced();
    return app.api.database.getRecord('walks', app.walk.id)?.state;
  }
  return { ...app, getWalkState };
}

describe('Walk summary', () => {
  it.each(['Checked: 3', 'Issues: 1', 'Tasks created: 1', 'Overlocks applied: 1'])(
    'shows %s',
    async (label) => {
      const walk = buildWalk();
      const tasks = [buildTask({ walkId: walk.id }), buildTask()];
      const delinquencyActions = [
        buildDelinquencyAction({ walkId: walk.id }),
        buildDelinquencyAction({ walkId: walk.id, fmsState: 'rejected' }),
      ];
      await openSummary({ walk, data: { tasks, delinquencyActions } });
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    },
  );

  it('hides the task and overlock counts without their permissions', async () => {
    await openSummary({ permissions: { canTasks: false, canOverlock: false } });
    expect(screen.queryByText(/Tasks created|Overlocks applied/)).toBeNull();
  });

  it('counts paid units that are still overlocked', async () => {
    await openSummary();
    expect(screen.getByText('1 paid unit is still overlocked')).toBeOnTheScreen();
  });

  it('lists the unchecked units', async () => {
    await openSummary();
    expect(getListedUnitNumbers()).toEqual(['104', 'B-1', 'B-2']);
  });

  it('returns to an unchecked unit in the runner', async () => {
    await openSummary();
    await pressControl(/^Unit B-2, /);
    expect(await findCurrentUnit('B-2')).toBeOnTheScreen();
  });

  it('shows the issues in the runner', async () => {
    await openSummary();
    await pressControl('Issues: 1');
    await screen.findByLabelText('Unit list');
    expect(getListedUnitNumbers()).toEqual(['102']);
  });
});

describe('Complete walk', () => {
  it('leaves a walk with unchecked units open until that is confirmed', async () => {
    const app = await openSummary();
    await pressControl('Complete walk');
    await screen.findByText('Complete with 3 units unchecked?');
    expect(await app.getWalkState()).toBe('inProgress');
  });

  it('leaves a fully checked walk open until that is confirmed', async () => {
    const app = await openSummary({ checks: buildOkChecks() });
    await pressControl('Complete walk');
    await screen.findByText('Complete this walk?');
    expect(await app.getWalkState()).toBe('inProgress');
  });

  it('completes the walk after the confirmation', async () => {
    const app = await openSummary();
    await pressControl('Complete walk');
    await pressControl('Complete');
    await screen.findByText('Report');
    expect(await app.getWalkState()).toBe('completed');
  });

  it.each([
    [true, 'Report'],
    [false, 'Walk history'],
  ])('with every unit checked and canReports %s opens %s', async (canReports, title) => {
    await openSummary({ checks: buildOkChecks(), permissions: { canReports } });
    await pressControl('Complete walk');
    await pressControl('Complete');
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('warns of failed items', async () => {
    const app = await renderRunner({ checks: buildOkChecks(['102', '103', '104', 'B-1', 'B-2']) });
    app.api.getRejection = () => 'unit_not_found';
    await pressControl('OK');
    await pressControl('Finish walk');
    await screen.findByText("1 change couldn't be sent");
    await pressControl('Complete walk');
    expect(await screen.findByText('Complete with unsent changes?')).toBeOnTheScreen();
  });

  it('is disabled while a photo is converting', async () => {
    const { services } = await renderRunner();
    const conversion = jest
      .spyOn(services.images, 'convertToJpeg')
      .mockReturnValue(new Promise(() => {}));
    await openUnit('101');
    await pressControl('Choose from library');
    await waitFor(() => expect(conversion).toHaveBeenCalled());
    await pressControl('Back');
    await pressControl('Finish walk');
    expect(await screen.findByLabelText('Complete walk')).toBeDisabled();
  });

  it('reports a full disk', async () => {
    const app = await openSummary({ checks: buildOkChecks() });
    app.services.sqlite.failStatements(/INSERT INTO outbox/);
    await pressControl('Complete walk');
    await pressControl('Complete');
    expect(await screen.findByText(/^The walk is still open\./)).toBeOnTheScreen();
  });
});

describe('a note that was left without saving', () => {
  const WARNING = 'Your note for unit 101 is still a draft';

  async function leaveNoteDraft() {
    await renderRunner({ checks: buildOkChecks(['102', '103', '104', 'B-1', 'B-2']) });
    await pressControl('Issue');
    await pressControl('Note');
    await screen.findByLabelText('Save note');
    await enterText('Note', 'Hasp is loose');
    await pressControl('Back');
  }

  async function openSummaryWithDraft() {
    await leaveNoteDraft();
    await pressControl('Done');
    await pressControl('Finish walk');
    await screen.findByText(WARNING);
  }

  it('shows as a draft in the issue sheet', async () => {
    await leaveNoteDraft();
    expect(await screen.findByLabelText('Note draft')).toBeOnTheScreen();
  });

  it('makes Complete walk ask first', async () => {
    await openSummaryWithDraft();
    await pressControl('Complete walk');
    expect(await screen.findByText('Complete with 1 note unsaved?')).toBeOnTheScreen();
  });

  it('loses its warning once it is saved from the summary', async () => {
    await openSummaryWithDraft();
    await pressControl(`${WARNING} Open`);
    await pressControl('Save note');
    await screen.findByLabelText('Complete walk');
    await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
  });
});
