import { useState } from 'react';

import { ImageViewer, PhotoCarousel } from '@/components/ui';

interface ListingGalleryProps {
  photos: string[];
  title: string;
  height: number;
}

export function ListingGallery({ photos, title, height }: ListingGalleryProps) {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <>
      <PhotoCarousel
        urls={photos}
        label={title}
        height={height}
        indicator="counter"
        onPressPhoto={setViewedIndex}
      />
      <ImageViewer urls={photos} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </>
  );
}
