import { Decimal } from '@daric/trading-rules/decimal';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetLedgerEntryQuery } from '../../../api';
import {
  Button,
  Callout,
  Card,
  DetailRow,
  IconCircle,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../components';
import { AmountHeading, ReceiptSkeleton } from '../../../components/AmountHeading';
import { useBalanceFormatters } from '../../../hooks/useBalanceFormatters';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatPairName } from '../../../utils/formatPairName';
import { openReference } from '../openReference';
import { describeLedgerEntry } from './describeLedgerEntry';

function LedgerEntryDetail({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { formatAmount } = useBalanceFormatters();
  const { title, icon, tone, amountColor } = describeLedgerEntry(t, entry);
  const { type, asset, amount, balanceAfter, createdAt, reference } = entry;
  return (
    <ScrollBody
      footer={
        reference && (
          <Button
            label={t(`wallet.entry.open.${reference.type}`)}
            variant="secondary"
            onPress={() => openReference(navigation, reference)}
          />
        )
      }
    >
      <AmountHeading
        icon={<IconCircle icon={icon} tone={tone} size={56} />}
        label={title}
        amount={formatAmount(amount, asset, { isSigned: true })}
        amountColor={amountColor}
      />
      <Card>
        <DetailRow
          label={t('wallet.entry.balanceBefore')}
          value={formatAmount(Decimal(balanceAfter).minus(amount), asset)}
        />
        <DetailRow
          label={t('wallet.entry.balanceAfter')}
          value={formatAmount(balanceAfter, asset)}
          valueWeight="bold"
        />
        {Boolean(reference?.symbol) && (
          <DetailRow label={t('wallet.entry.market')} value={formatPairName(reference.symbol)} />
        )}
        {Boolean(reference?.network) && (
          <DetailRow label={t('wallet.entry.network')} value={reference.network} />
        )}
        <DetailRow
          label={t('wallet.entry.time')}
          value={formatDateTime(createdAt, { hasSeconds: true })}
        />
      </Card>
      <Callout message={t(`wallet.entry.explanations.${type}`)} />
    </ScrollBody>
  );
}

export function LedgerEntryDetailScreen() {
  const { t } = useTranslation();
  const query = useGetLedgerEntryQuery({ id: useRoute().params.entryId });
  return (
    <Screen>
      <ScreenHeader title={t('wallet.entry.title')} />
      <QueryContent query={query} skeleton={<ReceiptSkeleton />}>
        {(entry) => <LedgerEntryDetail entry={entry} />}
      </QueryContent>
    </Screen>
  );
}
