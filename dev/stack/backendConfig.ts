import { OIDC_CLIENT } from '../identity';
import { APP_REDIRECT_URL } from '../identity/signIn';
import type { FmsSimulators } from '../fms';
import { CHECKLIST_TEMPLATES } from '../samples/checklistTemplates';

/** The content of the backend's TOML file. */
export interface BackendConfig {
  public_url: string;
  app_redirect_urls: string[];
  mail_from: string;
  organizations: Record<string, unknown>[];
}

interface BackendConfigOptions {
  publicUrl: string;
  appRedirectUrls: string[];
  issuer: string;
  fms: FmsSimulators;
  pollIntervalSeconds: number;
}

export function buildBackendConfig({
  publicUrl,
  appRedirectUrls,
  issuer,
  fms,
  pollIntervalSeconds,
}: BackendConfigOptions): BackendConfig {
  return {
    public_url: publicUrl,
    app_redirect_urls: [APP_REDIRECT_URL, ...appRedirectUrls],
    mail_from: 'Latchwalk <reports@example.com>',
    organizations: [
      {
        id: 'summit',
        name: 'Summit Storage',
        sso_enabled: true,
        email_domains: ['example.com'],
        oidc: {
          issuer,
          client_id: OIDC_CLIENT.client_id,
          client_secret_env: 'SUMMIT_OIDC_SECRET',
          scopes: ['email', 'profile', 'latchwalk'],
        },
        claims: { active: 'active', permissions: 'permissions', facilities: 'facilities' },
        fms_connections: [
          {
            id: 'fms-a',
            type: 'fmsA',
            base_url: fms.fmsA.url,
            secret_env: 'SUMMIT_FMS_A_KEY',
            poll_interval_seconds: pollIntervalSeconds,
          },
          {
            id: 'fms-b',
            type: 'fmsB',
            base_url: fms.fmsB.url,
            username: fms.fmsB.username,
            secret_env: 'SUMMIT_FMS_B_PASSWORD',
            poll_interval_seconds: pollIntervalSeconds,
          },
        ],
        checklist_templates: CHECKLIST_TEMPLATES,
      },
    ],
  };
}

/** The environment variables that hold the secrets of `buildBackendConfig`. */
export function buildSecrets(fms: FmsSimulators): Record<string, string> {
  return {
    LATCHWALK_SESSION_SECRET: 'development-session-secret-0123456789',
    SUMMIT_OIDC_SECRET: OIDC_CLIENT.client_secret,
    SUMMIT_FMS_A_KEY: fms.fmsA.secret,
    SUMMIT_FMS_B_PASSWORD: fms.fmsB.secret,
  };
}
