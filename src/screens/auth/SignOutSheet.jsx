import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components';
import { signOut } from '../../store/sessionActions';

export function SignOutSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function handleConfirm() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('auth.signOut.title')}
      description={t('auth.signOut.description')}
      confirmLabel={t('auth.signOut.action')}
      isBusy={isSigningOut}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
