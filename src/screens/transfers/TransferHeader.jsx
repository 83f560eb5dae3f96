import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenHeader } from '../../components';
import { ROUTES } from '../../navigation/routeNames';

/** The header of Deposit and Withdraw. `symbol` is undefined until an asset is chosen. */
export function TransferHeader({ type, symbol }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={
        symbol
          ? t(`transfers.assetTitle.${type}`, { asset: symbol })
          : t(`transfers.action.${type}`)
      }
      action={
        <IconButton
          icon={History}
          label={t('transfers.history.title')}
          onPress={() => navigation.navigate(ROUTES.transferHistory, { type })}
        />
      }
    />
  );
}
