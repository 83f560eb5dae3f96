import { calculateWithdrawalTotal } from '@daric/trading-rules/withdrawals';
import { findNetwork } from '../networkRepository.js';

/** Enqueues the e-mail `template` about an intent or a withdrawal. */
export async function enqueueWithdrawalMail({ services }, client, { template, withdrawal, code }) {
  const { userId, asset, amount, fee, address, memo, txHash } = withdrawal;
  const network = await findNetwork(client, withdrawal.network);
  await services.mail.enqueueMail(client, {
    userId,
    template,
    values: {
      networkName: network.name,
      networkCode: network.code,
      total: calculateWithdrawalTotal(withdrawal).toString(),
      asset,
      amount,
      fee,
      address,
      memo,
      txHash,
      code,
    },
  });
}
