import { useGetAccountQuery } from '../../../api';
import { useAccount } from '../../../hooks/useAccount';

const POLLING_INTERVAL_MS = 30_000;

/** Returns the end of the withdrawal hold, if there is one. No frame reports its end, so it is polled. */
export function useWithdrawalHold() {
  const holdUntil = useAccount().account?.withdrawalHoldUntil;
  useGetAccountQuery(undefined, {
    skip: !holdUntil,
    refetchOnMountOrArgChange: true,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return holdUntil;
}
