import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  EmptyState,
  FooterBar,
  Header,
  Screen,
  ScreenScroll,
  Text,
} from '@/components';
import { useServices } from '@/context/ServicesContext';

import { formatPhotoCount } from '../photoRules';
import { PhotoStrip } from '../PhotoStrip';
import type { PhotoTarget } from '../types';
import { useLibraryPicker } from '../useLibraryPicker';
import { useIsImporting } from '../usePhotoImport';
import { usePhotoList } from '../usePhotoList';
import { LibraryDeniedSheet } from './LibraryDeniedSheet';

export function CameraDenied({ target }: { target: PhotoTarget }): ReactElement {
  const navigation = useNavigation();
  const { openSettings } = useServices();
  const { photos = [], deletePhotos } = usePhotoList(target);
  const picker = useLibraryPicker(target, photos.length);
  const isImporting = useIsImporting(target);

  return (
    <Screen>
      <Header hasBackButton title="Add photo" subtitle={target.ownerLabel} />
      <ScreenScroll>
        <EmptyState
          icon="camera-outline"
          tone="amber"
          title="Camera access is off"
          message="You can still add photos from your library."
        >
          <Button
            label="Choose from library"
            icon="images-outline"
            isLoading={isImporting}
            onPress={picker.openLibrary}
          />
          <Button
            label="Allow camera in Settings"
            variant="plain"
            onPress={() => void openSettings()}
          />
        </EmptyState>
        {photos.length > 0 && (
          <Card
            title="Photos"
            accessory={<Text variant="secondary">{formatPhotoCount(photos.length)}</Text>}
          >
            <PhotoStrip photos={photos} ownerLabel={target.ownerLabel} onDelete={deletePhotos} />
          </Card>
        )}
      </ScreenScroll>
      {photos.length > 0 && (
        <FooterBar>
          <Button label="Done" onPress={navigation.goBack} />
        </FooterBar>
      )}
      <LibraryDeniedSheet picker={picker} />
    </Screen>
  );
}
