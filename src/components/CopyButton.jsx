import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../hooks/useCopyText';
import { IconButton } from './IconButton';

/** @param {string} props.label Names what `text` is, for screen readers. */
export function CopyButton({ text, label, ...buttonProps }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <IconButton
      icon={Copy}
      size={18}
      label={t('common.copy', { label })}
      onPress={() => copyText(text)}
      {...buttonProps}
    />
  );
}
