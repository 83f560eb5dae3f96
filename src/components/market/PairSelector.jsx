import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HEIGHTS } from '../../theme';
import { formatPairName } from '../../utils/formatPairName';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { PairSheet } from './PairSheet';

/** The name of `market` as a button that opens the pair sheet. */
export function PairSelector({ market, variant = 'title', hasBadge = true, onSelect }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pair = formatPairName(market.symbol);
  return (
    <>
      <Touchable
        aria-label={t('markets.changePair', { pair })}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText
          variant={variant}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {pair}
        </AppText>
        {hasBadge && market.kind === 'futures' && <Badge label={t('markets.perpetual')} />}
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <PairSheet
        isOpen={isSheetOpen}
        kind={market.kind}
        selectedSymbol={market.symbol}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: HEIGHTS.touchTarget,
  },
  name: { flexShrink: 1 },
});
