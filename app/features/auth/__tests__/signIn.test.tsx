import { createHash } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { buildErrorResponse, buildHtmlResponse } from '@tests/support/network/http';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';
import { enableFakeSignIn, FAKE_REDIRECT_URL, pressSignIn } from '@tests/support/sessionSteps';

const START_PATH = '/auth/sso/start';
const COMPLETE_PATH = '/auth/sso/complete';

async function renderSignIn(browserResult: string | null = FAKE_REDIRECT_URL) {
  const app = await renderApp({ initialScreen: 'signIn' });
  enableFakeSignIn(app);
  app.services.authBrowser.openSession = async () => browserResult;
  await findIdleButton();
  return app;
}

function findIdleButton() {
  return screen.findByRole('button', { name: 'Sign in with your organization', busy: false });
}

function findPicker() {
  return screen.findByRole('button', { name: 'Cedar Park' });
}

async function dismissBrowser(): Promise<RenderedApp> {
  const app = await renderSignIn(null);
  await pressSignIn();
  await findIdleButton();
  return app;
}

describe('a successful sign-in', () => {
  it('loads the facilities with the new token', async () => {
    const app = await renderSignIn();

    await pressSignIn();

    await findPicker();
    expect(app.api.getRequests('/facilities')[0].headers.authorization).toBe('Bearer new-token');
  });

  it('completes with the verifier whose SHA-256 started it', async () => {
    const app = await renderSignIn();

    await pressSignIn();

    await findPicker();
    const { codeVerifier } = app.api.getRequests(COMPLETE_PATH)[0]
      .body as Schemas['SsoCompleteRequest'];
    expect(app.api.getRequests(START_PATH)[0].body).toEqual({
      redirectUri: 'latchwalk://sign-in',
      codeChallenge: createHash('sha256').update(codeVerifier).digest('hex'),
    });
  });

  it('starts once after a double tap', async () => {
    const app = await renderSignIn();
    const button = await findIdleButton();

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findPicker();
    expect(app.api.getRequests(START_PATH)).toHaveLength(1);
  });
});

describe('a failed sign-in', () => {
  it.each([
    [START_PATH, 403, 'account_inactive', 'Your account is inactive or SSO is not enabled'],
    [COMPLETE_PATH, 403, 'account_inactive', 'Your account is inactive or SSO is not enabled'],
    [START_PATH, 429, 'rate_limited', /^Too many sign-in attempts/],
    [START_PATH, 503, 'provider_unavailable', /sign-in isn't answering/],
    [COMPLETE_PATH, 400, 'sign_in_failed', /^Sign-in didn't finish/],
  ] as const)('explains %s answering %i %s', async (path, status, code, expectedText) => {
    const app = await renderSignIn();
    app.api.interceptRequests(path, () => buildErrorResponse(status, code));

    await pressSignIn();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('says "No facilities assigned" to a user without one', async () => {
    const app = await renderSignIn();
    app.api.user.facilityIds = [];

    await pressSignIn();

    expect(await screen.findByText('No facilities assigned')).toBeVisible();
  });

  it('says "Connect to sign in" when the API is unreachable', async () => {
    const app = await renderSignIn();
    app.network.setOffline(true);

    await pressSignIn();

    expect(await screen.findByText('Connect to sign in')).toBeVisible();
  });

  it.each([200, 403])('treats a captive portal that answers %i as offline', async (status) => {
    const app = await renderSignIn();
    app.api.interceptRequests(START_PATH, () => buildHtmlResponse('<h1>Guest Wi-Fi</h1>', status));

    await pressSignIn();

    expect(await screen.findByText('Connect to sign in')).toBeVisible();
  });
});

describe('when NetInfo reports no connection', () => {
  it('says "Connect to sign in" before any tap', async () => {
    const app = await renderSignIn();

    app.setOffline(true);

    expect(await screen.findByText('Connect to sign in')).toBeVisible();
  });

  it('still signs in if the API answers', async () => {
    const app = await renderSignIn();
    act(() => app.services.network.setConnected(false));

    await pressSignIn();

    expect(await findPicker()).toBeVisible();
  });
});

describe('the redirect as a link', () => {
  it('creates one session when it arrives after the browser was dismissed', async () => {
    const app = await dismissBrowser();

    act(() => app.services.links.emitUrl(FAKE_REDIRECT_URL));

    await findPicker();
    expect(app.api.getRequests(COMPLETE_PATH)).toHaveLength(1);
  });

  it('creates one session when the browser also returns it', async () => {
    const app = await renderSignIn();
    app.services.authBrowser.openSession = async () => {
      app.services.links.emitUrl(FAKE_REDIRECT_URL);
      return FAKE_REDIRECT_URL;
    };

    await pressSignIn();

    await findPicker();
    expect(app.api.getRequests(COMPLETE_PATH)).toHaveLength(1);
  });

  it('completes the saved attempt when it restarts the app', async () => {
    const app = await dismissBrowser();
    app.services.links.getInitialUrl = async () => FAKE_REDIRECT_URL;

    await app.restart();

    expect(await findPicker()).toBeVisible();
  });

  it('is refused without a saved attempt', async () => {
    const app = await renderSignIn();

    act(() => app.services.links.emitUrl(FAKE_REDIRECT_URL));

    await screen.findByText(/didn't start on this phone/);
    expect(app.api.requests).toEqual([]);
  });
});
