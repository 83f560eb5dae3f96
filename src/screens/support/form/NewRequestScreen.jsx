import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ErrorText,
  OnlineButton,
  Screen,
  ScreenHeader,
  ScrollBody,
  TextField,
} from '../../../components';
import { CategoryField } from './CategoryField';
import { ReferenceField } from './ReferenceField';
import { ScreenshotsField } from './ScreenshotsField';
import { useRequestForm } from './useRequestForm';

export function NewRequestScreen() {
  const { t } = useTranslation();
  const { draft, attachments, fieldErrors, submitError, isSubmitting, changeDraft, submitRequest } =
    useRequestForm();
  const descriptionRef = useRef(null);
  const scrollViewRef = useRef(null);

  // On a short screen, the error under the screenshots starts out of view.
  useEffect(() => {
    if (attachments.errorMessage) {
      scrollViewRef.current.scrollToEnd();
    }
  }, [attachments.errorMessage]);

  return (
    <Screen>
      <ScreenHeader title={t('support.newRequest')} />
      <ScrollBody
        ref={scrollViewRef}
        footer={
          <>
            <ErrorText message={fieldErrors.attachments ?? submitError} align="center" />
            <OnlineButton
              label={t('support.form.submit')}
              isBusy={isSubmitting}
              onPress={submitRequest}
            />
          </>
        }
      >
        <CategoryField
          value={draft.category}
          error={fieldErrors.category}
          onChange={(category) => changeDraft({ category })}
        />
        {draft.reference && (
          <ReferenceField
            reference={draft.reference}
            onRemove={() => changeDraft({ reference: null })}
          />
        )}
        <TextField
          label={t('support.form.subject')}
          placeholder={t('support.form.subjectPlaceholder')}
          value={draft.subject}
          error={fieldErrors.subject}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(subject) => changeDraft({ subject })}
          onSubmitEditing={() => descriptionRef.current.focus()}
        />
        <TextField
          ref={descriptionRef}
          label={t('support.form.description')}
          placeholder={t('support.form.descriptionPlaceholder')}
          hint={t('support.securityNote')}
          value={draft.description}
          error={fieldErrors.description}
          multiline
          inputStyle={styles.description}
          onChangeText={(description) => changeDraft({ description })}
        />
        <ScreenshotsField attachments={attachments} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 124, maxHeight: 220, lineHeight: 21 },
});
