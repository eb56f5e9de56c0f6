import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, showToast } from '@/components';
import { useFacilitySelection } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useUserData } from '@/context/UserDataContext';
import { useSyncStatus } from '@/data';
import { formatCount, selectPlural } from '@/utils/plural';

import { revokeToken } from './signInFlow';

function formatWarning(unsentCount: number): string {
  if (unsentCount === 0)
    return 'Everything you saved has been sent. Signing out removes drafts and offline data from this phone.';
  const changes = formatCount(unsentCount, "change hasn't", "changes haven't");
  return `${changes} been sent. Signing out deletes ${selectPlural(unsentCount, 'it', 'them')}.`;
}

function showDeletionError(): void {
  showToast("Signed out, but some data couldn't be deleted from this phone.", 'error');
}

export function SignOutButton(): ReactElement {
  const services = useServices();
  const { session, endSession } = useSession();
  const { deleteLocalData } = useUserData();
  const { selectFacility } = useFacilitySelection();
  const unsentCount = useSyncStatus((status) => status.pendingCount + status.failedCount);
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>('idle');

  async function signOut(): Promise<void> {
    setStep('signingOut');
    // A storage failure must not leave the user signed in on a shared phone.
    await deleteLocalData().catch(showDeletionError);
    if (session?.token) void revokeToken(services, session.token);
    await endSession().catch(showDeletionError);
    selectFacility(null);
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerTint"
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isOpen={step !== 'idle'}
        icon={unsentCount > 0 ? 'warning-outline' : 'log-out-outline'}
        tone="red"
        title="Sign out?"
        message={formatWarning(unsentCount)}
        confirmLabel="Sign out"
        isLoading={step === 'signingOut'}
        onConfirm={() => void signOut()}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
