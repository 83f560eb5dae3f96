import { ChainConfigError } from '../../chains/chainGateway.js';
import { findNewestDepositAddress } from '../deposits/depositAddressRepository.js';

/** Checks the settings of `gateway` against its node, and its keys against an issued deposit address. */
export async function verifyGateway(db, gateway, networkCode) {
  try {
    await gateway.verifyNode?.(await findNewestDepositAddress(db, networkCode));
  } catch (error) {
    throw error instanceof ChainConfigError
      ? new ChainConfigError(`${error.message} on network=${networkCode}`)
      : error;
  }
}
