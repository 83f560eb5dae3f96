import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { useNavigateSignedIn } from '../hooks/useNavigateSignedIn';
import { ROUTES } from '../navigation/routeNames';
import { IconButton } from './IconButton';

export function SupportButton() {
  const { t } = useTranslation();
  const navigateSignedIn = useNavigateSignedIn();
  return (
    <IconButton
      icon={Headset}
      label={t('common.support')}
      onPress={() => navigateSignedIn(ROUTES.support)}
    />
  );
}
