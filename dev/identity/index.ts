import express from 'express';
import OidcProvider from 'oidc-provider';

import { LOOPBACK_HOST, startHttpServer } from '../http/startHttpServer';
import { createLoginRouter } from './loginPage';
import { TEST_LOGINS, type LoginClaims } from './logins';
import { buildProviderConfiguration } from './providerConfiguration';

export const OIDC_CLIENT = { client_id: 'latchwalk', client_secret: 'development-client-secret' };

export interface IdentityProvider {
  issuer: string;
  /** Changes the claims of a login. A new login starts from the claims of `staff`. */
  setClaims: (login: string, claims: Partial<LoginClaims>) => void;
  stop: () => Promise<void>;
}

interface IdentityProviderOptions {
  callbackUrl: string;
  /** The host at which a browser reaches the login page. The issuer stays on loopback. */
  lanHost?: string;
  port?: number;
}

export async function startIdentityProvider({
  callbackUrl,
  lanHost = LOOPBACK_HOST,
  port,
}: IdentityProviderOptions): Promise<IdentityProvider> {
  const claimsByLogin = new Map<string, LoginClaims>(
    Object.entries(TEST_LOGINS).map(([login, { claims }]) => [login, claims]),
  );
  const app = express();
  const issuerServer = await startHttpServer(app, { port });
  const browserServer = await startHttpServer(app, { host: lanHost });

  const provider = new OidcProvider(
    issuerServer.url,
    buildProviderConfiguration({ ...OIDC_CLIENT, redirect_uris: [callbackUrl] }, claimsByLogin),
  );
  provider.use(async (context, next) => {
    await next();
    if (context.oidc?.route === 'discovery') {
      context.body.authorization_endpoint = `${browserServer.url}/auth`;
    }
  });
  app.use(createLoginRouter(provider, (login) => claimsByLogin.has(login)));
  app.use(provider.callback());

  return {
    issuer: issuerServer.url,
    setClaims: (login, claims) => {
      claimsByLogin.set(login, {
        ...TEST_LOGINS.staff.claims,
        ...claimsByLogin.get(login),
        ...claims,
      });
    },
    stop: async () => {
      await Promise.all([issuerServer.stop(), browserServer.stop()]);
    },
  };
}
