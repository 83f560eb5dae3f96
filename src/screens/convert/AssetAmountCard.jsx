import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  ErrorText,
  Icon,
  TextButton,
  Touchable,
  useFieldStyles,
} from '../../components';
import { AssetSheet } from '../../components/AssetSheet';
import { CoinIcon } from '../../components/CoinIcon';
import { useBalance } from '../../hooks/useBalance';
import { useFittingFontSize } from '../../hooks/useFittingFontSize';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, HEIGHTS, TEXT_VARIANTS } from '../../theme';

const AMOUNT_VARIANTS = ['largeTitle', 'title', 'headline', 'body', 'micro'];
const MAX_FONT_SIZE = TEXT_VARIANTS[AMOUNT_VARIANTS[0]].fontSize;

const findFittingVariant = (fontSize) =>
  AMOUNT_VARIANTS.find((variant) => TEXT_VARIANTS[variant].fontSize <= fontSize) ??
  AMOUNT_VARIANTS.at(-1);

/**
 * One side of a conversion: its asset picker, its available balance and its amount.
 * @param {(variant: string) => object} props.renderAmount Gets the variant that fits `amountLength`.
 */
export function AssetAmountCard({
  label,
  sheetTitle,
  asset,
  amountLength,
  renderAmount,
  error,
  isFocused,
  isDisabled,
  onChangeAsset,
  onMax,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { formatQty } = useFormatters();
  const { available } = useBalance(asset);
  const [fontSize, onLayout] = useFittingFontSize(amountLength, MAX_FONT_SIZE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card
      style={[styles.card, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}
    >
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" align="right" isNumeric style={styles.fill}>
          {t('convert.available', { amount: formatQty(available, asset) })}
        </AppText>
        {onMax && (
          <TextButton
            label={t('convert.max')}
            variant="caption"
            isDisabled={isDisabled || available === undefined}
            onPress={() => onMax(available)}
          />
        )}
      </View>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${asset}`}
          disabled={isDisabled}
          style={[styles.row, styles.picker]}
          onPress={() => setIsSheetOpen(true)}
        >
          <CoinIcon asset={asset} size={32} />
          <AppText variant="headline">{asset}</AppText>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
        <View style={styles.amount} onLayout={onLayout}>
          {renderAmount(findFittingVariant(fontSize))}
        </View>
      </View>
      <ErrorText message={error} style={styles.error} />
      <AssetSheet
        isOpen={isSheetOpen}
        title={sheetTitle}
        value={asset}
        onChange={onChangeAsset}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 6, paddingTop: 17, paddingBottom: 11, borderWidth: 1, borderColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  picker: { minHeight: HEIGHTS.touchTarget },
  amount: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // Clears the flip button, which overlaps the card's edge.
  error: { marginBottom: 10 },
}));
