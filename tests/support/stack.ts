// Defined in stackEnvironment.js.
declare function requireDevModule<Module>(modulePath: string): Module;

export type { Stack, StackOptions } from '../../dev/stack';

export const { startStack } = requireDevModule<typeof import('../../dev/stack')>('stack');
export const { createBackendProcess } =
  requireDevModule<typeof import('../../dev/stack/backendProcess')>('stack/backendProcess');
export const { buildFacility, sampleFacilities, startFmsSimulators } =
  requireDevModule<typeof import('../../dev/fms')>('fms');
export const { findFreePort } =
  requireDevModule<typeof import('../../dev/http/findFreePort')>('http/findFreePort');
export const { startMailServer } = requireDevModule<typeof import('../../dev/mail')>('mail');
export const { loadSampleWalks } =
  requireDevModule<typeof import('../../dev/samples/loadSampleWalks')>('samples/loadSampleWalks');
export const { createBrowserFetch } =
  requireDevModule<typeof import('../../dev/identity/signIn')>('identity/signIn');
