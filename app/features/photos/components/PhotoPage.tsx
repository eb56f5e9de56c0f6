import { type ReactElement, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Banner, Spinner } from '@/components';
import { useSyncStatus } from '@/data';
import type { ImageSize } from '@/platform/types';
import { fitWithin } from '@/utils/imageSize';

import type { DisplayPhoto } from '../types';
import { usePhotoImage } from '../usePhotoImage';

/** Shows the thumbnail until the full-size image has loaded over it. */
export function PhotoPage({
  photo,
  bounds,
}: {
  photo: DisplayPhoto;
  bounds: ImageSize;
}): ReactElement {
  const thumbnail = usePhotoImage(photo, 'thumbnail');
  const fullSize = usePhotoImage(photo);
  const [isLoaded, setIsLoaded] = useState(false);
  const markLoaded = useCallback(() => setIsLoaded(true), []);

  return (
    <View
      accessibilityIgnoresInvertColors
      className="items-center justify-center"
      style={fitWithin(photo, bounds)}
    >
      {thumbnail.source ? (
        <Image source={thumbnail.source} style={StyleSheet.absoluteFill} />
      ) : null}
      {fullSize.source ? (
        <Image
          testID="full-size-photo"
          source={fullSize.source}
          // Android would decode a local file at the view's size, which blurs it when zoomed.
          resizeMethod="scale"
          onLoad={markLoaded}
          onError={fullSize.onError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {fullSize.source === null ? (
        <UnavailableBanner photo={photo} />
      ) : (
        !isLoaded && <Spinner size="large" color="on-solid" label="Loading photo" />
      )}
    </View>
  );
}

function UnavailableBanner({ photo }: { photo: DisplayPhoto }): ReactElement {
  const message = useSyncStatus(({ isOffline, isSessionExpired }) => {
    if (!photo.storagePath) return "This photo hasn't been uploaded yet.";
    if (isSessionExpired) return 'Sign in again to see this photo in full size.';
    return isOffline
      ? 'Connect to see this photo in full size.'
      : "This photo didn't load. Open it again.";
  });
  return (
    <View className="absolute bottom-4 w-72">
      <Banner tone="gray" icon="cloud-offline-outline" message={message} />
    </View>
  );
}
