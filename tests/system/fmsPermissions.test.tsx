import { screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { buildFacility, sampleFacilities, type Stack, startStack } from '@tests/support/stack';
import { openUnit, pressControl } from '@tests/support/walkSteps';

const FLAG_SETS = [[], ['overlock'], ['delinquency'], ['overlock', 'delinquency']];

const getFacilityCode = (flags: string[]) => ['facility', ...flags].join('-');

const delinquentUnits = sampleFacilities[0]!.units.filter(({ number }) => number === '104');
const facilities = FLAG_SETS.map((flags) => ({
  ...buildFacility({ code: getFacilityCode(flags), unitCount: 0 }),
  supportsOverlock: flags.includes('overlock'),
  supportsDelinquency: flags.includes('delinquency'),
  units: delinquentUnits,
}));
const combinations = FLAG_SETS.flatMap((profileFlags) =>
  FLAG_SETS.map((facilityFlags) => ({ profileFlags, facilityFlags })),
);

let stack: Stack;

beforeAll(async () => {
  stack = await startStack({ facilities });
});
afterAll(() => stack.stop());

it.each(combinations)(
  'shows only what both profile $profileFlags and facility $facilityFlags allow',
  async ({ profileFlags, facilityFlags }) => {
    const facilityCode = getFacilityCode(facilityFlags);
    stack.identity.setClaims('staff', { permissions: profileFlags, facilities: [facilityCode] });

    await renderStackApp(stack, { facilityCode });
    await screen.findByLabelText(/^Walk history, /);
    const hasOverlocksTile = screen.queryByLabelText(/^Overlocks, /) !== null;
    await pressControl('Units');
    await openUnit('104');

    const isAllowed = (flag: string) => profileFlags.includes(flag) && facilityFlags.includes(flag);
    expect({
      hasOverlocksTile,
      hasOverlockButton: screen.queryByLabelText('Overlock') !== null,
      hasFollowUpButton: screen.queryByLabelText('Follow up') !== null,
      hasPastDueFact: screen.queryByText('Past due') !== null,
    }).toEqual({
      hasOverlocksTile: isAllowed('overlock') && isAllowed('delinquency'),
      hasOverlockButton: isAllowed('overlock'),
      hasFollowUpButton: isAllowed('delinquency'),
      hasPastDueFact: isAllowed('delinquency'),
    });
  },
);
