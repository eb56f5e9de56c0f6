import type { Tone } from './palette';

export const statusTones = {
  occupied: 'blue',
  vacant: 'emerald',
  reserved: 'violet',
  unrentable: 'gray',

  delinquent: 'amber',
  overlocked: 'red',

  unchecked: 'gray',
  ok: 'emerald',
  issue: 'red',

  pass: 'emerald',
  fail: 'red',
  na: 'gray',

  low: 'gray',
  normal: 'blue',
  high: 'red',
  overdue: 'red',
  complete: 'emerald',

  offline: 'amber',
  stale: 'amber',
  pending: 'amber',
  queued: 'amber',
  synced: 'emerald',
  sent: 'emerald',
  applied: 'emerald',
  failed: 'red',
  rejected: 'red',
} as const satisfies Record<string, Tone>;
