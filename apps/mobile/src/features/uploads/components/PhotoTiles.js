import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { Badge, ProgressBar, Text, Touchable } from '../../../components/ui';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../theme';
import { isFileRefused } from '../uploadFile';

const SCRIM_COLOR = 'rgba(15, 23, 42, 0.72)';
const STATUS_LABELS = {
  uploading: 'uploading',
  uploaded: 'uploaded',
  failed: 'failed. Retry',
  refused: 'can’t be used',
};
const ERROR_OVERLAYS = { failed: { icon: RotateCw, text: 'Retry' }, refused: { icon: ImageOff, text: 'Can’t use' } };

export const PHOTO_GRID_STYLE = { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs };

function getUploadStatus(photo, error) {
  if (error) return isFileRefused(error) ? 'refused' : 'failed';
  return photo.uploadId ? 'uploaded' : 'uploading';
}

export function PhotoTile({ photo, label, isCover, progress = 0, error, onPress, onRetry, onRemove }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const status = getUploadStatus(photo, error);

  function renderOverlay() {
    if (error) {
      const { icon: Icon, text } = ERROR_OVERLAYS[status];
      return (
        <>
          <Icon size={20} color={colors.onGradient} />
          <OverlayText>{text}</OverlayText>
        </>
      );
    }
    return (
      <>
        <OverlayText>{isOnline ? `${Math.round(progress * 100)}%` : 'Waiting'}</OverlayText>
        <ProgressBar progress={progress} label={`Uploading ${label}`} style={styles.progress} />
      </>
    );
  }

  return (
    <View style={styles.cell}>
      <Touchable
        label={`${label}, ${STATUS_LABELS[status]}`}
        onPress={status === 'failed' ? onRetry : onPress}
        style={styles.tile}
      >
        {/* Shows through when the phone has cleared the file of a restored draft from its cache. */}
        <ImageIcon size={24} color={colors.muted} />
        <Image source={photo.uri} alt="" style={StyleSheet.absoluteFill} />
        {!photo.uploadId && <View style={[StyleSheet.absoluteFill, styles.overlay]}>{renderOverlay()}</View>}
        {isCover && photo.uploadId ? <Badge label="Cover" tint="green" style={styles.coverBadge} /> : null}
      </Touchable>
      <Touchable label={`Remove ${label}`} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <X size={14} strokeWidth={3} color={colors.onGradient} />
        </View>
      </Touchable>
    </View>
  );
}

function OverlayText(props) {
  return <Text variant="caption" weight="semibold" color="onGradient" {...props} />;
}

export function AddPhotoTile({ label, photoCount, maxCount, hasError, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={photoCount === 0 ? styles.wideCell : styles.cell}>
      <Touchable
        label={label}
        onPress={onPress}
        style={[styles.tile, styles.addTile, hasError && { borderColor: colors.danger }]}
      >
        <ImagePlus size={24} color={colors.link} />
        <Text variant="small" weight="semibold" color="link" numberOfLines={1}>
          {photoCount === 0 ? 'Add a photo' : 'Add'}
        </Text>
        {maxCount > 1 && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {photoCount === 0 ? `Up to ${maxCount}` : `${photoCount} of ${maxCount}`}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  wideCell: { width: '100%', minHeight: 119, padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tints.neutral.background,
    overflow: 'hidden',
  },
  addTile: {
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  overlay: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, backgroundColor: SCRIM_COLOR },
  progress: { width: '60%' },
  coverBadge: { position: 'absolute', left: 6, bottom: 6 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 5, borderRadius: radii.pill, backgroundColor: SCRIM_COLOR },
}));
