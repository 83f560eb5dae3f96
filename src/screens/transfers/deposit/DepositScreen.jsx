import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../../components';
import { resolveNetwork } from '../networks';
import { TransferAssetStep } from '../TransferAssetStep';
import { TransferHeader } from '../TransferHeader';
import { DepositAddressStep } from './DepositAddressStep';
import { DepositNetworkStep } from './DepositNetworkStep';

function DepositSteps({ asset }) {
  const [networkCode, setNetworkCode] = useState(null);
  const network = resolveNetwork(asset, 'deposit', networkCode);
  return network ? (
    <DepositAddressStep asset={asset} network={network} onChangeNetwork={setNetworkCode} />
  ) : (
    <DepositNetworkStep asset={asset} onSelect={setNetworkCode} />
  );
}

export function DepositScreen() {
  const symbol = useRoute().params?.asset;
  return (
    <Screen>
      <TransferHeader type="deposit" symbol={symbol} />
      <TransferAssetStep type="deposit" symbol={symbol}>
        {(asset) => <DepositSteps key={asset.symbol} asset={asset} />}
      </TransferAssetStep>
    </Screen>
  );
}
