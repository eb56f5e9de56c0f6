import { Children, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components';
import { SYNC_STATE_LABELS } from '@/features/syncStatus/syncStateLabels';

import { PhotoViewer } from './components/PhotoViewer';
import { PhotoThumbnail } from './PhotoThumbnail';
import type { DisplayPhoto } from './types';

const CELL_CLASS_NAME = 'w-1/4 max-w-24 p-1';

interface PhotoStripProps {
  photos: DisplayPhoto[];
  ownerLabel: string;
  onDelete?: (photos: DisplayPhoto[]) => Promise<void>;
  /** Square tiles that precede the photos. */
  children?: ReactNode;
}

function formatPhotoLabel({ syncState = 'synced' }: DisplayPhoto, index: number): string {
  const stateLabel = SYNC_STATE_LABELS[syncState]?.toLowerCase();
  return [`Photo ${index + 1}`, stateLabel].filter(Boolean).join(', ');
}

/** Wrapping thumbnails that open the full-screen viewer. */
export function PhotoStrip({ children, ...viewerProps }: PhotoStripProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (tile) => tile && <View className={CELL_CLASS_NAME}>{tile}</View>)}
      {viewerProps.photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={formatPhotoLabel(photo, index)}
          onPress={() => setOpenIndex(index)}
          className={CELL_CLASS_NAME}
        >
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer {...viewerProps} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
