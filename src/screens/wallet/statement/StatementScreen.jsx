import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { useSendStatementMutation } from '../../../api';
import { EmptyState, ListSkeleton, QueryContent, Screen, ScreenHeader } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { StatementForm } from './StatementForm';

export function StatementScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query: accountQuery } = useAccount();
  const [sendStatement, request] = useSendStatementMutation();
  return (
    <Screen>
      <ScreenHeader title={t('wallet.statement.title')} />
      <QueryContent query={accountQuery} skeleton={<ListSkeleton hasIcons={false} />}>
        {(account) =>
          request.isSuccess ? (
            <EmptyState
              icon={MailCheck}
              tone="buy"
              title={t('wallet.statement.sentTitle')}
              description={t('wallet.statement.sentDescription', { email: account.email })}
              actionLabel={t('common.done')}
              onAction={() => navigation.goBack()}
            />
          ) : (
            <StatementForm
              account={account}
              isBusy={request.isLoading}
              error={request.error}
              onSubmit={(period) => sendStatement({ body: period })}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
