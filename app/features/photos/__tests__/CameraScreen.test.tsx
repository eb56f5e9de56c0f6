import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderTaskDetail } from '@tests/support/taskSteps';
import { pressControl } from '@tests/support/walkSteps';
import { useEffect } from 'react';

import { CAPTURE_TIMEOUT_MS } from '../useCameraSession';

async function takePhoto(expectedCount: number) {
  await pressButton('Take photo');
  return screen.findByText(`${expectedCount} of 10 photos`);
}

it('stays open for several photos', async () => {
  await renderTaskDetail();
  await pressControl('Open camera');
  await takePhoto(1);
  expect(await takePhoto(2)).toBeOnTheScreen();
});

it('disables the shutter at the tenth photo', async () => {
  await renderTaskDetail(9);
  await pressControl('Open camera');
  await takePhoto(10);
  expect(screen.getByLabelText('Take photo')).toBeDisabled();
});

it('disables the shutter until the camera is ready', async () => {
  const app = await renderTaskDetail();
  app.services.camera.Preview = function StartingPreview() {
    return null;
  };
  await pressControl('Open camera');
  expect(await screen.findByLabelText('Take photo')).toBeDisabled();
});

it('turns on the torch', async () => {
  await renderTaskDetail();
  await pressControl('Open camera');
  await pressControl('Flashlight');
  expect(screen.getByTestId('camera-preview-with-torch')).toBeOnTheScreen();
});

it('unmounts the camera behind another screen', async () => {
  const app = await renderTaskDetail();
  app.api.getRejection = () => 'permission_denied';
  await pressControl('Open camera');
  await takePhoto(1);
  await pressControl('View photos');
  await pressControl(/Review$/);
  await screen.findByText('Sync status');
  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

it('reports a camera that does not start', async () => {
  const app = await renderTaskDetail();
  app.services.camera.Preview = function FailingPreview({ onError }) {
    useEffect(() => onError(), [onError]);
    return null;
  };
  await pressControl('Open camera');
  expect(await screen.findByText("The camera didn't start")).toBeOnTheScreen();
});

describe('Done during a capture', () => {
  let finishCapture = () => {};

  // The timeout of an unsettled capture would fire during a later test.
  afterEach(() => finishCapture());

  async function pressDoneDuringCapture() {
    const { camera } = (await renderTaskDetail()).services;
    const uri = await camera.takePicture();
    camera.takePicture = () => new Promise((resolve) => (finishCapture = () => resolve(uri)));
    await pressControl('Open camera');
    await pressButton('Take photo');
    await pressControl('Done');
  }

  it('keeps the camera mounted', async () => {
    await pressDoneDuringCapture();
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('returns with the photo once it is captured', async () => {
    await pressDoneDuringCapture();
    finishCapture();
    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });
});

describe('a capture that never settles', () => {
  beforeEach(async () => {
    const app = await renderTaskDetail();
    jest.spyOn(app.services.camera, 'takePicture').mockReturnValueOnce(new Promise(() => {}));
    await pressControl('Open camera');
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    fireEvent.press(shutter);
    jest.advanceTimersByTime(CAPTURE_TIMEOUT_MS);
    jest.useRealTimers();
  });

  it('shows a message', async () => {
    expect(await screen.findByText(/^The camera didn't take that photo/)).toBeOnTheScreen();
  });

  it('leaves the shutter working', async () => {
    expect(await takePhoto(1)).toBeOnTheScreen();
  });
});

describe('with camera access denied', () => {
  async function renderDenial() {
    const { services } = await renderTaskDetail();
    services.camera.isAllowed = false;
    jest.spyOn(services, 'openSettings');
    await pressControl('Open camera');
    await screen.findByText('Camera access is off');
    return services;
  }

  it('links to Settings', async () => {
    const services = await renderDenial();
    await pressControl('Allow camera in Settings');
    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still adds photos from the library', async () => {
    await renderDenial();
    await pressControl('Choose from library');
    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  it('opens the camera on return from Settings with access granted', async () => {
    const services = await renderDenial();
    services.camera.isAllowed = true;
    act(() => services.appState.setActive(true));
    expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
  });
});
