import { api } from '../../../api';
import { storeAccount } from '../../../store/sessionActions';
import { deletePinVerifier, savePinVerifier } from './pinVerifier';

/** Sends a request that sets `body.pin`, and keeps this device's verifier in step. Resolves with its result. */
const sendNewPin =
  (endpoint, body) =>
  async (dispatch, getState, { services: { secureStorage, crashReporter } }) => {
    // If the reply is lost, the old PIN must not keep unlocking: without a verifier, the server decides.
    await deletePinVerifier(secureStorage).catch(crashReporter.captureError);
    const result = await dispatch(endpoint.initiate({ body }, { track: false }));
    if (result.data) {
      await savePinVerifier(secureStorage, body.pin).catch(crashReporter.captureError);
      dispatch(storeAccount(result.data));
    }
    return result;
  };

/** Sets the first PIN, or changes it given `currentPin`. */
export const setPin = ({ pin, currentPin }) =>
  sendNewPin(api.endpoints.setPin, { pin, currentPin });

export const resetPin = ({ pin, code }) => sendNewPin(api.endpoints.resetPin, { pin, code });
