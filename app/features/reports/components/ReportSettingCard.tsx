import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import {
  IconBadge,
  IconButton,
  LinkButton,
  ListCard,
  showToast,
  SwitchRow,
  Text,
} from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { type SyncState, useEnqueue } from '@/data';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';

import { MAX_RECIPIENT_COUNT } from '../recipients';
import { RecipientsSheet } from './RecipientsSheet';

interface ReportSettingCardProps {
  setting: Schemas['ReportSetting'] & { syncState: SyncState };
}

export function ReportSettingCard({
  setting: { autoEmail, recipients, syncState },
}: ReportSettingCardProps): ReactElement {
  const facility = useFacility();
  const enqueue = useEnqueue();
  const [sheetPurpose, setSheetPurpose] = useState<'add' | 'enable'>();

  async function saveSetting(payload: Schemas['ReportSetting']): Promise<void> {
    await enqueue(facility.id, [{ kind: 'reportSetting.update', payload }]);
  }

  function showSaveError(error: unknown): void {
    showToast(getErrorMessage(error), 'error');
  }

  function setAutoEmail(isEnabled: boolean): void {
    if (recipients.length === 0) setSheetPurpose('enable');
    else saveSetting({ autoEmail: isEnabled, recipients }).catch(showSaveError);
  }

  function removeRecipient(address: string): void {
    const remaining = recipients.filter((recipient) => recipient !== address);
    const disablesEmail = autoEmail && remaining.length === 0;
    const message = `Removed ${address}.${disablesEmail ? ' Automatic email is now off.' : ''}`;
    saveSetting({ autoEmail: autoEmail && !disablesEmail, recipients: remaining }).then(
      () => showToast(message, 'info'),
      showSaveError,
    );
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Email report automatically"
          subtitle="When a walk is completed"
          leading={<IconBadge icon="mail-outline" />}
          isChecked={autoEmail}
          onChange={setAutoEmail}
        />
        {recipients.map((address) => (
          <View key={address} className="flex-row items-center pl-4 pr-1.5">
            <View className="flex-1 py-2">
              <Text>{address}</Text>
            </View>
            <IconButton
              icon="close-circle"
              label={`Remove ${address}`}
              variant="plain"
              color="muted"
              onPress={() => removeRecipient(address)}
            />
          </View>
        ))}
        <View className="min-h-12 flex-row flex-wrap items-center gap-2 px-4 py-3">
          <View className="grow">
            {recipients.length < MAX_RECIPIENT_COUNT ? (
              <LinkButton label="Add recipient" onPress={() => setSheetPurpose('add')} />
            ) : (
              <Text variant="secondary">Remove one to add another.</Text>
            )}
          </View>
          <SyncStateBadge syncState={syncState} />
          <Text variant="secondary">{`${recipients.length} of ${MAX_RECIPIENT_COUNT}`}</Text>
        </View>
      </ListCard>
      {sheetPurpose && (
        <RecipientsSheet
          title="Add recipients"
          subtitle={`Reports for ${facility.name}`}
          submitLabel="Save recipients"
          existingRecipients={recipients}
          onSubmit={(merged) =>
            saveSetting({ autoEmail: autoEmail || sheetPurpose === 'enable', recipients: merged })
          }
          onClose={() => setSheetPurpose(undefined)}
        />
      )}
    </>
  );
}
