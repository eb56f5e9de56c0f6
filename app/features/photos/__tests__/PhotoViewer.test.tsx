import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getAppliedOperations, renderTaskDetail } from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';
import { Modal } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { showToast } from '@/components';

async function deletePhoto(label: string) {
  await pressControl(label);
  await pressControl('Delete photo');
  await pressControl('Delete');
}

it('steps from the pressed photo to the next', async () => {
  await renderTaskDetail(3);
  await pressControl('Photo 2');
  await pressControl('Next photo');
  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

it('does not render the gallery again, which would reset its zoom, when a photo syncs', async () => {
  const app = await renderTaskDetail();
  app.setOffline(true);
  await pressControl('Choose from library');
  await pressControl('Photo 1, pending');
  const { props } = screen.UNSAFE_getByType(Gallery);

  app.setOffline(false);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());

  expect(screen.UNSAFE_getByType(Gallery).props.renderItem).toBe(props.renderItem);
});

it('shows a toast in its own layer', async () => {
  await renderTaskDetail(1);
  await pressControl('Photo 1');
  act(() => showToast('Storage is full', 'error'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Storage is full')).toBeOnTheScreen();
});

it('reads an uploaded photo with the token in a header, not in the URL', async () => {
  const { api, photos } = await renderTaskDetail(1);
  await pressControl('Photo 1');
  expect(await screen.findByTestId('full-size-photo')).toHaveProp('source', {
    uri: `${api.url}/photos/${photos[0].storagePath}`,
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('explains a photo that cannot be loaded offline', async () => {
  const app = await renderTaskDetail(1);
  app.setOffline(true);
  await pressControl('Photo 1');
  fireEvent(await screen.findByTestId('full-size-photo'), 'error');
  expect(await screen.findByText('Connect to see this photo in full size.')).toBeOnTheScreen();
});

it('gives the reason why a photo was not sent', async () => {
  const app = await renderTaskDetail();
  app.api.getRejection = () => 'task_not_found';
  await pressControl('Choose from library');
  await pressControl('Photo 1, not sent');
  expect(screen.getByText("The server doesn't have this task.")).toBeOnTheScreen();
});

it('deletes the photo that it shows', async () => {
  const app = await renderTaskDetail(2);
  await deletePhoto('Photo 2');
  await screen.findByText('Photo 1 of 1');
  expect(await getAppliedOperations(app)).toMatchObject([
    { kind: 'photo.delete', photoId: app.photos[1].id },
  ]);
});

it('stays closed when a photo is added after the last one was deleted', async () => {
  await renderTaskDetail(1);
  await deletePhoto('Photo 1');
  await screen.findByText('0 of 10');
  await pressControl('Choose from library');
  await screen.findByText('1 of 10');
  expect(screen.queryByLabelText('Close photo')).toBeNull();
});

it('offers no deletion on a complete task', async () => {
  const { api, task } = await renderTaskDetail(1);
  api.database.putRecords({ tasks: [{ ...task, state: 'complete' }] });
  await screen.findByText('Complete');
  await pressControl('Photo 1');
  expect(screen.queryByLabelText('Delete photo')).toBeNull();
});
