import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

import { buildPhoto, buildTask } from './builders';
import { buildTaskOwner } from './operations';
import { renderApp, type RenderedApp } from './renderApp';
import { pressControl } from './walkSteps';

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTask(title = 'Replace bent latch'): Promise<void> {
  await pressControl('Tasks');
  await pressControl(new RegExp(`^${title}, `));
  await screen.findByText('Notes');
}

export async function openTaskForm(): Promise<void> {
  await pressControl('Tasks');
  await pressControl('New task');
  await screen.findByLabelText('Title');
}

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string): Promise<void> {
  fireEvent.press((await screen.findAllByRole('button', { name, disabled: false })).at(-1)!);
}

/** Renders the detail screen of a task that has `photoCount` uploaded photos. */
export async function renderTaskDetail(photoCount = 0, overrides: Partial<Schemas['Task']> = {}) {
  const task = buildTask(overrides);
  const owner = buildTaskOwner(task.id);
  const photos = Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({ owner, takenAt: `2027-01-04T14:0${index}:00Z` }),
  );
  const app = await renderApp({ data: { tasks: [task], photos } });
  await openTask(task.title);
  return { ...app, task, photos };
}

/** Waits for the outbox to drain, and returns the operations that the API applied. */
export async function getAppliedOperations(app: RenderedApp) {
  await app.waitUntilSynced();
  return app.api.appliedItems.map(({ kind, payload }) => ({ kind, ...payload }));
}
