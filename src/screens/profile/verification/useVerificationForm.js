import {
  getDateOfBirthError,
  MAX_LEGAL_NAME_LENGTH,
  normalizeLegalName,
} from '@daric/trading-rules/identity';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorMessage, useSubmitVerificationMutation } from '../../../api';
import { storeAccount } from '../../../store/sessionActions';
import { usePhotoSlot } from './usePhotoSlot';

const EMPTY_VALUES = { legalName: '', birthDate: { day: '', month: '', year: '' }, country: null };

const toIsoDate = ({ day, month, year }) =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

const formatLongDate = (isoDate, language) =>
  new Date(isoDate).toLocaleDateString(language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });

function getLegalNameError(legalName) {
  if (legalName === '') {
    return 'name_missing';
  }
  return legalName.length > MAX_LEGAL_NAME_LENGTH ? 'name_too_long' : null;
}

/** Holds and submits the verification form. Field errors appear after the first attempt to submit. */
export function useVerificationForm() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const [submitVerification, submission] = useSubmitVerificationMutation();
  const [values, setValues] = useState(EMPTY_VALUES);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const documentSlot = usePhotoSlot({ camera: 'back' });
  const selfieSlot = usePhotoSlot({ camera: 'front' });
  const uploads = [documentSlot.upload, selfieSlot.upload].filter(Boolean);

  const body = {
    legalName: normalizeLegalName(values.legalName),
    dateOfBirth: toIsoDate(values.birthDate),
    country: values.country,
    documentUploadId: documentSlot.upload?.uploadId,
    selfieUploadId: selfieSlot.upload?.uploadId,
  };
  const errorCodes = {
    legalName: getLegalNameError(body.legalName),
    dateOfBirth: getDateOfBirthError(body.dateOfBirth, new Date()),
    country: body.country ? null : 'country_missing',
    document: documentSlot.upload ? null : 'document_missing',
    selfie: selfieSlot.upload ? null : 'selfie_missing',
  };
  const hasErrors =
    Object.values(errorCodes).some(Boolean) || uploads.some(({ status }) => status === 'failed');

  async function submitForm() {
    setHasAttemptedSubmit(true);
    if (hasErrors) {
      return;
    }
    const { data } = await submitVerification({ body });
    if (data) {
      dispatch(storeAccount(data));
    }
  }

  function getFormError() {
    if (hasAttemptedSubmit && hasErrors) {
      return t('profile.verification.form.fixErrors');
    }
    return submission.error && getErrorMessage(t, submission.error);
  }

  return {
    values,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    dateOfBirthText: errorCodes.dateOfBirth
      ? null
      : formatLongDate(body.dateOfBirth, i18n.language),
    documentSlot,
    selfieSlot,
    errors: mapValues(errorCodes, (code) =>
      hasAttemptedSubmit && code ? t(`profile.verification.errors.${code}`) : null,
    ),
    formError: getFormError(),
    isDirty: values !== EMPTY_VALUES || uploads.length > 0,
    isUploading: uploads.some(({ status }) => status === 'uploading'),
    isSubmitting: submission.isLoading,
    submitForm,
  };
}
