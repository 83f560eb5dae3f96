import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorCode, getErrorMessage, useForfeitDustMutation } from '../../../api';
import { sendApiRequest } from '../../../api/baseQuery';
import { useServices } from '../../../services/ServicesContext';
import { signedOut } from '../../../store/sessionSlice';

// Not a mutation: the socket can close before the reply arrives, and that sign-out aborts mutations.
const sendDeletionRequest = () => (dispatch, getState, extra) =>
  sendApiRequest(
    { url: '/account/deletion', method: 'POST' },
    { dispatch, getState, extra, signal: new AbortController().signal },
  );

/** The state of the deletion sheet. `dustBlocker` is the balance whose forfeit awaits confirmation. */
export function useDeletionRequest() {
  const { t } = useTranslation();
  const { toast } = useServices();
  const dispatch = useDispatch();
  const [isRequesting, setIsRequesting] = useState(false);
  const [sendForfeit, forfeit] = useForfeitDustMutation();
  const [blockers, setBlockers] = useState([]);
  const [dustBlocker, setDustBlocker] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  function selectDustBlocker(blocker) {
    setDustBlocker(blocker);
    setErrorMessage(null);
  }

  async function requestDeletion() {
    setErrorMessage(null);
    setIsRequesting(true);
    const { error } = await dispatch(sendDeletionRequest());
    setIsRequesting(false);
    if (getErrorCode(error) === 'deletion_blocked') {
      setBlockers(error.data.blockers);
    } else if (error) {
      setErrorMessage(getErrorMessage(t, error));
    } else {
      toast.showMessage(t('profile.deletion.requested'));
      dispatch(signedOut());
    }
  }

  async function forfeitDust() {
    const { error } = await sendForfeit({
      body: { asset: dustBlocker.asset, amount: dustBlocker.amount },
    });
    if (error) {
      setErrorMessage(getErrorMessage(t, error));
    } else {
      toast.showMessage(t('profile.deletion.forfeit.done'));
      setBlockers(blockers.filter((blocker) => blocker !== dustBlocker));
      selectDustBlocker(null);
    }
  }

  const isBusy = isRequesting || forfeit.isLoading;
  return {
    blockers,
    dustBlocker,
    isBusy,
    errorMessage,
    requestDeletion,
    selectDustBlocker,
    forfeitDust,
  };
}
