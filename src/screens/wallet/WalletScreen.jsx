import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen, SupportButton, TabHeader } from '../../components';
import { VisitorState } from '../../components/VisitorState';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { WalletContent } from './WalletContent';

export function WalletScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Wallet')} action={<SupportButton />} />
      {isSignedIn ? (
        <WalletContent />
      ) : (
        <VisitorState
          icon={Wallet}
          title={t('wallet.visitor.title')}
          description={t('wallet.visitor.description')}
        />
      )}
    </Screen>
  );
}
