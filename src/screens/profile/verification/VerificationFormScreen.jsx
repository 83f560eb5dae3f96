import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ErrorText,
  OnlineButton,
  Screen,
  ScreenHeader,
  ScrollBody,
  TextField,
} from '../../../components';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { useAccount } from '../../../hooks/useAccount';
import { CountryField } from './CountryField';
import { DateOfBirthField } from './DateOfBirthField';
import { PhotoField } from './PhotoField';
import { useVerificationForm } from './useVerificationForm';

/** Leaves the screen once the server has the submission, and asks before unsent entries are lost. */
function ExitGuard({ isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Read from the account, so that a submission whose reply was lost also counts.
  const isSubmitted = ['pending', 'verified'].includes(useAccount().account?.kycStatus);

  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);

  return (
    <DiscardGuard
      hasChanges={isDirty && !isSubmitted}
      title={t('profile.verification.discard.title')}
      description={t('profile.verification.discard.description')}
      confirmLabel={t('profile.verification.discard.confirm')}
      cancelLabel={t('profile.verification.discard.cancel')}
    />
  );
}

export function VerificationFormScreen() {
  const { t } = useTranslation();
  const form = useVerificationForm();
  const { values, errors, changeValues } = form;
  return (
    <Screen>
      <ScreenHeader title={t('profile.verification.form.title')} />
      <ScrollBody
        footer={
          <>
            <ErrorText message={form.formError} align="center" />
            <OnlineButton
              label={t('profile.verification.form.submit')}
              isDisabled={form.isUploading}
              isBusy={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <TextField
          label={t('profile.verification.form.legalName')}
          placeholder={t('profile.verification.form.legalNameHint')}
          value={values.legalName}
          error={errors.legalName}
          onChangeText={(legalName) => changeValues({ legalName })}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <DateOfBirthField
          value={values.birthDate}
          hint={form.dateOfBirthText}
          error={errors.dateOfBirth}
          onChange={(birthDate) => changeValues({ birthDate })}
        />
        <CountryField
          value={values.country}
          error={errors.country}
          onChange={(country) => changeValues({ country })}
        />
        <PhotoField
          icon={IdCard}
          title={t('profile.verification.form.document')}
          description={t('profile.verification.form.documentHint')}
          slot={form.documentSlot}
          error={errors.document}
        />
        <PhotoField
          icon={ScanFace}
          title={t('profile.verification.form.selfie')}
          description={t('profile.verification.form.selfieHint')}
          slot={form.selfieSlot}
          error={errors.selfie}
        />
        <AppText variant="caption" color="textMuted" align="center">
          {t('profile.verification.form.privacy')}
        </AppText>
      </ScrollBody>
      <ExitGuard isDirty={form.isDirty} />
    </Screen>
  );
}
