import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Maximize from 'lucide-react-native/icons/maximize';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api';
import { Field } from '../../../components/forms';
import { ActionSheet, Banner, ErrorBanner } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { isFileRefused, UPLOAD_ERROR_MESSAGES } from '../uploadFile';
import { usePhotoPicker } from '../usePhotoPicker';
import { usePhotoUploads } from '../usePhotoUploads';
import { ImageViewer } from './ImageViewer';
import { AddPhotoTile, PHOTO_GRID_STYLE, PhotoTile } from './PhotoTiles';

const COVER_HINT = 'Tap a photo to view it or make it the cover.';
const PERMISSION_MESSAGES = {
  camera: 'Ojaiki can’t use your camera. Allow it in your phone’s settings to take a photo.',
  gallery: 'Ojaiki can’t open your photos. Allow it in your phone’s settings to choose one.',
};

/**
 * A form field whose value is a PhotoValue array of at most `maxCount` entries. With `hasCover`, the first photo is
 * marked as the cover. `cameraType` is 'back' or 'front'.
 */
export function PhotoField({ name, label, hint, isOptional, purpose, maxCount, hasCover, cameraType = 'back' }) {
  const { generateUuid, links } = useServices();
  const form = useFormContext();
  const photos = useWatch({ name });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [viewedIndex, setViewedIndex] = useState(null);

  function updatePhotos(buildPhotos) {
    const newPhotos = buildPhotos(form.getValues(name)).slice(0, maxCount);
    form.setValue(name, newPhotos, { shouldDirty: true });
    form.clearErrors(name);
  }

  const { pickPhotos, deniedSource } = usePhotoPicker({
    fieldId: `${purpose}:${name}`,
    onPicked: (uris) =>
      updatePhotos((current) => [...current, ...uris.map((uri) => ({ key: generateUuid(), uri, uploadId: null }))]),
  });
  const { progressByKey, errorByKey, retryUploads } = usePhotoUploads({
    photos,
    purpose,
    onUploaded: (key, uploadId) =>
      updatePhotos((current) => current.map((photo) => (photo.key === key ? { ...photo, uploadId } : photo))),
  });

  const uploadError = photos.map((photo) => errorByKey[photo.key]).find(Boolean);
  const pickFrom = (source) => pickPhotos({ source, cameraType, maxCount: maxCount - photos.length });
  const removePhoto = (index) => updatePhotos((current) => current.filter((_, otherIndex) => otherIndex !== index));
  const makeCover = (index) =>
    updatePhotos((current) => [current[index], ...current.filter((_, otherIndex) => otherIndex !== index)]);

  return (
    <Field {...{ name, label, isOptional }} hint={hasCover && photos.length > 1 ? COVER_HINT : hint}>
      {({ hasError }) => (
        <>
          <View style={PHOTO_GRID_STYLE}>
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.key}
                photo={photo}
                label={`${label} ${index + 1}`}
                isCover={hasCover && index === 0}
                progress={progressByKey[photo.key]}
                error={errorByKey[photo.key]}
                onPress={() => setSelectedIndex(index)}
                onRetry={retryUploads}
                onRemove={() => removePhoto(index)}
              />
            ))}
            {photos.length < maxCount && (
              <AddPhotoTile
                label={`Add photo: ${label}`}
                photoCount={photos.length}
                maxCount={maxCount}
                hasError={hasError}
                onPress={() => setIsChoosingSource(true)}
              />
            )}
          </View>
          {uploadError && (
            <ErrorBanner
              message={getErrorMessage(uploadError.code, UPLOAD_ERROR_MESSAGES)}
              action={!isFileRefused(uploadError) && { label: 'Retry', onPress: retryUploads }}
            />
          )}
          {deniedSource && (
            <Banner
              role="alert"
              tint="amber"
              icon={CameraOff}
              message={PERMISSION_MESSAGES[deniedSource]}
              action={{ label: 'Open settings', onPress: () => links.openSettings() }}
            />
          )}
          <ActionSheet
            isOpen={isChoosingSource}
            title="Add a photo"
            onClose={() => setIsChoosingSource(false)}
            actions={[
              { title: 'Choose from gallery', icon: Images, tint: 'green', onPress: () => pickFrom('gallery') },
              { title: 'Take a photo', icon: Camera, tint: 'blue', onPress: () => pickFrom('camera') },
            ]}
          />
          <ActionSheet
            isOpen={selectedIndex !== null}
            title={`Photo ${selectedIndex + 1}`}
            onClose={() => setSelectedIndex(null)}
            actions={[
              { title: 'View photo', icon: Maximize, onPress: () => setViewedIndex(selectedIndex) },
              hasCover &&
                selectedIndex > 0 && { title: 'Use as cover', icon: Star, onPress: () => makeCover(selectedIndex) },
              { title: 'Remove photo', icon: Trash, isDestructive: true, onPress: () => removePhoto(selectedIndex) },
            ].filter(Boolean)}
          />
          <ImageViewer
            photos={photos.map((photo) => ({ url: photo.uri, isOriginal: true }))}
            index={viewedIndex}
            onClose={() => setViewedIndex(null)}
          />
        </>
      )}
    </Field>
  );
}
