import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCodeMessage } from '@/api/errorMessages';
import { Banner, IconButton, Text } from '@/components';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import { useAttribution } from '@/hooks/useAttribution';

import type { DisplayPhoto } from '../types';

interface PhotoCaptionProps {
  photo: DisplayPhoto;
  isFirst: boolean;
  isLast: boolean;
  onStep: (offset: -1 | 1) => void;
  onReviewFailure: () => void;
}

export function PhotoCaption({
  photo,
  isFirst,
  isLast,
  onStep,
  onReviewFailure,
}: PhotoCaptionProps): ReactElement {
  const formatAttribution = useAttribution();
  return (
    <>
      {photo.syncState === 'failed' && photo.errorCode && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={getCodeMessage(photo.errorCode)}
          trailingLabel="Review"
          onPress={onReviewFailure}
        />
      )}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={isFirst}
          onPress={() => onStep(-1)}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-center gap-2">
          <Text variant="secondary" className="text-center">
            {formatAttribution(photo, photo.takenAt)}
          </Text>
          <SyncStateBadge syncState={photo.syncState ?? 'synced'} />
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={isLast}
          onPress={() => onStep(1)}
        />
      </View>
    </>
  );
}
