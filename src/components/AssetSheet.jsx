import { useTranslation } from 'react-i18next';
import { AssetList } from './AssetList';
import { BottomSheet } from './BottomSheet';

/** A sheet that picks one asset and closes. `value` and the argument of `onChange` are symbols. */
export function AssetSheet({ isOpen, title, value, onChange, onClose }) {
  const { t } = useTranslation();

  function handleSelect(symbol) {
    onClose();
    onChange(symbol);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title ?? t('wallet.assetList.title')}
      onClose={onClose}
      isFullHeight
    >
      <AssetList value={value} onSelect={handleSelect} />
    </BottomSheet>
  );
}
