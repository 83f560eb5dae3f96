import { Decimal } from '@daric/trading-rules/decimal';
import { hex } from '@scure/base';
import { RawTx } from '@scure/btc-signer';
import { assertFeeWithinLimit } from '../assertions.js';
import { SigningDeferredError } from '../chainGateway.js';
import { RPC_ERROR_CODES } from './createRpcCaller.js';

const SATOSHIS_PER_COIN = 1e8;
const CHANGE_OUTPUT_INDEX = 1;

// BIP 125: a sequence below 0xfffffffe allows replacement by fee.
const REPLACEABLE_SEQUENCE = 0xfffffffd;

const toSatoshis = (amount) => BigInt(Decimal(amount).times(SATOSHIS_PER_COIN).toString());
const decodeTransaction = (rawTransaction) => RawTx.decode(hex.decode(rawTransaction));

function listSpentOutpoints({ rawTransaction }) {
  return decodeTransaction(rawTransaction).inputs.map(
    ({ txid, index }) => `${hex.encode(txid)}:${index}`,
  );
}

export function createBitcoinSigner(callRpc, { maxFee, signMethod, minChange }) {
  /** Returns null if the wallet cannot sign every input. */
  async function signTransaction({ version, lockTime, inputs, outputs }, fee) {
    const unsignedInputs = inputs.map((input) => ({
      ...input,
      sequence: REPLACEABLE_SEQUENCE,
      finalScriptSig: new Uint8Array(),
    }));
    const unsignedBytes = RawTx.encode({
      version,
      lockTime,
      segwitFlag: false,
      inputs: unsignedInputs,
      outputs,
    });
    const { hex: rawTransaction, complete: isComplete } = await callRpc(
      signMethod,
      hex.encode(unsignedBytes),
    );
    if (!isComplete) {
      return null;
    }
    const { txid } = await callRpc('decoderawtransaction', rawTransaction);
    return { txHash: txid, rawTransaction, fee: fee.toString() };
  }

  /**
   * Locks the outputs that stored transactions spend, and unconfirmed ones: a transaction that
   * spends those becomes invalid when its parent is replaced.
   */
  async function lockUnsafeOutputs(pendingTransactions) {
    const reservedOutpoints = new Set(pendingTransactions.flatMap(listSpentOutpoints));
    const unspentOutputs = await callRpc('listunspent', 0);
    const unsafeOutputs = unspentOutputs
      .filter(
        ({ txid, vout, confirmations }) =>
          Number(confirmations) < 1 || reservedOutpoints.has(`${txid}:${vout}`),
      )
      .map(({ txid, vout }) => ({ txid, vout: Number(vout) }));
    await callRpc('lockunspent', false, unsafeOutputs);
  }

  async function fundPayment({ address, amount }, pendingTransactions) {
    const unfundedTransaction = await callRpc('createrawtransaction', [], { [address]: amount });
    try {
      await lockUnsafeOutputs(pendingTransactions);
      return await callRpc('fundrawtransaction', unfundedTransaction, {
        changePosition: CHANGE_OUTPUT_INDEX,
      });
    } catch (error) {
      if ([RPC_ERROR_CODES.walletError, RPC_ERROR_CODES.insufficientFunds].includes(error.code)) {
        throw new SigningDeferredError(
          `The hot wallet lacks confirmed funds or a fee estimate for amount=${amount}`,
        );
      }
      throw error;
    } finally {
      await callRpc('lockunspent', true);
    }
  }

  return {
    async signWithdrawal(withdrawal, pendingTransactions) {
      const { hex: fundedTransaction, fee } = await fundPayment(withdrawal, pendingTransactions);
      assertFeeWithinLimit(fee, maxFee);
      const signedTransaction = await signTransaction(decodeTransaction(fundedTransaction), fee);
      if (!signedTransaction) {
        throw new SigningDeferredError(`method=${signMethod} did not sign every input`);
      }
      return signedTransaction;
    },

    /** Doubles the fee at the expense of the change. The inputs stay the same. */
    async signReplacement({ rawTransaction, fee }) {
      const transaction = decodeTransaction(rawTransaction);
      const change = transaction.outputs[CHANGE_OUTPUT_INDEX];
      const doubledFee = Decimal(fee).times(2);
      const changeAmount = change ? change.amount - toSatoshis(fee) : 0n;
      if (doubledFee.gt(maxFee) || changeAmount < toSatoshis(minChange)) {
        return null;
      }
      const outputs = transaction.outputs.with(CHANGE_OUTPUT_INDEX, {
        ...change,
        amount: changeAmount,
      });
      return signTransaction({ ...transaction, outputs }, doubledFee);
    },
  };
}
