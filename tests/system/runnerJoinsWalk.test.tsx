import { screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { startSmallStack } from '@tests/support/smallStack';
import { startStackClient } from '@tests/support/SyncClient';
import { findCurrentUnit, pressControl, startFullWalk } from '@tests/support/walkSteps';

async function joinWalkOfOtherDevice() {
  const stack = await startSmallStack();
  const app = await renderStackApp(stack);
  app.setOffline(true);
  await startFullWalk();
  await pressControl('OK');
  await screen.findByText('1 of 10 checked');

  const otherDevice = await startStackClient(stack, 'staff', 'cedar-park');
  await otherDevice.startWalk();
  await otherDevice.drainOutbox();
  app.setOffline(false);
  await app.waitUntilSynced();
  return { stack, app };
}

describe("the open runner, after the server joins its walk to another device's", () => {
  it('saves later checks into the joined walk', async () => {
    const { stack, app } = await joinWalkOfOtherDevice();
    await pressControl('OK');
    await screen.findByText('2 of 10 checked');
    await app.waitUntilSynced();
    const counts = await stack.query('SELECT count(*)::int FROM unit_checks GROUP BY walk_id');
    expect(counts).toEqual([{ count: 2 }]);
  });

  it('keeps its position', async () => {
    await joinWalkOfOtherDevice();
    expect(await findCurrentUnit('2')).toBeOnTheScreen();
  });
});
