import { act } from '@testing-library/react-native';
import {
  buildCheck,
  buildGroup,
  buildTemplate,
  buildUnit,
  buildWalk,
} from '@tests/support/builders';
import { renderApp, type RenderAppOptions } from '@tests/support/renderApp';
import { resumeWalk } from '@tests/support/walkSteps';

import type { Schemas } from '@/api/types';

export const groupA = buildGroup({ name: 'A', sortOrder: 1 });
export const groupB = buildGroup({ name: 'B', sortOrder: 2 });

export const units = [
  buildUnit({ groupId: groupA.id, number: '101' }),
  buildUnit({ groupId: groupA.id, number: '102' }),
  buildUnit({ groupId: groupA.id, number: '103', status: 'vacant' }),
  buildUnit({ groupId: groupA.id, number: '104', delinquent: true, daysPastDue: 12 }),
  buildUnit({ groupId: groupB.id, number: 'B-1', overlocked: true }),
  buildUnit({
    groupId: groupB.id,
    number: 'B-2',
    delinquent: true,
    daysPastDue: 34,
    overlocked: true,
  }),
].map((unit, walkOrder) => ({ ...unit, walkOrder }));

const template = buildTemplate();

export const checklistWalk = {
  type: 'checklist',
  templateId: template.id,
  templateName: template.name,
  checklistItems: template.items,
} as const;

export function getUnit(number: string) {
  return units.find((unit) => unit.number === number)!;
}

interface WalkOptions extends RenderAppOptions {
  walk?: Partial<Schemas['Walk']>;
  /** By unit number. */
  checks?: Record<string, Partial<Schemas['UnitCheck']>>;
}

export function buildOkChecks(unitNumbers = units.map((unit) => unit.number)) {
  return Object.fromEntries(unitNumbers.map((number) => [number, { result: 'ok' as const }]));
}

/** Renders Facility home with a walk in progress. */
export async function renderOpenWalk({
  walk: overrides,
  checks = {},
  ...options
}: WalkOptions = {}) {
  const walk = buildWalk(overrides);
  const unitChecks = Object.entries(checks).map(([number, check]) =>
    buildCheck({ walkId: walk.id, unitId: getUnit(number).id, ...check }),
  );
  const data = { groups: [groupA, groupB], units, walks: [walk], unitChecks, ...options.data };
  const app = await renderApp({ ...options, data });

  /** The checks that reached the API, in order. */
  async function getSentChecks() {
    // Lets the commits of earlier taps finish.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    await app.waitUntilSynced();
    return app.api.appliedItems
      .filter((item) => item.kind === 'unit.check')
      .map(({ payload }) => ({
        ...payload,
        number: data.units.find((unit) => unit.id === payload.unitId)?.number,
      }));
  }
  return { ...app, walk, getSentChecks };
}

export async function renderRunner(options?: WalkOptions) {
  const app = await renderOpenWalk(options);
  await resumeWalk();
  return app;
}
