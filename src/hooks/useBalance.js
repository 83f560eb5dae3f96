import { useSelector } from 'react-redux';
import { useListBalancesQuery } from '../api';
import { selectIsSignedIn } from '../store/sessionSlice';

const UNKNOWN_BALANCE = { available: undefined, locked: undefined };
const ZERO_BALANCE = { available: '0', locked: '0' };

/** Returns the query of the trader's non-zero balances. It is skipped for a visitor. */
export function useBalancesQuery(options) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return useListBalancesQuery(undefined, { skip: !isSignedIn, ...options });
}

function findBalance(balances, asset) {
  if (!balances || !asset) {
    return UNKNOWN_BALANCE;
  }
  const { available, locked } = balances.find((balance) => balance.asset === asset) ?? ZERO_BALANCE;
  return { available, locked };
}

/** Returns `{ available, locked }` for `asset`. Both are undefined while loading and for a visitor. */
export function useBalance(asset) {
  const { available, locked } = useBalancesQuery({
    selectFromResult: ({ currentData }) => findBalance(currentData?.items, asset),
  });
  return { available, locked };
}
