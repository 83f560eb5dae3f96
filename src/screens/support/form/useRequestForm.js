import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '@daric/trading-rules/support';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessage, useCreateSupportRequestMutation } from '../../../api';
import { ROUTES } from '../../../navigation/routeNames';
import {
  requestDraftChanged,
  requestDraftCleared,
  requestFormOpened,
  selectRequestDraft,
} from '../../../store/supportSlice';
import { useAttachments } from '../attachments/useAttachments';
import { getLengthError } from '../getLengthError';
import { assignClientRequestId } from './assignClientRequestId';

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
  const attachments = useAttachments('support-request');
  const [createRequest, { isLoading, error }] = useCreateSupportRequestMutation();
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const fieldErrors = getFieldErrors(t, draft, attachments);

  useLayoutEffect(() => {
    dispatch(requestFormOpened(params));
  }, [dispatch, params]);

  async function submitRequest() {
    setAreErrorsVisible(true);
    if (Object.values(fieldErrors).some(Boolean)) {
      return;
    }
    const fields = { ...draft, attachments: attachments.uploadIds };
    const clientRequestId = dispatch(assignClientRequestId(fields));
    const { data: request } = await createRequest({ body: { ...fields, clientRequestId } });
    if (!request) {
      return;
    }
    setAreErrorsVisible(false);
    dispatch(requestDraftCleared());
    attachments.clearUploads();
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
