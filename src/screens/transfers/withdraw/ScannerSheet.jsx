import CameraOff from 'lucide-react-native/icons/camera-off';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet, Button, EmptyState, Icon } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook, RADII } from '../../../theme';

/** Scans one QR code, or offers to paste when the camera cannot be used. Mount it to open it. */
export function ScannerSheet({ onScan, onPaste, onClose }) {
  const { t } = useTranslation();
  const { qrScanner, haptics } = useServices();
  const styles = useStyles();
  const [cameraAccess, setCameraAccess] = useState('requesting');
  const isCameraBlocked = cameraAccess === 'denied' || cameraAccess === 'unavailable';

  useEffect(() => {
    qrScanner.requestAccess().then(setCameraAccess, () => setCameraAccess('unavailable'));
  }, [qrScanner]);

  function handleScan(text) {
    haptics.trigger('success');
    onClose();
    onScan(text);
  }

  return (
    <BottomSheet
      isOpen
      title={t('transfers.scanner.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('transfers.scanner.paste')}
          variant={isCameraBlocked ? 'primary' : 'secondary'}
          onPress={onPaste}
        />
      }
    >
      {isCameraBlocked ? (
        <EmptyState
          icon={CameraOff}
          title={t(`transfers.scanner.blockedTitle.${cameraAccess}`)}
          description={t(`transfers.scanner.blockedHint.${cameraAccess}`)}
          isCompact
        />
      ) : (
        <>
          <View style={styles.viewfinder}>
            {cameraAccess === 'granted' && (
              <qrScanner.CameraView
                style={StyleSheet.absoluteFill}
                onScan={handleScan}
                onError={() => setCameraAccess('unavailable')}
              />
            )}
            <View style={styles.reticle}>
              <Icon icon={Scan} size={260} color="white" strokeWidth={0.3} />
            </View>
          </View>
          <AppText color="textMuted" align="center">
            {t('transfers.scanner.hint')}
          </AppText>
        </>
      )}
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.black,
  },
  reticle: { pointerEvents: 'none' },
}));
