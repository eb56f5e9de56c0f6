import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../app/api/types';
import { requestJson } from '../http/requestJson';
import type { Stack } from '../stack';
import { buildWalkItems } from './buildWalkItems';
import { drawDoorPhoto } from './doorPhoto';
import { SAMPLE_WALKS, type SampleWalk } from './sampleWalks';

const BATCH_SIZE = 500;

type CallApi = <ResponseBody>(path: string, body?: object) => Promise<ResponseBody>;

async function listUnits(callApi: CallApi, groupId: string, page = 1): Promise<Schemas['Unit'][]> {
  const { units, hasMore } = await callApi<Schemas['UnitPage']>(
    `/groups/${groupId}/units?page=${page}`,
  );
  return hasMore ? [...units, ...(await listUnits(callApi, groupId, page + 1))] : units;
}

async function replayItems(
  callApi: CallApi,
  facilityId: string,
  items: Schemas['OutboxItem'][],
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const { results } = await callApi<Schemas['ReplayResponse']>('/outbox/replay', {
      facilityId,
      items: items.slice(offset, offset + BATCH_SIZE),
    });
    const error = results.find(({ status }) => status === 'rejected')?.error;
    if (error) throw new Error(`The backend rejected a sample item: ${error.message}`);
  }
}

async function uploadPhotos(
  callApi: CallApi,
  items: Schemas['OutboxItem'][],
  photo: Blob,
): Promise<void> {
  for (const item of items) {
    if (item.kind !== 'photo.add') continue;
    const form = new FormData();
    form.append('photoId', item.payload.photoId);
    form.append('file', photo);
    await callApi('/photos', form);
  }
}

async function loadWalk(stack: Stack, walk: SampleWalk, photo: Blob): Promise<void> {
  const { token } = await stack.signIn(walk.login);
  const callApi: CallApi = (path, body) => requestJson(stack.apiUrl + path, { token, body });

  const facilities = await callApi<Schemas['Facility'][]>('/facilities');
  const facility = facilities.find(({ name }) => name === walk.facilityName);
  if (!facility) throw new Error(`Login "${walk.login}" has no facility "${walk.facilityName}"`);
  const groups = await callApi<Schemas['UnitGroup'][]>(`/facilities/${facility.id}/groups`);
  const groupIds = groups.slice(0, walk.groupCount).map(({ id }) => id);
  const units = (await Promise.all(groupIds.map((groupId) => listUnits(callApi, groupId)))).flat();

  const walkId = randomUUID();
  const items = buildWalkItems(walk, {
    walkId,
    timezone: facility.timezone,
    groupIds: walk.groupCount ? groupIds : [],
    unitIds: units.map(({ id }) => id),
  });
  await replayItems(
    callApi,
    facility.id,
    items.filter(({ kind }) => kind !== 'walk.complete'),
  );
  await uploadPhotos(callApi, items, photo);
  for (const { unitNumber, route, body } of walk.fmsActions ?? []) {
    const unit = units.find(({ number }) => number === unitNumber);
    if (!unit) throw new Error(`Facility "${walk.facilityName}" has no unit ${unitNumber}`);
    await callApi(`/units/${unit.id}/${route}`, { id: randomUUID(), walkId, ...body });
  }
  await replayItems(
    callApi,
    facility.id,
    items.filter(({ kind }) => kind === 'walk.complete'),
  );
  // The API always completes a walk at the current time, so it cannot create earlier days.
  await stack.query('UPDATE walks SET completed_at = device_completed_at WHERE id = $1', [walkId]);
  if (walk.reportRecipient) {
    await callApi(`/walks/${walkId}/report/email`, {
      id: randomUUID(),
      recipients: [walk.reportRecipient],
    });
  }
}

/** Sends the sample walks through the API, unless the database already has a walk. */
export async function loadSampleWalks(stack: Stack, walks = SAMPLE_WALKS): Promise<void> {
  if ((await stack.query('SELECT FROM walks LIMIT 1')).length > 0) return;
  const photo = drawDoorPhoto();
  for (const walk of walks) await loadWalk(stack, walk, photo);
}
