import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, OptionSheet, Touchable } from '../../../components';
import { AssetSheet } from '../../../components/AssetSheet';
import { createStylesHook, RADII } from '../../../theme';
import { ICONS_BY_TYPE } from './describeLedgerEntry';

const ICONS_BY_CATEGORY = {
  deposit: ICONS_BY_TYPE.deposit,
  withdrawal: ICONS_BY_TYPE.withdrawal,
  trade: ICONS_BY_TYPE.trade,
  conversion: ICONS_BY_TYPE.conversion,
  futures: ICONS_BY_TYPE.realised_pnl,
  funding: ICONS_BY_TYPE.funding,
  fee: ICONS_BY_TYPE.trade_fee,
  other: ICONS_BY_TYPE.forfeit,
};
const HIT_SLOP = { top: 6, bottom: 6 };

/** Opens its picker while it has no `valueLabel`, and clears the filter once it has one. */
function FilterChip({ placeholder, valueLabel, onOpen, onClear }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = valueLabel !== undefined;
  const color = isActive ? 'accentText' : 'text';
  return (
    <Touchable
      aria-label={isActive ? t('wallet.history.clearFilter', { filter: valueLabel }) : placeholder}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isActive && styles.activeChip]}
      onPress={isActive ? onClear : onOpen}
    >
      <AppText variant="caption" weight="semibold" color={color}>
        {valueLabel ?? placeholder}
      </AppText>
      <Icon icon={isActive ? X : ChevronDown} size={14} color={color} />
    </Touchable>
  );
}

/** A chip with its picker `Sheet`. A `value` of undefined means no filter. */
function SheetFilter({ Sheet, placeholder, valueLabel, onChange, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        placeholder={placeholder}
        valueLabel={valueLabel}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <Sheet isOpen={isOpen} onChange={onChange} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}

export function AssetFilter({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <SheetFilter
      Sheet={AssetSheet}
      placeholder={t('wallet.history.allAssets')}
      valueLabel={value}
      onChange={onChange}
    />
  );
}

export function CategoryFilter({ value, onChange }) {
  const { t } = useTranslation();
  const getLabel = (category) => t(`wallet.history.categories.${category}`);
  return (
    <SheetFilter
      Sheet={OptionSheet}
      title={t('wallet.history.categoryTitle')}
      options={Object.entries(ICONS_BY_CATEGORY).map(([category, icon]) => ({
        value: category,
        label: getLabel(category),
        icon,
      }))}
      placeholder={t('wallet.history.allCategories')}
      valueLabel={value && getLabel(value)}
      onChange={onChange}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
  activeChip: { backgroundColor: colors.accentTint },
}));
