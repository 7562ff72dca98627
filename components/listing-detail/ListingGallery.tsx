import { useState } from 'react';

import { ImageViewer, PhotoCarousel } from '@/components/ui';

export const GALLERY_ASPECT_RATIO = 1.26;

interface ListingGalleryProps {
  photos: string[];
  title: string;
}

export function ListingGallery({ photos, title }: ListingGalleryProps) {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <>
      <PhotoCarousel
        urls={photos}
        label={title}
        aspectRatio={GALLERY_ASPECT_RATIO}
        indicator="counter"
        onPressPhoto={setViewedIndex}
      />
      <ImageViewer urls={photos} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </>
  );
}
