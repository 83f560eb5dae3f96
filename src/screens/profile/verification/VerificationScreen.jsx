import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Callout,
  Card,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  SupportButton,
} from '../../../components';
import { StepHeading } from '../../../components/StepHeading';
import { useAccount } from '../../../hooks/useAccount';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { navigateToTab } from '../../../navigation/navigateToTab';
import { ROUTES, TABS } from '../../../navigation/routeNames';
import { GUTTER, RADII } from '../../../theme';
import { KYC_STATUS_STYLES } from './kycStatusStyles';

const FEATURES = [
  { name: 'deposit', icon: ArrowDownToLine, isRestricted: false },
  { name: 'trade', icon: ArrowLeftRight, isRestricted: true },
  { name: 'futures', icon: ChartCandlestick, isRestricted: true },
  { name: 'withdraw', icon: ArrowUpFromLine, isRestricted: true },
];

const openForm = (navigation) => navigation.navigate(ROUTES.verificationForm);
const ACTIONS_BY_STATUS = {
  none: openForm,
  pending: (navigation) => navigation.navigate(ROUTES.deposit),
  verified: (navigation) => navigateToTab(navigation, TABS.trade),
  rejected: openForm,
};

function FeatureList({ canMoveFunds }) {
  const { t } = useTranslation();
  const availableBadge = (
    <Badge tone="buy" icon={Check} label={t('profile.verification.available')} />
  );
  const lockedBadge = <Badge icon={LockKeyhole} label={t('profile.verification.locked')} />;
  return (
    <Card isOutlined style={styles.features}>
      {FEATURES.map(({ name, icon, isRestricted }) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(`profile.verification.features.${name}`)}
          accessory={canMoveFunds || !isRestricted ? availableBadge : lockedBadge}
        />
      ))}
    </Card>
  );
}

function VerificationSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={72} height={72} radius={RADII.round} />
      <SkeletonBlock width={220} height={26} />
      <SkeletonBlock width={260} />
      <SkeletonBlock width="100%" height={200} radius={RADII.card} />
    </Skeleton>
  );
}

export function VerificationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query } = useAccount();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <Screen>
      <ScreenHeader title={t('profile.verification.title')} action={<SupportButton />} />
      <QueryContent query={query} skeleton={<VerificationSkeleton />}>
        {({ kycStatus, kycRejectionReason, frozenAt }) => (
          <ScrollBody
            refreshControl={refreshControl}
            footer={
              <Button
                label={t(`profile.verification.status.${kycStatus}.action`)}
                onPress={() => ACTIONS_BY_STATUS[kycStatus](navigation)}
              />
            }
          >
            <StepHeading
              {...KYC_STATUS_STYLES[kycStatus]}
              title={t(`profile.verification.status.${kycStatus}.title`)}
              description={t(`profile.verification.status.${kycStatus}.description`)}
            />
            {Boolean(kycRejectionReason) && (
              <Callout tone="sell" icon={CircleAlert} message={kycRejectionReason} />
            )}
            <FeatureList canMoveFunds={kycStatus === 'verified' && !frozenAt} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  features: { gap: 0, paddingVertical: 6 },
  skeleton: { alignItems: 'center', gap: 24, paddingHorizontal: GUTTER, paddingTop: 40 },
});
