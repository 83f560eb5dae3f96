import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '@daric/trading-rules/support';
import { useNavigation, useRoute } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage, useCreateSupportRequestMutation } from '../../../api';
import { ROUTES } from '../../../navigation/routeNames';
import {
  requestDraftChanged,
  requestDraftCleared,
  selectRequestDraft,
} from '../../../store/supportSlice';
import { useAttachments } from '../attachments/useAttachments';
import { getLengthError } from '../getLengthError';

function getFieldErrors(t, { category, subject, description }, attachments) {
  return {
    category: category ? null : t('support.form.categoryRequired'),
    subject: subject.trim()
      ? getLengthError(t, subject, MAX_SUBJECT_LENGTH)
      : t('support.form.subjectRequired'),
    description: description.trim()
      ? getLengthError(t, description, MAX_MESSAGE_LENGTH)
      : t('support.form.descriptionRequired'),
    attachments: attachments.isComplete ? null : t('support.upload.unfinished'),
  };
}

export function useRequestForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { params } = useRoute();
  const draft = useSelector(selectRequestDraft);
  const attachments = useAttachments();
  const [createRequest, { isLoading, error }] = useCreateSupportRequestMutation();
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const lastAttemptRef = useRef(null);
  const fieldErrors = getFieldErrors(t, draft, attachments);

  useEffect(() => {
    if (params) {
      dispatch(requestDraftChanged({ reference: null, ...params }));
    }
  }, [dispatch, params]);

  /** An unchanged retry reuses the id, so that a lost reply cannot open a second request. */
  function getClientRequestId(fields) {
    if (!isEqual(lastAttemptRef.current?.fields, fields)) {
      lastAttemptRef.current = { fields, clientRequestId: createUuid() };
    }
    return lastAttemptRef.current.clientRequestId;
  }

  async function submitRequest() {
    setAreErrorsVisible(true);
    if (Object.values(fieldErrors).some(Boolean)) {
      return;
    }
    const fields = { ...draft, attachments: attachments.uploadIds };
    const { data: request } = await createRequest({
      body: { ...fields, clientRequestId: getClientRequestId(fields) },
    });
    if (!request) {
      return;
    }
    setAreErrorsVisible(false);
    dispatch(requestDraftCleared());
    if (navigation.isFocused()) {
      navigation.replace(ROUTES.supportThread, { requestId: request.id });
    }
  }

  return {
    draft,
    attachments,
    fieldErrors: areErrorsVisible ? fieldErrors : {},
    submitError: error && getErrorMessage(t, error),
    isSubmitting: isLoading,
    changeDraft: (changes) => dispatch(requestDraftChanged(changes)),
    submitRequest,
  };
}
