import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../navigation/routeNames';
import { kycPromptOpened } from '../store/kycPromptSlice';
import { useAccount } from './useAccount';

function getRestriction({ isSignedIn, account }) {
  if (!isSignedIn) {
    return 'visitor';
  }
  if (account?.frozenAt) {
    return 'frozen';
  }
  // An account that has not loaded passes: the server applies the same rules.
  return account && account.kycStatus !== 'verified' ? 'unverified' : null;
}

/**
 * `restriction` tells why the user cannot trade, convert or withdraw: 'visitor', 'unverified', 'frozen'
 * or null. `guardAction(action)` returns a handler that explains the restriction instead of acting.
 */
export function useMoneyActionGate() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const restriction = getRestriction(useAccount());

  function guardAction(action) {
    if (restriction === 'visitor') {
      return () => navigation.navigate(ROUTES.welcome);
    }
    return restriction ? () => dispatch(kycPromptOpened()) : action;
  }

  return { restriction, guardAction };
}
