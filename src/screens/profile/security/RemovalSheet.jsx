import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';
import { ConfirmSheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/**
 * Confirms and sends the removal of the item with `id`.
 * @param {Array} props.mutation The result of a mutation hook whose argument is `{ id }`.
 */
export function RemovalSheet({ id, mutation, successMessage, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const [removeItem, { isLoading, error, reset }] = mutation;

  function closeSheet() {
    reset();
    onClose();
  }

  async function handleConfirm() {
    const result = await removeItem({ id });
    const isAlreadyRemoved = result.error?.status === 404;
    if (!result.error || isAlreadyRemoved) {
      toast.showMessage(successMessage);
      closeSheet();
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      isBusy={isLoading}
      error={error && getErrorMessage(t, error)}
      onConfirm={handleConfirm}
      onClose={closeSheet}
      {...sheetProps}
    />
  );
}
