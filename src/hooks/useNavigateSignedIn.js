import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../navigation/routeNames';
import { selectIsSignedIn } from '../store/sessionSlice';

/** Returns a `navigate` function for private screens, which leads a visitor to sign-in instead. */
export function useNavigateSignedIn() {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (routeName, params) =>
    isSignedIn ? navigation.navigate(routeName, params) : navigation.navigate(ROUTES.welcome);
}
