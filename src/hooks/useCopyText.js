import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard, toast } = useServices();
  return (text) => {
    clipboard.setText(text);
    toast.showMessage(t('common.copied'));
  };
}
