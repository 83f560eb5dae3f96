import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorCode, getErrorMessage, useVerifyPinMutation } from '../../../api';
import { Screen, ScreenHeader } from '../../../components';
import { ROUTES } from '../../../navigation/routeNames';
import { useServices } from '../../../services/ServicesContext';
import { setPin } from './pinActions';
import { PinStep } from './PinStep';
import { ReplacePinSteps } from './ReplacePinSteps';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useServices();
  const dispatch = useDispatch();
  const [verifyPin, { error }] = useVerifyPinMutation();
  const [currentPin, setCurrentPin] = useState(null);

  async function checkCurrentPin(pin) {
    const { data } = await verifyPin({ body: { pin } });
    if (data) {
      setCurrentPin(pin);
    }
  }

  async function savePin(pin) {
    const result = await dispatch(setPin({ pin, currentPin }));
    // An earlier attempt succeeded but its reply was lost. Resending `currentPin` would lock the PIN.
    if (getErrorCode(result.error) === 'invalid_pin') {
      toast.showMessage(t('auth.pinChange.alreadyChanged'));
      setCurrentPin(null);
    }
    return result;
  }

  return (
    <Screen>
      <ScreenHeader title={t('auth.pinChange.header')} />
      {currentPin ? (
        <ReplacePinSteps onSave={savePin} onDone={() => navigation.goBack()} />
      ) : (
        <PinStep
          title={t('auth.pinChange.title')}
          description={t('auth.pinChange.description')}
          error={error && getErrorMessage(t, error)}
          onSubmit={checkCurrentPin}
          onForgotPin={() => navigation.replace(ROUTES.resetPin)}
        />
      )}
    </Screen>
  );
}
