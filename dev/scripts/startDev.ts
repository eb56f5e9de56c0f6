/** `npm run dev`: starts the simulators, the backend and Expo. */
import { parseArgs } from 'node:util';

import { execa } from 'execa';
import { lanNetwork } from 'lan-network';

import { LOOPBACK_HOST } from '../http/startHttpServer';
import { TEST_LOGINS } from '../identity/logins';
import { SIGN_IN_PATH } from '../preview/protocol';
import { startPreviewServer } from '../previewServer';
import { loadSampleWalks } from '../samples/loadSampleWalks';
import { buildBackend } from '../stack/backendProcess';
import { DEV_DATABASE_URL, ensureDatabase } from '../stack/database';
import { DEV_DATA_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { startServices, type Stack } from '../stack/startServices';
import { DEV_PORTS } from './ports';

const PREVIEW_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.preview}`;

function printSummary(stack: Stack, isWeb: boolean): void {
  const lines = [
    ...(isWeb ? [`Browser preview  ${PREVIEW_URL}`] : []),
    `API              ${stack.apiUrl}`,
    `FMS simulators   ${stack.fmsControlUrl}`,
    `Mailbox          ${stack.mail.mailboxUrl}`,
    `Test logins      ${Object.keys(TEST_LOGINS).join(', ')}`,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDev(): Promise<void> {
  const { values } = parseArgs({
    options: {
      web: { type: 'boolean', default: false },
      localhost: { type: 'boolean', default: false },
    },
  });
  const isLoopbackOnly = values.localhost || values.web;
  const lanHost = isLoopbackOnly ? LOOPBACK_HOST : (await lanNetwork()).address;

  await ensureDatabase(DEV_DATABASE_URL);
  await buildBackend();
  const stack = await startServices({
    databaseUrl: DEV_DATABASE_URL,
    dataDirectory: DEV_DATA_DIRECTORY,
    lanHost,
    bindHost: isLoopbackOnly ? LOOPBACK_HOST : '0.0.0.0',
    ports: DEV_PORTS,
    appRedirectUrls: [`exp://${lanHost}:${DEV_PORTS.metro}/--/sign-in`, PREVIEW_URL + SIGN_IN_PATH],
    pollIntervalSeconds: 10,
    environment: { RUST_LOG: process.env.RUST_LOG ?? 'warn' },
    onBackendLog: console.log,
  });
  await loadSampleWalks(stack);
  const preview = values.web
    ? await startPreviewServer({
        port: DEV_PORTS.preview,
        backendUrl: stack.apiUrl,
        app: { metroUrl: `http://localhost:${DEV_PORTS.metro}` },
      })
    : undefined;
  printSummary(stack, values.web);

  // Expo owns the terminal, so it prints the QR code, and its exit on Ctrl-C ends the rest.
  const { exitCode } = await execa({
    cwd: values.web ? DEV_DIRECTORY : ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: stack.apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    stdio: 'inherit',
    reject: false,
  })`expo start --port ${DEV_PORTS.metro} ${isLoopbackOnly ? '--localhost' : '--lan'}`;
  await Promise.all([preview?.stop(), stack.stop()]);
  process.exitCode = exitCode;
}

void startDev();
