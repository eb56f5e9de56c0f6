import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import retry from 'p-retry';
import type { QueryResultRow } from 'pg';
import { stringify } from 'smol-toml';

import type { Schemas } from '../../app/api/types';
import { sampleFacilities, startFmsSimulators, type FmsSimulators } from '../fms';
import { findFreePort } from '../http/findFreePort';
import { LOOPBACK_HOST } from '../http/startHttpServer';
import { startIdentityProvider, type IdentityProvider } from '../identity';
import { authorizeLogin, signIn } from '../identity/signIn';
import { startMailServer, type MailServer } from '../mail';
import { buildBackendConfig, buildSecrets, type BackendConfig } from './backendConfig';
import { createBackendProcess, type BackendProcess, type BackendProfile } from './backendProcess';
import { queryDatabase } from './database';

export interface ServiceOptions {
  databaseUrl: string;
  /** Holds the backend's configuration file and media directory. */
  dataDirectory: string;
  /** The host in the URLs that a phone or browser opens. */
  lanHost?: string;
  /** The backend's interface; by default `lanHost`. */
  bindHost?: string;
  /** A missing port is chosen from the free ones. */
  ports?: { backend?: number; identity?: number; fmsControl?: number; mailbox?: number };
  appRedirectUrls?: string[];
  facilities?: typeof sampleFacilities;
  pollIntervalSeconds?: number;
  backendProfile?: BackendProfile;
  environment?: Record<string, string>;
  editConfig?: (config: BackendConfig) => void;
  onBackendLog?: (line: string) => void;
}

/** The backend with everything that it talks to. */
export interface Stack extends Pick<FmsSimulators, 'fmsA' | 'fmsB'> {
  apiUrl: string;
  databaseUrl: string;
  /** The backend's environment variables. */
  environment: Record<string, string>;
  fmsControlUrl: string;
  backend: BackendProcess;
  identity: IdentityProvider;
  mail: MailServer;
  signIn: (login: string, authorize?: typeof authorizeLogin) => Promise<Schemas['SessionGrant']>;
  authorize: typeof authorizeLogin;
  query: <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) => Promise<Row[]>;
  stop: () => Promise<void>;
}

async function assertFacilitiesImported(databaseUrl: string, expectedCount: number): Promise<void> {
  const rows = await queryDatabase(
    databaseUrl,
    'SELECT FROM facilities WHERE fms_synced_at IS NOT NULL',
  );
  if (rows.length < expectedCount) {
    throw new Error(`The backend imported ${rows.length} of ${expectedCount} facilities`);
  }
}

/** Starts the simulators and the backend, and waits for the first poll of every facility. */
export async function startServices(options: ServiceOptions): Promise<Stack> {
  const {
    databaseUrl,
    dataDirectory,
    lanHost = LOOPBACK_HOST,
    bindHost = lanHost,
    ports = {},
  } = options;
  const { facilities = sampleFacilities, appRedirectUrls = [], pollIntervalSeconds = 60 } = options;

  const backendPort = ports.backend ?? (await findFreePort(bindHost));
  const apiUrl = `http://${lanHost}:${backendPort}`;
  const fms = await startFmsSimulators({ facilities, controlPort: ports.fmsControl });
  const mail = await startMailServer({ mailboxPort: ports.mailbox });
  const identity = await startIdentityProvider({
    callbackUrl: `${apiUrl}/auth/sso/callback`,
    lanHost,
    port: ports.identity,
  });

  const config = buildBackendConfig({
    publicUrl: apiUrl,
    appRedirectUrls,
    issuer: identity.issuer,
    fms,
    pollIntervalSeconds,
  });
  options.editConfig?.(config);
  const configPath = path.join(dataDirectory, 'latchwalk.toml');
  const mediaDirectory = path.join(dataDirectory, 'media');
  await mkdir(mediaDirectory, { recursive: true });
  await writeFile(configPath, stringify(config));

  const environment = {
    ...buildSecrets(fms),
    DATABASE_URL: databaseUrl,
    LATCHWALK_CONFIG: configPath,
    LATCHWALK_LISTEN_ADDRESS: `${bindHost}:${backendPort}`,
    LATCHWALK_MEDIA_DIRECTORY: mediaDirectory,
    LATCHWALK_SMTP_URL: mail.smtpUrl,
    ...options.environment,
  };
  const backend = createBackendProcess({
    apiUrl,
    environment,
    profile: options.backendProfile,
    onLog: options.onBackendLog,
  });

  async function stopServices(): Promise<void> {
    await backend.stop();
    await Promise.all([fms.stop(), mail.stop(), identity.stop()]);
  }

  try {
    await backend.start();
    await retry(() => assertFacilitiesImported(databaseUrl, facilities.length), {
      retries: 600,
      minTimeout: 150,
      factor: 1,
    });
  } catch (error) {
    await stopServices();
    throw error;
  }

  return {
    apiUrl,
    databaseUrl,
    environment,
    backend,
    identity,
    mail,
    fmsA: fms.fmsA,
    fmsB: fms.fmsB,
    fmsControlUrl: fms.controlUrl,
    signIn: (login, authorize) => signIn(apiUrl, login, authorize),
    authorize: authorizeLogin,
    query: (sql, parameters) => queryDatabase(databaseUrl, sql, parameters),
    stop: stopServices,
  };
}
