import { useNavigation, useRoute } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useGetConversionQuery } from '../../api';
import {
  Badge,
  Button,
  Card,
  CopyButton,
  DetailRow,
  IconCircle,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../components';
import { AmountHeading, ReceiptSkeleton } from '../../components/AmountHeading';
import { useFormatters } from '../../hooks/useFormatters';
import { navigateToTab } from '../../navigation/navigateToTab';
import { TABS } from '../../navigation/routeNames';
import { CoinPair } from './CoinPair';
import { RateRows } from './RateRows';

function ResultActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('convert.detail.viewWallet')}
        variant="secondary"
        onPress={() => navigateToTab(navigation, TABS.wallet)}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
}

function ConversionDetail({ conversion, isResult }) {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatters();
  return (
    <ScrollBody footer={isResult && <ResultActions />}>
      <AmountHeading
        icon={
          isResult ? (
            <IconCircle icon={Check} size={72} tone="buy" />
          ) : (
            <CoinPair conversion={conversion} size={48} />
          )
        }
        label={t('convert.detail.youReceived')}
        amount={formatAmount(conversion.toAmount, conversion.toAsset)}
      >
        {!isResult && <Badge label={t('convert.detail.completed')} tone="buy" />}
      </AmountHeading>
      <Card>
        <DetailRow
          label={t('convert.detail.youPaid')}
          value={formatAmount(conversion.fromAmount, conversion.fromAsset)}
        />
        <RateRows quote={conversion} />
        <DetailRow
          label={t('convert.detail.time')}
          value={formatDateTime(conversion.executedAt, { hasSeconds: true })}
        />
      </Card>
      {!isResult && (
        <ListRow
          label={t('convert.detail.id')}
          description={conversion.id}
          accessory={<CopyButton text={conversion.id} label={t('convert.detail.id')} />}
        />
      )}
    </ScrollBody>
  );
}

/** Shows one conversion. With the `isResult` param it is the success screen of Convert. */
export function ConversionDetailScreen() {
  const { t } = useTranslation();
  const { quoteId, isResult = false } = useRoute().params;
  const query = useGetConversionQuery({ id: quoteId });
  return (
    <Screen>
      <ScreenHeader
        title={isResult ? t('convert.detail.resultTitle') : t('convert.detail.title')}
      />
      <QueryContent query={query} skeleton={<ReceiptSkeleton />}>
        {(conversion) => <ConversionDetail conversion={conversion} isResult={isResult} />}
      </QueryContent>
    </Screen>
  );
}
