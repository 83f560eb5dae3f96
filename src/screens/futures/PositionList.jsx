import sortBy from 'lodash/sortBy';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components';
import { useOpenPositions } from '../../hooks/useTradingQueries';
import { GUTTER } from '../../theme';
import { ActivityContent } from '../orders/ActivityContent';
import { ClosePositionSheet } from './ClosePositionSheet';
import { ExitPricesSheet } from './ExitPricesSheet';
import { MarginSheet } from './MarginSheet';
import { PositionCard } from './PositionCard';

const CARDS_PER_PAGE = 20;
const SHEETS_BY_ACTION = {
  margin: MarginSheet,
  exitPrices: ExitPricesSheet,
  close: ClosePositionSheet,
};

/** The open positions, those of `firstSymbol` first, and the sheets that act on them. */
export function PositionList({ firstSymbol }) {
  const { t } = useTranslation();
  const query = useOpenPositions();
  const [cardCount, setCardCount] = useState(CARDS_PER_PAGE);
  // It keeps the position, so that a sheet can show its result after the position has ended.
  const [selection, setSelection] = useState(null);
  const ActionSheet = SHEETS_BY_ACTION[selection?.action];

  return (
    <>
      <ActivityContent
        query={query}
        icon={ChartCandlestick}
        emptyTitle={t('futures.noPositions')}
        visitorTitle={t('futures.visitorTitle')}
      >
        {(positions) =>
          sortBy(positions, (position) => position.symbol !== firstSymbol)
            .slice(0, cardCount)
            .map((position) => (
              <PositionCard key={position.id} position={position} onSelectAction={setSelection} />
            ))
        }
      </ActivityContent>
      {query.items?.length > cardCount && (
        <TextButton
          label={t('futures.showMore')}
          style={styles.showMore}
          onPress={() => setCardCount(cardCount + CARDS_PER_PAGE)}
        />
      )}
      {selection && (
        <ActionSheet
          market={selection.market}
          position={
            query.items?.find(({ id }) => id === selection.position.id) ?? selection.position
          }
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ showMore: { alignSelf: 'center', margin: GUTTER } });
