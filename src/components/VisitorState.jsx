import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../navigation/routeNames';
import { EmptyState } from './EmptyState';

/** An EmptyState whose action opens sign-in. */
export function VisitorState(emptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      actionLabel={t('common.signIn')}
      onAction={() => navigation.navigate(ROUTES.welcome)}
      {...emptyStateProps}
    />
  );
}
