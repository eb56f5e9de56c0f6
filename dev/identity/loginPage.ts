import escapeHtml from 'escape-html';
import express, { type Router } from 'express';
import type OidcProvider from 'oidc-provider';

import { renderPage } from '../http/renderPage';
import { TEST_LOGINS } from './logins';

function renderLoginPage(): string {
  const buttons = Object.entries(TEST_LOGINS).map(
    ([login, { description }]) =>
      `<button class="card" name="login" value="${login}">${login}<small>${escapeHtml(description)}</small></button>`,
  );
  return renderPage(
    'Choose a test login',
    `<p>This identity provider exists only in development.</p><form method="post">${buttons.join('')}</form>`,
  );
}

/** Serves the page of one-tap logins, and grants the requested scopes without a consent step. */
export function createLoginRouter(
  provider: OidcProvider,
  hasLogin: (login: string) => boolean,
): Router {
  const router = express.Router();
  router.get('/interaction/:uid', (_request, response) => {
    response.send(renderLoginPage());
  });
  router.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const accountId = String(request.body.login);
    if (!hasLogin(accountId)) {
      const expected = Object.keys(TEST_LOGINS).join(', ');
      response
        .status(400)
        .type('text')
        .send(`Unknown login "${accountId}"; expected one of ${expected}`);
      return;
    }
    const { params } = await provider.interactionDetails(request, response);
    const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  return router;
}
