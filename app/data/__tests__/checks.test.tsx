import { buildCheck, buildGroupsWithUnits, buildWalk, FACILITY_ID } from '@tests/support/builders';
import { startFakeApi } from '@tests/support/fakeApi';
import { buildUnitCheck } from '@tests/support/operations';
import { waitUntil } from '@tests/support/waitUntil';

import { useUnitCheck, useUnits, useWalkChecks } from '..';
import { actAndFlush, renderDataHook } from './renderDataHook';

const { groups, units } = buildGroupsWithUnits(2, 3);
const walk = buildWalk({ groupIds: [groups[0].id] });

async function renderWalkHook(useValue) {
  const unitChecks = [buildCheck({ walkId: walk.id, unitId: units[0].id, result: 'issue' })];
  const api = await startFakeApi({ groups, units, walks: [walk], unitChecks });
  const hook = await renderDataHook(api, useValue);
  const checkUnit = (index: number, result?) =>
    hook.sync.enqueue(FACILITY_ID, [buildUnitCheck(walk.id, units[index].id, result)]);
  return { ...hook, api, checkUnit };
}

it.each([
  ['a new OK', 1, 'ok', { checkedCount: 2, issueCount: 1 }],
  ['an issue changed to OK', 0, 'ok', { checkedCount: 1, issueCount: 0 }],
  ['an undone check', 0, 'unchecked', { checkedCount: 0, issueCount: 0 }],
  ["a unit outside the walk's scope", 3, 'issue', { checkedCount: 1, issueCount: 1 }],
])('has the right counts after %s', async (_, unitIndex, result, expectedCounts) => {
  const { checkUnit, getValue } = await renderWalkHook(() => useWalkChecks(walk.id).data);
  await actAndFlush(() => checkUnit(unitIndex, result));
  expect(getValue()).toMatchObject(expectedCounts);
});

it('shows the last of several checks made in one tick', async () => {
  const { checkUnit, getValue } = await renderWalkHook(() => useUnitCheck(walk.id, units[1].id));
  await actAndFlush(() =>
    Promise.all(['ok', 'unchecked', 'issue'].map((result) => checkUnit(1, result))),
  );
  expect(getValue()).toMatchObject({ result: 'issue' });
});

it('stops counting the check of a deleted unit', async () => {
  const { api, sync, getValue } = await renderWalkHook(() => useWalkChecks(walk.id).data);
  api.database.deleteRecord('units', units[0].id);
  await actAndFlush(() => sync.refresh());
  expect(getValue()).toMatchObject({ checkedCount: 0, issueCount: 0 });
});

it("does not render a unit for another unit's check, its acknowledgement or a full reload", async () => {
  const { api, sync, checkUnit, onRender } = await renderWalkHook(() =>
    useUnitCheck(walk.id, units[0].id),
  );
  await actAndFlush(() => checkUnit(1));
  api.database.putRecords({ units, walks: [walk] });
  await actAndFlush(() => sync.refresh());
  expect(onRender).not.toHaveBeenCalled();
});

it('does not render a unit for the pull that confirms its acknowledged check', async () => {
  const { api, sync, checkUnit, onRender } = await renderWalkHook(() =>
    useUnitCheck(walk.id, units[1].id),
  );
  const releasePull = api.holdRequests(/changes$/);
  await actAndFlush(async () => {
    await checkUnit(1);
    await waitUntil(() => api.getRequests(/changes$/).some(({ response }) => !response));
  });
  onRender.mockClear();
  releasePull();
  await actAndFlush(() => sync.refresh());
  expect(onRender).not.toHaveBeenCalled();
});

it('keeps the identity of an unchanged unit that follows a deleted one', async () => {
  const { api, sync, getValue } = await renderWalkHook(() => useUnits(FACILITY_ID).data);
  const lastUnit = getValue().at(-1);
  api.database.deleteRecord('units', units[0].id);
  await actAndFlush(() => sync.refresh());
  expect(getValue()[units.length - 2]).toBe(lastUnit);
});
