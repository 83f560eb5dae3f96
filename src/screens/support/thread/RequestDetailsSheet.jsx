import { useTranslation } from 'react-i18next';
import { getErrorMessage, useResolveSupportRequestMutation } from '../../../api';
import { BottomSheet, DetailRow, ErrorText, OnlineButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { RequestStatusBadge } from '../RequestStatusBadge';

function ResolveAction({ requestId, onResolved }) {
  const { t } = useTranslation();
  const [resolveRequest, { isLoading, error }] = useResolveSupportRequestMutation();

  async function handlePress() {
    const { data } = await resolveRequest({ id: requestId });
    if (data) {
      onResolved();
    }
  }

  return (
    <>
      <ErrorText message={error && getErrorMessage(t, error)} />
      <OnlineButton label={t('support.details.resolve')} isBusy={isLoading} onPress={handlePress} />
    </>
  );
}

export function RequestDetailsSheet({ request, isOpen, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id, category, status, reference, createdAt } = request;
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('support.details.title')}
      footer={status !== 'resolved' && <ResolveAction requestId={id} onResolved={onClose} />}
      onClose={onClose}
    >
      <DetailRow label={t('support.form.subject')} value={request.subject} />
      <DetailRow label={t('support.details.number')} value={id} />
      <DetailRow label={t('support.form.category')} value={t(`support.categories.${category}`)} />
      {reference && (
        <DetailRow
          label={t('support.form.reference')}
          value={t(`support.references.${reference.type}`, { id: reference.id })}
        />
      )}
      <DetailRow label={t('support.details.createdAt')} value={formatDateTime(createdAt)} />
      <DetailRow
        label={t('support.details.status')}
        value={<RequestStatusBadge status={status} />}
      />
    </BottomSheet>
  );
}
