import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, IconBadge } from '@/components';
import { statusTones } from '@/theme';

import type { DisplayPhoto } from './types';
import { usePhotoImage } from './usePhotoImage';

const SYNC_STATE_ICONS = { pending: 'time-outline', failed: 'alert' } as const;

interface PhotoThumbnailProps {
  photo: DisplayPhoto;
  /** Defaults to the parent's width. */
  size?: number;
}

export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps): ReactElement {
  const { source, onError } = usePhotoImage(photo, 'thumbnail');
  const { syncState = 'synced' } = photo;

  return (
    <View
      className="aspect-square items-center justify-center overflow-hidden rounded-field bg-neutral"
      style={{ width: size ?? '100%' }}
    >
      <Icon name="image-outline" size={24} color="muted-inset" />
      {source ? (
        <Image
          testID="photo-thumbnail"
          source={source}
          onError={onError}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
        />
      ) : null}
      {syncState !== 'synced' && (
        <View className="absolute bottom-1 right-1">
          <IconBadge icon={SYNC_STATE_ICONS[syncState]} tone={statusTones[syncState]} size={28} />
        </View>
      )}
    </View>
  );
}
