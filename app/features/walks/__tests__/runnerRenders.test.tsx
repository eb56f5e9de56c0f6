import { screen } from '@testing-library/react-native';
import { buildGroupsWithUnits } from '@tests/support/builders';
import { trackRowRenders } from '@tests/support/rowRenders';
import { pressControl } from '@tests/support/walkSteps';

import { renderRunner } from './walkFixture';

it('one OK tap, its replay and the pull after it render only the old and new current rows', async () => {
  const app = await renderRunner({ data: buildGroupsWithUnits(15, 40) });
  const getRenderedUnitNumbers = trackRowRenders();

  await pressControl('OK');
  await screen.findByText('1 of 600 checked');
  await app.waitUntilSynced();

  expect(getRenderedUnitNumbers()).toEqual(['1', '2']);
});
