import { Decimal } from '@daric/trading-rules/decimal';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { ChainConfigError, SigningDeferredError } from '../../../src/chains/chainGateway.js';
import { getAddressFormat, parseAddress } from '../../../src/wallet/addresses/parseAddress.js';
import { startAnvil } from '../../support/chains/startAnvil.js';
import { startFakeChain } from '../../support/chains/startFakeChain.js';
import { startLitecoind } from '../../support/chains/startLitecoind.js';
import { startXrpStandIn } from '../../support/chains/startXrpStandIn.js';
import { createGateways, mineUntilFinished } from '../../support/chains/testChain.js';
import { startTestServer } from '../../support/startTestServer.js';
import { expectReconciled } from '../../support/trading.js';
import {
  getBalance,
  getDepositAddress,
  requestWithdrawal,
  TEST_PIN,
} from '../../support/transfers.js';

const GATEWAY_CASES = [
  {
    title: 'the fake chain',
    asset: 'USDT',
    startChain: () => startFakeChain({ network: 'TRC20' }),
    isFake: true,
  },
  { title: 'ETH on anvil', asset: 'ETH', startChain: startAnvil },
  { title: 'USDT on anvil', asset: 'USDT', startChain: startAnvil },
  {
    title: 'BNB on anvil without traces',
    asset: 'BNB',
    startChain: () => startAnvil({ network: 'BEP20' }),
    variables: { BEP20_TRACE_CALLS: 'false' },
  },
  { title: 'LTC on litecoind', asset: 'LTC', startChain: startLitecoind },
  { title: 'XRP on a stand-in', asset: 'XRP', startChain: startXrpStandIn },
];

