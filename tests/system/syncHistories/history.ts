import * as fc from 'fast-check';

/** Devices 0 and 1 belong to one user, and device 2 to another. */
export const DEVICE_LOGINS = ['staff', 'staff', 'manager'] as const;
export const UNIT_COUNT = 3;

const unitIndex = fc.nat(UNIT_COUNT - 1);

const userAction = fc.oneof(
  fc.record({
    type: fc.constant('checkUnit'),
    unitIndex,
    result: fc.constantFrom('ok', 'issue', 'unchecked'),
  }),
  fc.record({ type: fc.constantFrom('addNote', 'addPhoto'), unitIndex }),
  fc.record({ type: fc.constantFrom('completeWalk', 'completeWalk', 'startScopedWalk') }),
  fc.record({
    type: fc.constantFrom('deletePhoto', 'createTask', 'completeTask', 'updateReportSetting'),
  }),
);

const syncAction = fc.record({ type: fc.constantFrom('sync', 'sync', 'sync', 'resolveFailures') });

const fault = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('setNetwork'),
      mode: fc.constantFrom(
        'healthy',
        'offline',
        'losesRequests',
        'losesReplies',
        'repeatsRequests',
        'delaysUploads',
      ),
    }),
  },
  fc.record({
    type: fc.constant('setAccess'),
    access: fc.constantFrom('full', 'noPermissions', 'unassigned'),
  }),
  fc.record({
    type: fc.constantFrom('restart', 'restartDuringSend', 'expireSession', 'renewSession'),
  }),
);

const step = fc.record({
  deviceIndex: fc.constantFrom(0, 0, 0, 1, 1, 2),
  action: fc.oneof(
    { weight: 5, arbitrary: userAction },
    { weight: 3, arbitrary: syncAction },
    { weight: 2, arbitrary: fault },
  ),
});

export const history = fc.array(step, { maxLength: 60, size: 'max' });

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof step>;
export type Action = Step['action'];
export type NetworkMode = Extract<Action, { type: 'setNetwork' }>['mode'];
export type Access = Extract<Action, { type: 'setAccess' }>['access'];
