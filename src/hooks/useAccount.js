import { useSelector } from 'react-redux';
import { useGetAccountQuery } from '../api';
import { selectIsSignedIn } from '../store/sessionSlice';

/** `account` is the API's User. It is undefined for a visitor, and until it has loaded. */
export function useAccount() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useGetAccountQuery(undefined, { skip: !isSignedIn });
  return { account: query.currentData, isSignedIn, query };
}