describe.each(GATEWAY_CASES)(
  'the gateway of $title',
  ({ asset, startChain, variables, isFake }) => {
    let chain;
    let gateway;
    let nextAddressIndex = 1000;

    const createDepositAddress = () => gateway.createDepositAddress(nextAddressIndex++);
    const buildWithdrawal = async (amount) => ({
      asset,
      address: await chain.createRecipient(),
      memo: null,
      amount,
    });

    async function fundHotWallet(amount) {
      const recipient = chain.hotWalletAddress
        ? { address: chain.hotWalletAddress }
        : await createDepositAddress();
      await chain.sendPayment({ ...recipient, asset, amount });
      await chain.mineBlocks(1);
    }

    beforeAll(async () => {
      chain = await startChain();
      gateway = chain.gateway ?? createGateways(chain, variables)[chain.network];
      await chain.fundGas?.();
      // Separate payments give a Bitcoin wallet separate outputs.
      await fundHotWallet('20');
      await fundHotWallet('20');
    });
    afterAll(async () => {
      await gateway.close?.();
      await chain.stop();
    });

    test('creates a different deposit destination for each index', async () => {
      expect(await createDepositAddress()).not.toEqual(await createDepositAddress());
    });

    test("creates deposit addresses in the parser's canonical form", async () => {
      const { address } = await createDepositAddress();
      const format = getAddressFormat(
        { asset, network: chain.network },
        { ...gateway.addressOptions, blockedAddresses: [] },
      );
      expect(parseAddress(address, format).address).toBe(address);
    });

    test('keeps the hash of a block as the tip advances', async () => {
      const height = await gateway.getTipHeight();
      const hash = await gateway.getBlockHash(height);
      await chain.mineBlocks(2);

      expect(await gateway.getTipHeight()).toBe(height + 2);
      expect(await gateway.getBlockHash(height)).toBe(hash);
      expect(await gateway.getBlockHash(height + 1)).not.toBe(hash);
    });

    test('lists a payment, with its exact amount, only in the range of its block', async () => {
      const payment = { ...(await createDepositAddress()), asset, amount: '1.000001' };
      const blockHeight = (await gateway.getTipHeight()) + 1;
      const txHash = await chain.sendPayment(payment);
      await chain.mineBlocks(2);
      const listBlockPayments = (height) =>
        gateway.listPayments({ fromHeight: height, toHeight: height });

      expect(await listBlockPayments(blockHeight)).toEqual([
        { ...payment, txHash, blockHeight, outputIndex: expect.any(Number) },
      ]);
      expect(await listBlockPayments(blockHeight - 1)).not.toContainEqual(
        expect.objectContaining({ txHash }),
      );
      expect(await listBlockPayments(blockHeight + 1)).toEqual([]);
    });

    test('pays nothing for a withdrawal that is only signed', async () => {
      const withdrawal = await buildWithdrawal('2');
      const transaction = await gateway.signWithdrawal(withdrawal, []);
      await chain.mineBlocks(1);

      expect(await gateway.findOutcome(transaction)).toBeNull();
      expect(await chain.getBalance(withdrawal)).toBe('0');
    });

    test('pays once for a stored transaction that is broadcast twice', async () => {
      const withdrawal = await buildWithdrawal('2.000001');
      const transaction = JSON.parse(JSON.stringify(await gateway.signWithdrawal(withdrawal, [])));
      const blockHeight = (await gateway.getTipHeight()) + 1;
      await gateway.broadcastTransaction(transaction);
      await gateway.broadcastTransaction(transaction);
      await chain.mineBlocks(1);

      expect(await gateway.findOutcome(transaction)).toEqual({ status: 'succeeded', blockHeight });
      expect(await chain.getBalance(withdrawal)).toBe('2.000001');
    });

    test('pays both of two equal withdrawals that are signed before either is broadcast', async () => {
      const withdrawal = await buildWithdrawal('3');
      const first = await gateway.signWithdrawal(withdrawal, []);
      const second = await gateway.signWithdrawal(withdrawal, [first]);
      await gateway.broadcastTransaction(first);
      await gateway.broadcastTransaction(second);
      await chain.mineBlocks(1);

      expect(await chain.getBalance(withdrawal)).toBe('6');
    });

    describe.skipIf(isFake)('with real keys', () => {
      test('reports a payment in the hot wallet balance', async () => {
        const previousBalance = await gateway.getHotWalletBalance(asset);
        await fundHotWallet('1.5');
        expect(await gateway.getHotWalletBalance(asset)).toBe(
          Decimal(previousBalance).plus('1.5').toString(),
        );
      });

      test('defers a withdrawal above the hot wallet balance', async () => {
        await expect(gateway.signWithdrawal(await buildWithdrawal('1000'), [])).rejects.toThrow(
          SigningDeferredError,
        );
      });

      test('refuses an issued address that its keys do not own', async () => {
        await expect(
          gateway.verifyNode({ address: await chain.createRecipient(), addressIndex: 1 }),
        ).rejects.toThrow(ChainConfigError);
      });
    });

    test('carries a deposit and its withdrawal through the server', async () => {
      const { network } = chain;
      const server = await startTestServer({ chainGateways: { [network]: gateway } });
      onTestFinished(() => server.stop());
      const trader = await server.createTestUser({ pin: TEST_PIN });
      await server.services.wallet.setReviewThreshold(asset, '100');

      await chain.sendPayment({
        ...(await getDepositAddress(trader, { asset, network })),
        asset,
        amount: '100',
      });
      await mineUntilFinished(chain, trader, 'deposit');
      // The hot wallet held less than this before the deposit.
      const withdrawal = await buildWithdrawal('90');
      await requestWithdrawal(server, trader, { ...withdrawal, network });
      const { fee } = await mineUntilFinished(chain, trader, 'withdrawal');

      expect(await chain.getBalance(withdrawal)).toBe('90');
      expect(await getBalance(trader, asset)).toEqual({
        available: Decimal(10).minus(fee).toString(),
        locked: '0',
      });
      await expectReconciled(server);
    });
  },
);
