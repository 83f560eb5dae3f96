import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField } from '../../components';
import { useNetworkOptions } from './useNetworkOptions';

export function NetworkField({ type, asset, network, onChange }) {
  const { t } = useTranslation();
  const options = useNetworkOptions(asset, type);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('transfers.network.label')}
        placeholder={t('transfers.network.choose')}
        value={network?.name}
        detail={network?.code}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('transfers.network.choose')}
        options={options}
        value={network?.code}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
