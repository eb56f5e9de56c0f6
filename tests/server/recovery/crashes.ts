import { registerCleanup } from '@tests/support/cleanup';

import { startPrivatePostgres } from './privatePostgres';
import { startRecoveryStack } from './recoveryStack';

async function prepareBackendCrash() {
  const stack = await startRecoveryStack();
  return { stack, crashAndRestart: () => stack.backend.kill().then(stack.backend.start) };
}

async function prepareDatabaseCrash() {
  const { url, crashAndRestart, stop } = await startPrivatePostgres();
  registerCleanup(stop);
  return { stack: await startRecoveryStack({ databaseUrl: url }), crashAndRestart };
}

export const BACKEND_CRASH = { name: 'the backend is killed', prepareCrash: prepareBackendCrash };
export const DATABASE_CRASH = { name: 'PostgreSQL crashes', prepareCrash: prepareDatabaseCrash };
