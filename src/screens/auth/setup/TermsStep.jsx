import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Callout,
  Card,
  Checkbox,
  Divider,
  ErrorText,
  ListRow,
  OnlineButton,
  ScrollBody,
} from '../../../components';
import { StepHeading } from '../../../components/StepHeading';
import { SwitchRow } from '../../../components/SwitchRow';
import { ROUTES } from '../../../navigation/routeNames';
import { useFinishSetup } from './useFinishSetup';

/** The second step of Security setup: biometric unlock and the terms. */
export function TermsStep({ pin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEnableBiometrics, sensorName, sensorIcon, finishSetup, isBusy, error } =
    useFinishSetup({ pin });
  const [isBiometricsChosen, setIsBiometricsChosen] = useState(true);
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);

  return (
    <ScrollBody
      footer={
        <>
          <Checkbox
            label={t('auth.setup.acceptTerms')}
            isChecked={hasAcceptedTerms}
            onChange={setHasAcceptedTerms}
            style={styles.checkbox}
          />
          <ErrorText message={error} align="center" />
          <OnlineButton
            label={t('auth.setup.finish')}
            isDisabled={!hasAcceptedTerms}
            isBusy={isBusy}
            onPress={() => finishSetup({ isBiometricsChosen })}
          />
        </>
      }
    >
      <StepHeading
        icon={ShieldCheck}
        title={t('auth.setup.title')}
        description={
          canEnableBiometrics
            ? t('auth.setup.descriptionWithBiometrics')
            : t('auth.setup.description')
        }
      />
      <Card style={styles.options}>
        {canEnableBiometrics && (
          <>
            <SwitchRow
              icon={sensorIcon}
              label={t('auth.biometrics.unlockWith', { sensorName })}
              description={t('auth.setup.biometricsHint')}
              isOn={isBiometricsChosen}
              onChange={setIsBiometricsChosen}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon={FileText}
          label={t('auth.setup.readTerms')}
          onPress={() => navigation.navigate(ROUTES.legal)}
        />
      </Card>
      <Callout icon={TriangleAlert} message={t('auth.setup.risk')} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  options: { gap: 4, paddingVertical: 6 },
  checkbox: { paddingVertical: 8 },
});
