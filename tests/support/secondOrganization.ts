import type { BackendConfig } from '../../dev/stack/backendConfig';

export const FIRST_ORGANIZATION_EMAIL = 'staff@example.com';
export const SECOND_ORGANIZATION_EMAIL = 'staff@example.org';

/** Adds an organization that has no facilities and uses the same identity provider. */
export function addSecondOrganization(config: BackendConfig): void {
  config.organizations.push({
    ...config.organizations[0],
    id: 'valley',
    name: 'Valley Storage',
    email_domains: ['example.org'],
    fms_connections: [],
  });
}
