import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Skeleton, SkeletonBlock } from '../../../components';
import { CoinIcon } from '../../../components/CoinIcon';
import { createStylesHook, RADII, useTheme } from '../../../theme';

const FRAME_SIZE = 206;
const CODE_SIZE = 170;

/** The QR code of `address`, or its skeleton while `address` is undefined. */
export function AddressQrCode({ address, symbol }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (!address) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={FRAME_SIZE} height={FRAME_SIZE} radius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <View accessible role="img" aria-label={t('transfers.deposit.qrCode')} style={styles.frame}>
      {/* Error correction level H restores the modules that the icon covers. */}
      <QRCode
        value={address}
        size={CODE_SIZE}
        ecl="H"
        color={colors.black}
        backgroundColor={colors.white}
      />
      <View style={styles.icon}>
        <CoinIcon asset={symbol} size={36} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  skeleton: { alignSelf: 'center' },
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  icon: {
    position: 'absolute',
    padding: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.white,
  },
}));
