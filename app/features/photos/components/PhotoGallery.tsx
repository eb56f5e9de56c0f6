import { createContext, memo, type ReactElement, type Ref, useContext, useState } from 'react';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { DisplayPhoto } from '../types';
import { PhotoPage } from './PhotoPage';

const EMPTY_BOUNDS = { width: 0, height: 0 };

const PagesContext = createContext({ photos: [] as DisplayPhoto[], bounds: EMPTY_BOUNDS });

interface PagingProps {
  galleryRef: Ref<GalleryRefType>;
  initialIndex: number;
  /** Must keep its identity between renders. */
  onIndexChange: (index: number) => void;
}

/** Pages through `photos` by swipe, with pinch and double-tap zoom. */
export function PhotoGallery({
  photos,
  ...pagingProps
}: PagingProps & { photos: DisplayPhoto[] }): ReactElement {
  const [bounds, setBounds] = useState(EMPTY_BOUNDS);
  const [initialIndex] = useState(pagingProps.initialIndex);
  return (
    <View
      className="flex-1 overflow-hidden bg-black"
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      <PagesContext.Provider value={{ photos, bounds }}>
        <MemoizedGallery {...pagingProps} initialIndex={initialIndex} pageCount={photos.length} />
      </PagesContext.Provider>
    </View>
  );
}

/** `Gallery` resets its zoom whenever it renders, so its pages read the photos from a context. */
const MemoizedGallery = memo(function MemoizedGallery({
  galleryRef,
  pageCount,
  ...pagingProps
}: PagingProps & { pageCount: number }): ReactElement {
  return (
    <Gallery
      {...pagingProps}
      ref={galleryRef}
      data={Array.from({ length: pageCount }, (_, index) => index)}
      windowSize={3}
      gap={16}
      maxScale={4}
      tapOnEdgeToItem={false}
      keyExtractor={String}
      renderItem={(index) => <GalleryPage index={index} />}
    />
  );
});

function GalleryPage({ index }: { index: number }): ReactElement | null {
  const { photos, bounds } = useContext(PagesContext);
  const photo = photos[index];
  return photo ? <PhotoPage key={photo.id} photo={photo} bounds={bounds} /> : null;
}
