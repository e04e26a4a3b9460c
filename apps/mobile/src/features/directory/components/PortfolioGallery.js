import { Image } from 'expo-image';
import { useState } from 'react';

import { Row, Section, Stack, Touchable } from '../../../components/ui';
import { createStyles, radii } from '../../../theme';
import { ImageViewer } from '../../uploads';

const SHOWN_PHOTO_COUNT = 3;

/** One large photo beside two small ones. Each opens the viewer, which has them all. */
export function PortfolioGallery({ title, photos }) {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState(null);
  const [firstTile, ...otherTiles] = photos.slice(0, SHOWN_PHOTO_COUNT).map((photo, index) => (
    <Touchable
      key={photo.id}
      label={`Photo ${index + 1} of ${photos.length}`}
      style={{ flex: index === 0 ? 2 : 1 }}
      onPress={() => setViewerIndex(index)}
    >
      <Image
        source={index === 0 ? photo.url : photo.thumbnailUrl}
        placeholder={photo.thumbnailUrl}
        placeholderContentFit="cover"
        transition={150}
        alt=""
        style={styles.photo}
      />
    </Touchable>
  ));
  const allPhotosAction = { label: `All ${photos.length} photos`, onPress: () => setViewerIndex(0) };
  return (
    <Section title={title} action={photos.length > SHOWN_PHOTO_COUNT && allPhotosAction}>
      <Row align="stretch" style={styles.gallery}>
        {firstTile}
        {otherTiles.length > 0 && (
          <Stack fill gap="sm">
            {otherTiles}
          </Stack>
        )}
      </Row>
      <ImageViewer photos={photos} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  gallery: { width: '100%', aspectRatio: 1.62 },
  photo: { flex: 1, borderRadius: radii.control, backgroundColor: colors.divider },
}));
