import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextTabs } from '../../components';
import { useOpenOrders, useOpenPositions } from '../../hooks/useTradingQueries';
import { appendItemCount } from '../orders/appendItemCount';
import { HistoryButton } from '../orders/HistoryButton';
import { OpenOrdersPreview } from '../orders/OpenOrdersPreview';
import { PositionList } from './PositionList';

export const FuturesActivity = memo(function FuturesActivity({ market }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('positions');
  const positionsQuery = useOpenPositions();
  const ordersQuery = useOpenOrders('futures');
  return (
    <>
      <TextTabs
        options={[
          { value: 'positions', label: appendItemCount(t('futures.positions'), positionsQuery) },
          { value: 'orders', label: appendItemCount(t('trade.openOrders'), ordersQuery) },
        ]}
        value={section}
        onChange={setSection}
        accessory={<HistoryButton section={section === 'positions' ? 'positions' : 'history'} />}
      />
      {section === 'positions' ? (
        <PositionList firstSymbol={market.symbol} />
      ) : (
        <OpenOrdersPreview kind="futures" />
      )}
    </>
  );
});
