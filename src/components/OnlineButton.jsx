import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connectionSlice';
import { Button } from './Button';

/** A Button that is disabled and reads "You are offline" without a connection. */
export function OnlineButton({ label, isDisabled, ...buttonProps }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  return (
    <Button
      label={isOffline ? t('connection.offline') : label}
      isDisabled={isOffline || isDisabled}
      {...buttonProps}
    />
  );
}
