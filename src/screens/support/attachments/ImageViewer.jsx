import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText, Button, IconButton } from '../../../components';
import { selectIsLocked } from '../../../store/sessionSlice';
import { createStylesHook, GUTTER, HEIGHTS } from '../../../theme';
import { useUploadSource } from './useUploadSource';
import { ZoomableImage } from './ZoomableImage';

function ViewerPage({ uploadId, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useUploadSource(uploadId);
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) {
    return <ZoomableImage source={source} label={label} onError={() => setHasFailed(true)} />;
  }
  return (
    <View style={styles.failure}>
      <AppText color="white" align="center">
        {t('support.thread.screenshotFailed')}
      </AppText>
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="medium"
        style={styles.retryButton}
        onPress={() => setHasFailed(false)}
      />
    </View>
  );
}

/** A full-screen viewer. It is hidden while the app is locked, because a Modal would cover the lock screen. */
export function ImageViewer({ uploadIds, index, onChangeIndex, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLocked = useSelector(selectIsLocked);
  const total = uploadIds.length;
  const title = t('support.thread.screenshotPosition', { position: index + 1, total });
  const moveIndex = (offset) => onChangeIndex((index + offset + total) % total);
  return (
    <Modal
      visible={!isLocked}
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.bar}>
          <IconButton icon={X} color="white" label={t('common.close')} onPress={onClose} />
          <AppText role="heading" variant="label" color="white" align="center" style={styles.title}>
            {title}
          </AppText>
        </View>
        <ViewerPage key={uploadIds[index]} uploadId={uploadIds[index]} label={title} />
        {total > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              color="white"
              label={t('support.thread.previousScreenshot')}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              icon={ChevronRight}
              color="white"
              label={t('support.thread.nextScreenshot')}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEIGHTS.header,
    paddingHorizontal: 5,
  },
  title: { flex: 1, marginRight: HEIGHTS.touchTarget },
  retryButton: { minWidth: 160 },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: GUTTER },
}));
