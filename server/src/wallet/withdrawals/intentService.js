import { randomBytes, randomUUID } from 'node:crypto';
import { CODE_TTL_MS } from '@daric/trading-rules/credentials';
import { Decimal } from '@daric/trading-rules/decimal';
import {
  findWithdrawalViolation,
  getWithdrawalDecimals,
  parseDestinationTag,
} from '@daric/trading-rules/withdrawals';
import { assertCanMoveFunds } from '../../auth/permissions.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/ApiError.js';
import { listBalances } from '../../ledger/ledgerRepository.js';
import { getAddressFormat, parseAddress } from '../addresses/parseAddress.js';
import { parsePaymentUri } from '../addresses/parsePaymentUri.js';
import { getAvailableNetwork } from '../networkAvailability.js';
import { enqueueWithdrawalMail } from './enqueueWithdrawalMail.js';
import { deleteUnconfirmedIntents, insertIntent } from './intentRepository.js';

const INTENT_RATE_LIMIT = {
  name: 'withdrawal_intent',
  durationSeconds: 3600,
  perAccount: 20,
  perAddress: 100,
};
const EXPIRED_INTENT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** The key that binds an e-mail code to one intent. */
export const getCodeKey = (intentId) => `withdrawal:${intentId}`;

function resolveMemo(memoText, embeddedMemo, { network, usesMemo }) {
  if (!memoText?.trim()) {
    return embeddedMemo;
  }
  if (!usesMemo) {
    throw new ApiError(422, 'invalid_memo', `network=${network} takes no memo`);
  }
  const memo = parseDestinationTag(memoText);
  if (memo === null) {
    throw new ApiError(422, 'invalid_memo', 'memo is not an unsigned 32-bit integer');
  }
  if (embeddedMemo !== null && memo !== embeddedMemo) {
    throw new ApiError(422, 'invalid_memo', 'memo differs from the tag in the X-address');
  }
  return memo;
}

export function createIntentService(context) {
  const { pool, clock, chainGateways, services } = context;
  const getFormat = (rules) => getAddressFormat(rules, chainGateways[rules.network].addressOptions);

  async function assertValidAmount(userId, amount, rules) {
    const { asset, minWithdraw, withdrawFee } = rules;
    const balances = await listBalances(pool, userId);
    const available = balances.find((balance) => balance.asset === asset)?.available ?? '0';
    const violation = findWithdrawalViolation({ amount, available }, rules);
    if (violation) {
      const decimals = getWithdrawalDecimals(rules);
      throw new ApiError(
        422,
        violation,
        `amount=${amount} must be from minWithdraw=${minWithdraw} to available=${available} minus withdrawFee=${withdrawFee}, with at most decimals=${decimals}`,
        { asset, minWithdraw, decimals },
      );
    }
  }

  return {
    async parseRecipient({ asset, network, addressOrUri }) {
      return parsePaymentUri(
        addressOrUri,
        getFormat(await getAvailableNetwork(context, { asset, network })),
      );
    },

    async createWithdrawalIntent(session, request, clientAddress) {
      const { userId } = session;
      assertCanMoveFunds(session);
      if (request.isDeviceRooted) {
        throw new ApiError(
          422,
          'device_rooted',
          'Withdrawals are refused when isDeviceRooted=true',
        );
      }
      await services.auth.assertNoWithdrawalHold(pool, userId);
      const rules = await getAvailableNetwork(context, request, 'withdrawEnabled');
      const recipient = parseAddress(request.address, getFormat(rules));
      const memo = resolveMemo(request.memo, recipient.memo, rules);
      await assertValidAmount(userId, request.amount, rules);
      await services.rateLimits.consumeRateLimit(INTENT_RATE_LIMIT, {
        account: userId,
        address: clientAddress,
      });

      const id = randomUUID();
      const intent = {
        id,
        userId,
        asset: rules.asset,
        network: rules.network,
        address: recipient.address,
        memo,
        amount: Decimal(request.amount).toString(),
        fee: rules.withdrawFee,
        challenge: `withdrawal:${id}:${randomBytes(24).toString('base64url')}`,
        expiresAt: new Date(clock.now().getTime() + CODE_TTL_MS).toISOString(),
      };
      await runTransaction(pool, async (client) => {
        await insertIntent(client, intent);
        const code = await services.auth.issueEmailCode(client, getCodeKey(id));
        await enqueueWithdrawalMail(context, client, {
          template: memo === null ? 'transfers.withdrawalCode' : 'transfers.withdrawalCodeWithTag',
          withdrawal: intent,
          code,
        });
      });
      return { id, challenge: intent.challenge, fee: intent.fee, expiresAt: intent.expiresAt };
    },

    deleteExpiredIntents() {
      return deleteUnconfirmedIntents(
        pool,
        new Date(clock.now().getTime() - EXPIRED_INTENT_RETENTION_MS),
      );
    },
  };
}
