import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createPagedQueryHook } from '../../api';
import { EmptyState, PagedList } from '../../components';
import { TransferRow } from './TransferRow';
import { TRANSFER_TYPES } from './transferTypes';

const useTransferPages = createPagedQueryHook('listTransfers');

const renderTransfer = ({ item }) => <TransferRow transfer={item} />;

/** @param {'deposit' | 'withdrawal'} [props.type] Both types are listed without it. */
export function TransferList({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTransferPages({ type });
  const suggestedType = type ?? 'deposit';
  const { icon, routeName } = TRANSFER_TYPES[suggestedType];
  return (
    <PagedList
      query={query}
      renderItem={renderTransfer}
      emptyState={
        <EmptyState
          icon={icon}
          title={t(`transfers.history.empty.${type ?? 'all'}`)}
          actionLabel={t(`transfers.action.${suggestedType}`)}
          onAction={() => navigation.popTo(routeName, undefined, { merge: true })}
        />
      }
    />
  );
}
