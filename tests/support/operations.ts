import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

export function buildWalkStart(overrides: Partial<Schemas['WalkStart']> = {}) {
  const payload: Schemas['WalkStart'] = {
    walkId: randomUUID(),
    type: 'full',
    checklistItems: [],
    groupIds: [],
    ...overrides,
  };
  return { kind: 'walk.start', payload } as const;
}

export function buildWalkComplete(walkId: string) {
  return { kind: 'walk.complete', payload: { walkId } } as const;
}

export function buildUnitCheck(
  walkId: string,
  unitId: string,
  result: Schemas['CheckResult'] = 'ok',
) {
  const payload: Schemas['UnitCheckUpdate'] = {
    walkId,
    unitId,
    result,
    issueReasons: [],
    itemResults: {},
  };
  return { kind: 'unit.check', payload } as const;
}

export function buildUnitOwner(walkId: string, unitId: string) {
  return { type: 'unitCheck', walkId, unitId } as const;
}

export function buildTaskOwner(taskId: string) {
  return { type: 'task', taskId } as const;
}

export function buildNoteAdd(owner: Schemas['Owner'], text = 'Latch is bent') {
  return { kind: 'note.add', payload: { noteId: randomUUID(), owner, text } } as const;
}

export function buildPhotoAdd(owner: Schemas['Owner']) {
  return {
    kind: 'photo.add',
    payload: { photoId: randomUUID(), owner, width: 64, height: 48 },
  } as const;
}

export function buildPhotoDelete(owner: Schemas['Owner'], photoId: string) {
  return { kind: 'photo.delete', payload: { photoId, owner } } as const;
}

export function buildTaskCreate(overrides: Partial<Schemas['TaskCreate']> = {}) {
  const payload: Schemas['TaskCreate'] = {
    taskId: randomUUID(),
    title: 'Replace bent latch',
    description: '',
    priority: 'normal',
    ...overrides,
  };
  return { kind: 'task.create', payload } as const;
}

export function buildTaskComplete(taskId: string) {
  return { kind: 'task.complete', payload: { taskId } } as const;
}

export function buildReportSettingUpdate(recipients: string[]) {
  return { kind: 'reportSetting.update', payload: { autoEmail: false, recipients } } as const;
}
