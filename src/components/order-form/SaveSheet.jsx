import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { BottomSheet } from '../BottomSheet';
import { ErrorText } from '../ErrorText';
import { OnlineButton } from '../OnlineButton';

/**
 * A sheet that saves a change to an order or position, and closes on success.
 * @param {[Function, object]} props.mutation The result of an RTK Query mutation hook.
 * @param {object | null} props.request The mutation's argument; null while there is nothing to save.
 */
export function SaveSheet({ mutation, request, saveLabel, savedMessage, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const { haptics, toast } = useServices();
  const [sendRequest, { error, isLoading }] = mutation;

  async function handleSave() {
    const result = await sendRequest(request);
    if (result.error) {
      haptics.trigger('error');
    } else {
      onClose();
      toast.showMessage(savedMessage);
    }
  }

  return (
    <BottomSheet
      isOpen
      isDismissible={!isLoading}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={error && getErrorMessage(t, error)} />
          <OnlineButton
            label={saveLabel}
            isDisabled={!request}
            isBusy={isLoading}
            onPress={handleSave}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
