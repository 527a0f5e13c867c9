import { useState } from 'react';

import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { Row } from '../Stack';

/**
 * Thumbnails that open the viewer. With `onRemove(index)`, the viewer can remove a photo.
 * `children` follow the thumbnails.
 */
export function PhotoGallery({ photoIds, size, onRemove, children }) {
  const [openIndex, setOpenIndex] = useState(null);

  function handleRemove(index) {
    setOpenIndex(null);
    onRemove(index);
  }

  return (
    <Row isWrapping>
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          label={`Photo ${index + 1} of ${photoIds.length}`}
          size={size}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onRemove={onRemove && handleRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}
