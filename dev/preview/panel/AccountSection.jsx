import { parseDecimalInput } from '@daric/trading-rules/parseDecimalInput';
import { useState } from 'react';
import { selectToken } from '../../../src/store/sessionSlice';
import { callServer } from './callServer';

const NETWORKS_BY_ASSET = { USDT: 'ERC20', BTC: 'BTC', ETH: 'ERC20', XRP: 'XRP', DOGE: 'DOGE' };

async function approveVerification(token) {
  const { email } = await callServer('/account', { token });
  await callServer('/dev/kyc', { body: { email, kycStatus: 'verified' } });
  return `${email} is verified.`;
}

async function sendDeposit(token, { asset, amountText }) {
  const { value: amount, errorCode } = parseDecimalInput(amountText, {
    decimalSeparator: '.',
    isPasted: true,
  });
  if (errorCode) {
    throw new Error(`amount=${amountText} was refused: ${errorCode}`);
  }
  const network = NETWORKS_BY_ASSET[asset];
  const { address, memo } = await callServer(`/deposit-address?asset=${asset}&network=${network}`, {
    token,
  });
  await callServer('/dev/deposits', { body: { asset, network, address, memo, amount } });
  return `Sent ${amount} ${asset}. It confirms within 5 seconds.`;
}

export function AccountSection({ getPhoneWindow }) {
  const [statusText, setStatusText] = useState('');

  async function runAsTrader(action, options) {
    const token = selectToken(getPhoneWindow().daricRuntime.store.getState());
    setStatusText(
      token
        ? await action(token, options).catch((error) => error.message)
        : 'Sign in on the phone first.',
    );
  }

  function handleSubmit(event) {
    event.preventDefault();
    runAsTrader(sendDeposit, Object.fromEntries(new FormData(event.target)));
  }

  return (
    <section>
      <h2>Signed-in account</h2>
      <button onClick={() => runAsTrader(approveVerification)}>Approve verification</button>
      <form onSubmit={handleSubmit}>
        <input name="amountText" aria-label="Deposit amount" defaultValue="10000" required />
        <select name="asset" aria-label="Deposit asset">
          {Object.keys(NETWORKS_BY_ASSET).map((asset) => (
            <option key={asset}>{asset}</option>
          ))}
        </select>
        <button>Send a deposit</button>
      </form>
      <p role="status">{statusText}</p>
    </section>
  );
}
