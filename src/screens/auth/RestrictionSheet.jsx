import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { ROUTES } from '../../navigation/routeNames';
import { kycPromptClosed, selectIsKycPromptOpen } from '../../store/kycPromptSlice';

function getRestrictionCause(account) {
  if (account?.frozenAt) {
    return 'frozen';
  }
  return ['pending', 'rejected'].includes(account?.kycStatus) ? account.kycStatus : 'none';
}

/** The KYC prompt: explains why the account cannot move funds, and leads to the next step. */
export function RestrictionSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOpen = useSelector(selectIsKycPromptOpen);
  const cause = getRestrictionCause(useAccount().account);
  const closeSheet = () => dispatch(kycPromptClosed());

  function openNextStep() {
    closeSheet();
    if (cause === 'frozen') {
      navigation.navigate(ROUTES.newSupportRequest, { category: 'account' });
    } else {
      navigation.navigate(ROUTES.verification);
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t(`auth.restriction.${cause}.title`)}
      description={t(`auth.restriction.${cause}.description`)}
      confirmLabel={t(`auth.restriction.${cause}.action`)}
      cancelLabel={t('auth.restriction.dismiss')}
      onConfirm={openNextStep}
      onClose={closeSheet}
    />
  );
}
