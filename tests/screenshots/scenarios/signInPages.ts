import type { Schemas } from '../../../app/api/types';
import { requestJson } from '../../../dev/http/requestJson';
import { APP_REDIRECT_URL } from '../../../dev/identity/signIn';
import type { BackendConfig } from '../../../dev/stack/backendConfig';
import {
  addSecondOrganization,
  FIRST_ORGANIZATION_EMAIL,
  SECOND_ORGANIZATION_EMAIL,
} from '../../support/secondOrganization';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../runScenario';

/** The second organization's issuer is the backend, which has no discovery document. */
function addUnavailableOrganization(config: BackendConfig): void {
  addSecondOrganization(config);
  const organization = config.organizations[1];
  organization.oidc = { ...(organization.oidc as object), issuer: config.public_url };
}

async function openWorkEmailPage({ page, stack }: AppDriver): Promise<void> {
  const { authorizationUrl } = await requestJson<Schemas['SsoStartResponse']>(
    `${stack.apiUrl}/auth/sso/start`,
    {
      body: { redirectUri: APP_REDIRECT_URL, codeChallenge: '0'.repeat(64) },
    },
  );
  await page.goto(authorizationUrl);
}

async function submitEmail(app: AppDriver, email: string, expectedText: RegExp): Promise<void> {
  await app.fillField('Work email', email);
  await app.pressControl('Continue');
  await app.waitForText(expectedText);
}

/** The pages that the backend shows in the sign-in browser. */
export const scenario: Scenario = {
  devices: ['phone', 'tablet'],
  hasSampleWalks: false,
  stackOptions: { facilities: [], editConfig: addUnavailableOrganization },
  expectedStatuses: [400, 422, 429, 500, 503],
  run: async (app) => {
    await openWorkEmailPage(app);
    await app.captureScreen('browser-work-email');
    await submitEmail(app, 'staff@exmaple.com', /No organization/);
    await app.captureScreen('browser-work-email-unknown');
    await submitEmail(app, FIRST_ORGANIZATION_EMAIL, /Choose a test login/);

    await app.page.goto(`${app.stack.apiUrl}/auth/sso/callback`);
    await app.captureScreen('browser-link-expired');

    await openWorkEmailPage(app);
    await submitEmail(app, SECOND_ORGANIZATION_EMAIL, /isn't answering/);
    await app.captureScreen('browser-provider-unavailable');

    await openWorkEmailPage(app);
    await app.stack.query(
      "UPDATE rate_limit_windows SET request_count = 600, expires_at = now() + '1 hour'",
    );
    await submitEmail(app, FIRST_ORGANIZATION_EMAIL, /Too many/);
    await app.captureScreen('browser-rate-limited');

    await app.page.goBack();
    await app.stack.query('DROP TABLE rate_limit_windows');
    await submitEmail(app, FIRST_ORGANIZATION_EMAIL, /Something went wrong/);
    await app.captureScreen('browser-server-error');
  },
};
