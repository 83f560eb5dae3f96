import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSendSignInCodeMutation, useVerifySignInCodeMutation } from '../../../api';
import { Screen, ScreenHeader } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { startSession } from '../../../store/sessionActions';
import { CodeStep } from '../CodeStep';

export function SignInCodeScreen() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { email, resendAtMs } = useRoute().params;
  const { deviceInfo } = useServices();
  const dispatch = useDispatch();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();

  async function signInWithCode(code) {
    const device = await deviceInfo.getDescription();
    const result = await verifySignInCode({ body: { email, code, device, language } });
    if (result.data) {
      dispatch(startSession(result.data));
    }
    return result;
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.signIn')} />
      <CodeStep
        email={email}
        initialResendAtMs={resendAtMs}
        onSubmit={signInWithCode}
        onResend={() => sendSignInCode({ body: { email, language } })}
      />
    </Screen>
  );
}
