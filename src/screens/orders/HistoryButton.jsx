import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { navigateToTab } from '../../navigation/navigateToTab';
import { TABS } from '../../navigation/routeNames';

/** Opens `section` of the Orders tab. */
export function HistoryButton({ section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={History}
      size={18}
      color="textMuted"
      label={t(`orders.section.${section}`)}
      onPress={() => navigateToTab(navigation, TABS.orders, { section })}
    />
  );
}
