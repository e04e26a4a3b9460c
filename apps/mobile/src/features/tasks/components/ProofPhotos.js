import { Image } from 'expo-image';
import { useState } from 'react';

import { Badge, Touchable } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import { ImageViewer } from '../../uploads';

const MAX_THUMBNAIL_WIDTH = 100;

/** A proof's first screenshot, which opens all of them in the zoomable viewer. */
export function ProofPhotos({ photos, width = 64, height = width, label = 'View proof' }) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);
  if (photos.length === 0) return null;
  const [{ id, url, thumbnailUrl }] = photos;
  const isSmall = width <= MAX_THUMBNAIL_WIDTH;
  return (
    <>
      <Touchable label={label} onPress={() => setViewedIndex(0)} style={[styles.frame, { width, height }]}>
        <Image
          // A signed URL changes with every response, and must not cause another download.
          source={{ uri: isSmall ? thumbnailUrl : url, cacheKey: `${id}:${isSmall}` }}
          cachePolicy="memory"
          recyclingKey={id}
          contentPosition="top"
          alt=""
          style={styles.image}
        />
        {photos.length > 1 && <Badge label={`+${photos.length - 1}`} style={styles.count} />}
      </Touchable>
      <ImageViewer photos={photos} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.tints.neutral.background,
  },
  image: { flex: 1 },
  count: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
