import axios from 'axios';

import { createApiClient, REQUEST_TIMEOUT_MS } from '../client';

const UPLOAD_RESPONSE = { photoId: 'photo', facilityVersion: 1 };
const defaultAdapter = axios.defaults.adapter;

/** A transport that reports progress each second for `progressSeconds`, and answers later. */
function createClient({ progressSeconds, responseSeconds }) {
  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      for (let second = 1; second <= progressSeconds; second += 1) {
        setTimeout(() => config.onUploadProgress?.({ loaded: second * 30_000 }), second * 1000);
      }
      const response = { status: 200, data: UPLOAD_RESPONSE, headers: {}, config };
      setTimeout(() => resolve(response), responseSeconds * 1000);
      config.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  return createApiClient({ baseUrl: 'http://127.0.0.1', getToken: () => 'token' });
}

async function settleAfter(elapsedMs: number, request: Promise<unknown>) {
  const outcome = request.catch((error) => error);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  axios.defaults.adapter = defaultAdapter;
});

it('completes an upload of 1.5 MB at 30 kB/s', async () => {
  const api = createClient({ progressSeconds: 50, responseSeconds: 51 });
  expect(await settleAfter(51_000, api.uploadPhoto(new FormData()))).toEqual(UPLOAD_RESPONSE);
});

it('times out an upload after 20 seconds without progress', async () => {
  const api = createClient({ progressSeconds: 25, responseSeconds: 46 });
  expect(await settleAfter(46_000, api.uploadPhoto(new FormData()))).toMatchObject({
    failure: 'timeout',
  });
});

it('times out any other request after 20 seconds', async () => {
  const api = createClient({ progressSeconds: 21, responseSeconds: 21 });
  expect(await settleAfter(REQUEST_TIMEOUT_MS, api.request('get', '/me'))).toMatchObject({
    failure: 'timeout',
  });
});

it('aborts the requests in progress when it is closed', async () => {
  const api = createClient({ progressSeconds: 0, responseSeconds: 2 });
  setTimeout(api.close, 1000);
  expect(await settleAfter(2000, api.request('get', '/me'))).toMatchObject({
    failure: 'unreachable',
  });
});

it('puts the token of an image in a header, not in the URL', () => {
  const api = createClient({ progressSeconds: 0, responseSeconds: 0 });
  expect(api.getImageSource('a b.jpg', 'thumbnail')).toEqual({
    uri: 'http://127.0.0.1/photos/a%20b.jpg?size=thumbnail',
    headers: { Authorization: 'Bearer token' },
  });
});
