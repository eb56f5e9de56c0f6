import { screen, waitFor } from '@testing-library/react-native';
import type { RenderedApp } from '@tests/support/renderApp';
import { getAppliedOperations, openTask, renderTaskDetail } from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';

import { PHOTO_LIMIT_MESSAGE } from '../photoRules';

const VALID_IMAGE = undefined;
const INVALID_IMAGE = Buffer.from('not an image');

async function pickFiles({ services }: RenderedApp, contents: (Buffer | undefined)[]) {
  services.library.selectedUris = contents.map((content) =>
    services.files.writeTemporaryFile(content),
  );
  await pressControl('Choose from library');
}

it('converts each photo to 2,048 px before it starts the next', async () => {
  const app = await renderTaskDetail();
  const convertToJpeg = jest.spyOn(app.services.images, 'convertToJpeg');
  await pickFiles(app, [VALID_IMAGE, VALID_IMAGE]);
  await screen.findByText('2 of 10');
  expect(convertToJpeg.mock.calls.map(([, options]) => options.maxEdge)).toEqual([
    2048, 320, 2048, 320,
  ]);
});

describe('one invalid file of three', () => {
  beforeEach(async () => {
    await pickFiles(await renderTaskDetail(), [VALID_IMAGE, INVALID_IMAGE, VALID_IMAGE]);
  });

  it('adds the other two', async () => {
    expect(await screen.findByText('2 of 10')).toBeOnTheScreen();
  });

  it('shows one message', async () => {
    expect(await screen.findByText(/^1 photo couldn't be added/)).toBeOnTheScreen();
  });
});

describe('the limit of 10', () => {
  it('lets the picker select only the remaining count', async () => {
    const app = await renderTaskDetail(7);
    const pickImages = jest.spyOn(app.services.library, 'pickImages');
    await screen.findByText('7 of 10');
    await pickFiles(app, []);
    await waitFor(() => expect(pickImages).toHaveBeenCalledWith(3));
  });

  it('keeps the picker closed once it is reached', async () => {
    const app = await renderTaskDetail(10);
    const pickImages = jest.spyOn(app.services.library, 'pickImages');
    await screen.findByText('10 of 10');
    await pressControl('Choose from library');
    await screen.findByText(PHOTO_LIMIT_MESSAGE);
    expect(pickImages).not.toHaveBeenCalled();
  });

  it('holds when the picker ignores its selection limit', async () => {
    const app = await renderTaskDetail(9);
    await pickFiles(app, [VALID_IMAGE, VALID_IMAGE, VALID_IMAGE]);
    await screen.findByText(PHOTO_LIMIT_MESSAGE);
    expect(await getAppliedOperations(app)).toHaveLength(1);
  });
});

describe('with library access denied', () => {
  async function renderDenial() {
    const app = await renderTaskDetail();
    app.services.library.isAllowed = false;
    jest.spyOn(app.services, 'openSettings');
    await pressControl('Choose from library');
    return app;
  }

  it('links to Settings', async () => {
    const app = await renderDenial();
    await pressControl('Allow library in Settings');
    expect(app.services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still offers the camera', async () => {
    await renderDenial();
    await pressControl('Use the camera');
    expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
  });
});

it('reports a picker failure', async () => {
  const app = await renderTaskDetail();
  app.services.library.pickImages = () => Promise.reject(new Error('iCloud download failed'));
  await pressControl('Choose from library');
  expect(await screen.findByText(/^Couldn't get the photos/)).toBeOnTheScreen();
});

it('adds the selection to its owner after a restart behind the picker', async () => {
  const { services, restart } = await renderTaskDetail();
  const pickImages = jest
    .spyOn(services.library, 'pickImages')
    .mockReturnValue(new Promise(() => {}));
  await pressControl('Choose from library');
  await waitFor(() => expect(pickImages).toHaveBeenCalled());
  services.library.pendingUris = [services.files.writeTemporaryFile()];
  await restart();
  await openTask();
  expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
});
