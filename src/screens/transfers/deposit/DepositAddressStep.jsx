import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetDepositAddressQuery } from '../../../api';
import {
  AppText,
  Callout,
  DetailRow,
  QueryContent,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { RADII } from '../../../theme';
import { CopyableField } from '../CopyableField';
import { GroupedAddress } from '../GroupedAddress';
import { NetworkField } from '../NetworkField';
import { estimateArrivalMinutes } from '../networks';
import { PendingTransferCards } from '../PendingTransferCards';
import { AddressQrCode } from './AddressQrCode';
import { DepositActions } from './DepositActions';

function AddressSkeleton() {
  return (
    <Skeleton style={styles.group}>
      <SkeletonBlock width={130} height={18} />
      <SkeletonBlock width="100%" height={70} radius={RADII.field} />
    </Skeleton>
  );
}

function AddressDetails({ asset, network, depositAddress: { address, memo } }) {
  const { t } = useTranslation();
  const arrival = {
    confirmations: network.confirmationCount,
    minutes: estimateArrivalMinutes(network),
  };
  const names = { asset: asset.symbol, network: network.name };
  return (
    <>
      <CopyableField label={t('transfers.deposit.address')} text={address}>
        <GroupedAddress address={address} />
      </CopyableField>
      {memo !== null && (
        <CopyableField
          label={t('transfers.deposit.requiredTag')}
          hint={t('transfers.deposit.tagHint')}
          text={memo}
        >
          <AppText variant="headline" weight="bold" isNumeric>
            {memo}
          </AppText>
        </CopyableField>
      )}
      <Callout message={t('transfers.deposit.warning', names)} />
      <View style={styles.group}>
        <DetailRow
          variant="footnote"
          label={t('transfers.deposit.fee')}
          value={t('transfers.deposit.noFee')}
        />
        <DetailRow
          variant="footnote"
          label={t('transfers.deposit.arrivesAfter')}
          value={
            arrival.confirmations === 1
              ? t('transfers.deposit.arrivalAtFirstConfirmation', arrival)
              : t('transfers.deposit.arrival', arrival)
          }
        />
      </View>
    </>
  );
}

export function DepositAddressStep({ asset, network, onChangeNetwork }) {
  const query = useGetDepositAddressQuery({ asset: asset.symbol, network: network.code });
  const depositAddress = query.currentData;
  const hasFailed = !depositAddress && query.isError;
  return (
    <ScrollBody
      footer={<DepositActions asset={asset} network={network} depositAddress={depositAddress} />}
    >
      <PendingTransferCards type="deposit" asset={asset.symbol} />
      {!hasFailed && <AddressQrCode address={depositAddress?.address} symbol={asset.symbol} />}
      <NetworkField type="deposit" asset={asset} network={network} onChange={onChangeNetwork} />
      <QueryContent query={query} skeleton={<AddressSkeleton />} isCompact>
        {() => <AddressDetails asset={asset} network={network} depositAddress={depositAddress} />}
      </QueryContent>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
