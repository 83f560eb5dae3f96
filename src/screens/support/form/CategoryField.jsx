import { SUPPORT_CATEGORIES } from '@daric/trading-rules/support';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, OptionSheet, SelectField } from '../../../components';

const CATEGORY_ICONS = {
  account: UserRound,
  deposit: ArrowDownToLine,
  withdrawal: ArrowUpFromLine,
  trading: ArrowLeftRight,
  other: MessageCircle,
};

export function CategoryField({ value, error, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = SUPPORT_CATEGORIES.map((category) => ({
    value: category,
    icon: CATEGORY_ICONS[category],
    label: t(`support.categories.${category}`),
    description: t(`support.categoryDescriptions.${category}`),
  }));
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        label={t('support.form.category')}
        placeholder={t('support.form.categoryPlaceholder')}
        value={selectedOption?.label}
        leading={selectedOption && <Icon icon={selectedOption.icon} size={18} />}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('support.form.category')}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
