import type { ReactElement } from 'react';

import { Card, Text } from '@/components';
import { getOwnerKey } from '@/utils/owners';

import { PhotoEditor } from './PhotoEditor';
import { formatPhotoCount } from './photoRules';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoTarget } from './types';
import { usePhotoList } from './usePhotoList';

interface PhotosCardProps extends Omit<PhotoTarget, 'draftKey'> {
  /** True while the owner's walk is in progress or its task is open. */
  isEditable: boolean;
}

export function PhotosCard({ isEditable, ...target }: PhotosCardProps): ReactElement | null {
  const { photos = [] } = usePhotoList(target);

  if (isEditable) {
    return (
      <Card
        title="Photos"
        accessory={<Text variant="secondary">{formatPhotoCount(photos.length)}</Text>}
      >
        <PhotoEditor key={getOwnerKey(target.owner)} target={target} />
      </Card>
    );
  }
  if (photos.length === 0) return null;
  return (
    <Card title="Photos">
      <PhotoStrip photos={photos} ownerLabel={target.ownerLabel} />
    </Card>
  );
}
