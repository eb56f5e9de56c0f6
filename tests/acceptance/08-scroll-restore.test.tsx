import { screen, waitFor } from '@testing-library/react-native';
import { renderStackApp, type StackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import {
  getListedUnitNumbers,
  leaveRunner,
  resumeWalk,
  scrollToUnit,
  startFullWalk,
} from '@tests/support/walkSteps';

const GROUP_COUNT = 15;

describe('reopening the runner after scrolling to group 7 of 15', () => {
  let stack: Stack;
  let app: StackApp;

  /** The app requests only the groups that changed. */
  async function changeOneUnitPerGroup() {
    const units = stack.fmsA.getFacility('cedar-park').units.filter((unit) => !unit.deleted);
    const numberByGroup = new Map(units.map((unit) => [unit.groupName, unit.number]));
    for (const number of numberByGroup.values()) {
      stack.fmsA.updateUnit('cedar-park', number, { width: 7, length: 7 });
    }
    await waitFor(async () =>
      expect(await stack.query("SELECT 1 FROM units WHERE size = '7x7'")).toHaveLength(GROUP_COUNT),
    );
  }

  /** The groups' positions, from 1, in the order of their page requests. */
  async function getRequestedGroupPositions() {
    const groups = await stack.query<{ id: string }>(
      'SELECT id FROM unit_groups WHERE facility_id = $1 ORDER BY sort_order',
      [app.facilityId],
    );
    return app.network
      .getRequests(/^\/groups\/.+\/units$/)
      .map(({ path }) => groups.findIndex((group) => path.includes(group.id)) + 1);
  }

  beforeEach(async () => {
    stack = await startStack({ pollIntervalSeconds: 1 });
    app = await renderStackApp(stack);
    await startFullWalk();
    scrollToUnit('701');
    await leaveRunner();
    await app.waitUntilSynced();
    app.network.stallWebSockets();
    app.network.requests.length = 0;
    await changeOneUnitPerGroup();
    await resumeWalk();
  });
  afterEach(() => stack.stop());

  it("shows group 7's title", () => {
    expect(screen.getByLabelText('G (44), jump to a group')).toBeOnTheScreen();
  });

  it("starts the list at group 7's first unit", () => {
    expect(getListedUnitNumbers()[0]).toBe('701');
  });

  it('requests groups 1 to 6, then group 7, then groups 8 to 15', async () => {
    await waitFor(async () =>
      expect(new Set(await getRequestedGroupPositions()).size).toBe(GROUP_COUNT),
    );
    const positions = await getRequestedGroupPositions();
    const offsetSigns = positions.map((position) => Math.sign(position - 7));
    expect(offsetSigns).toEqual([...offsetSigns].sort((left, right) => left - right));
  });
});
