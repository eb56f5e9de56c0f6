import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  IconBadge,
  RowContent,
  showToast,
  Text,
} from '@/components';
import { useUserData } from '@/context/UserDataContext';
import type { FailureGroup } from '@/sync/outbox/failureGroups';
import { statusTones } from '@/theme';
import { formatCount, selectPlural } from '@/utils/plural';

import type { FailureDescription } from '../entryDescriptions';

interface FailureCardProps extends FailureDescription {
  group: FailureGroup;
}

export function reportOutcome(action: Promise<unknown>, message: string): void {
  action.then(
    () => showToast(message, 'info'),
    (error: unknown) => showToast(getErrorMessage(error), 'error'),
  );
}

export function FailureCard({ group, title, reason, content }: FailureCardProps): ReactElement {
  const { sync } = useUserData();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const entryCount = group.entries.length;

  function discardGroup(): void {
    setIsConfirmingDiscard(false);
    reportOutcome(sync.discardFailures(group), 'Discarded.');
  }

  return (
    <Card>
      <RowContent
        title={title}
        subtitle={reason}
        leading={<IconBadge icon="alert-circle-outline" tone={statusTones.failed} size={44} />}
      />
      <View className="rounded-field border border-border bg-inset px-3 py-2.5">
        <Text selectable>{content}</Text>
      </View>
      {group.canSaveAsSeparateWalk && (
        <Button
          label="Save as a separate walk"
          onPress={() => reportOutcome(sync.saveAsSeparateWalk(group), 'Saved as a separate walk.')}
        />
      )}
      <ButtonRow>
        <Button
          label="Discard"
          variant="neutral"
          accessibilityHint={content}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {group.canRetry && (
          <Button
            label="Try again"
            variant={group.canSaveAsSeparateWalk ? 'neutral' : 'primary'}
            accessibilityHint={content}
            onPress={() => reportOutcome(sync.retryFailures(group), 'Trying again.')}
          />
        )}
      </ButtonRow>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        icon="trash-outline"
        tone="red"
        title={
          entryCount === 1
            ? 'Discard this change?'
            : `Discard ${formatCount(entryCount, 'change')}?`
        }
        message={`${selectPlural(entryCount, 'It is', 'They are')} only on this phone. You can't undo this.`}
        confirmLabel="Discard"
        cancelLabel="Keep"
        onConfirm={discardGroup}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}
