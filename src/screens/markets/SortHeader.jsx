import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { CHANGE_COLUMN_WIDTH, COLUMN_GAP } from '../../components/market/MarketRow';
import { GUTTER } from '../../theme';

const HIT_SLOP = { top: 8, bottom: 8, left: 4, right: 4 };

function SortButton({ field, sort, onSort, style }) {
  const { t } = useTranslation();
  const isActive = sort.field === field;
  const column = t(`markets.sortFields.${field}`);
  return (
    <Touchable
      aria-label={t(`markets.sort.${isActive ? sort.direction : 'none'}`, { column })}
      hitSlop={HIT_SLOP}
      style={[styles.button, style]}
      onPress={() => onSort(field)}
    >
      <AppText
        variant="micro"
        weight={isActive ? 'semibold' : 'regular'}
        color={isActive ? 'text' : 'textMuted'}
        style={styles.label}
      >
        {column}
      </AppText>
      {isActive && <Icon icon={sort.direction === 'asc' ? ArrowUp : ArrowDown} size={11} />}
    </Touchable>
  );
}

export function SortHeader({ sort, onSort }) {
  return (
    <View style={styles.header}>
      <SortButton field="name" sort={sort} onSort={onSort} />
      <AppText aria-hidden variant="micro" color="textMuted" style={styles.separator}>
        /
      </AppText>
      <SortButton field="quoteVolume" sort={sort} onSort={onSort} />
      <SortButton field="lastPrice" sort={sort} onSort={onSort} style={styles.price} />
      <SortButton field="changePct" sort={sort} onSort={onSort} style={styles.change} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 28 },
  label: { flexShrink: 1 },
  separator: { paddingHorizontal: 3 },
  price: { marginLeft: 'auto', paddingLeft: COLUMN_GAP },
  change: { justifyContent: 'flex-end', minWidth: CHANGE_COLUMN_WIDTH, marginLeft: COLUMN_GAP },
});
