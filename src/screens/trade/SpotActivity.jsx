import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextTabs } from '../../components';
import { RecentTrades } from '../../components/market/RecentTrades';
import { useOpenOrders } from '../../hooks/useTradingQueries';
import { appendItemCount } from '../orders/appendItemCount';
import { HistoryButton } from '../orders/HistoryButton';
import { OpenOrdersPreview } from '../orders/OpenOrdersPreview';

export const SpotActivity = memo(function SpotActivity({ market }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('orders');
  const ordersQuery = useOpenOrders('spot');
  return (
    <>
      <TextTabs
        options={[
          { value: 'orders', label: appendItemCount(t('trade.openOrders'), ordersQuery) },
          { value: 'trades', label: t('trade.recentTrades') },
        ]}
        value={section}
        onChange={setSection}
        accessory={<HistoryButton section="history" />}
      />
      {section === 'orders' ? <OpenOrdersPreview kind="spot" /> : <RecentTrades market={market} />}
    </>
  );
});
