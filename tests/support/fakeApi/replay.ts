import type { Schemas } from '@/api/types';

import { buildTask, buildWalk } from '../builders';
import type { FakeDatabase } from './FakeDatabase';

/** Applies an item without the backend's rules; a test states any rejection itself. */
export function applyItem(
  database: FakeDatabase,
  user: Schemas['User'],
  facilityId: string,
  { kind, payload, deviceAt }: Schemas['OutboxItem'],
): void {
  const author = { authorId: user.id, authorName: user.name };
  switch (kind) {
    case 'walk.start': {
      const { walkId: id, hasPendingCompletion: _, ...definition } = payload;
      const walk = { ...definition, id, facilityId, userId: user.id, userName: user.name };
      return database.putRecords({ walks: [buildWalk({ ...walk, startedAt: deviceAt })] });
    }
    case 'walk.complete': {
      const walk = database.getRecord('walks', payload.walkId);
      const times = { completedAt: deviceAt, deviceCompletedAt: deviceAt };
      return walk && database.putRecords({ walks: [{ ...walk, ...times, state: 'completed' }] });
    }
    case 'unit.check': {
      const id = `${payload.walkId}/${payload.unitId}`;
      return database.putRecords({ unitChecks: [{ ...payload, id, checkedAt: deviceAt }] });
    }
    case 'note.add': {
      const { noteId: id, ...note } = payload;
      return database.putRecords({ notes: [{ ...note, ...author, id, createdAt: deviceAt }] });
    }
    case 'photo.add': {
      const { photoId: id, ...photo } = payload;
      return database.putRecords({ photos: [{ ...photo, ...author, id, takenAt: deviceAt }] });
    }
    case 'photo.delete':
      return database.deleteRecord('photos', payload.photoId);
    case 'task.create': {
      const { taskId: id, ...fields } = payload;
      const creation = { createdBy: user.id, createdByName: user.name, createdAt: deviceAt };
      return database.putRecords({
        tasks: [buildTask({ ...fields, ...creation, id, facilityId })],
      });
    }
    case 'task.complete': {
      const task = database.getRecord('tasks', payload.taskId);
      const completion = {
        completedBy: user.id,
        completedByName: user.name,
        completedAt: deviceAt,
      };
      return (
        task && database.putRecords({ tasks: [{ ...task, ...completion, state: 'complete' }] })
      );
    }
    case 'reportSetting.update':
      return database.putRecords({ reportSetting: payload });
  }
}
