import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { createStylesHook, RADII } from '../theme';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

// The server refuses the same file again after these statuses.
const PERMANENT_FAILURE_STATUSES = [413, 422];

function FailureOverlay({ upload, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (PERMANENT_FAILURE_STATUSES.includes(upload.error.status)) {
    return (
      <View style={[styles.overlay, styles.failure]}>
        <Icon icon={CircleAlert} color="sell" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('support.upload.retry', { fileName: upload.image.fileName })}
      style={[styles.overlay, styles.failure]}
      onPress={() => onRetry(upload.key)}
    >
      <Icon icon={RotateCw} color="sell" />
    </Touchable>
  );
}

/** Previews one upload of `useImageUploads`. `onRetry` and `onRemove` receive its key. */
export function UploadTile({ upload, onRetry, onRemove, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, fileName } = upload.image;
  return (
    <View style={[styles.tile, style]}>
      <Image source={{ uri }} accessible accessibilityLabel={fileName} style={styles.overlay} />
      {upload.status === 'uploading' && (
        <View style={[styles.overlay, styles.scrim]}>
          <ProgressBar
            label={t('support.upload.progress', { fileName })}
            fraction={upload.progress}
            color="accent"
            style={styles.progress}
          />
        </View>
      )}
      {upload.status === 'failed' && <FailureOverlay upload={upload} onRetry={onRetry} />}
      <Touchable
        aria-label={t('support.upload.remove', { fileName })}
        hitSlop={11}
        style={styles.removeButton}
        onPress={() => onRemove(upload.key)}
      >
        <Icon icon={X} size={13} color="background" strokeWidth={2.6} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: 84, height: 104, borderRadius: RADII.field, backgroundColor: colors.surface },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  scrim: { backgroundColor: colors.scrim },
  failure: { gap: 4, borderColor: colors.sell, backgroundColor: colors.sellTint },
  progress: { width: '70%' },
  removeButton: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
