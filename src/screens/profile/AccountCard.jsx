import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Icon,
  QueryContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { ROUTES } from '../../navigation/routeNames';
import { createStylesHook, RADII } from '../../theme';
import { KYC_STATUS_STYLES } from './verification/kycStatusStyles';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={80} radius={RADII.card} />
  </Skeleton>
);

/** Shows the e-mail address and verification status, and opens Verification. */
export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { query } = useAccount();
  return (
    <QueryContent query={query} skeleton={SKELETON} isCompact>
      {({ email, kycStatus }) => (
        <Card style={styles.card} onPress={() => navigation.navigate(ROUTES.verification)}>
          {!isNarrowScreen && (
            <View style={styles.avatar}>
              <Icon icon={UserRound} size={24} color="accentText" />
            </View>
          )}
          <View style={styles.texts}>
            <AppText variant={isNarrowScreen ? 'label' : 'headline'} weight="semibold">
              {email}
            </AppText>
            <Badge
              {...KYC_STATUS_STYLES[kycStatus]}
              label={t(`profile.verification.status.${kycStatus}.badge`)}
              style={styles.badge}
            />
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Card>
      )}
    </QueryContent>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: 4 },
  badge: { alignSelf: 'flex-start' },
}));
