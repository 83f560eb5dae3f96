import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refetch` when the screen gains focus, for data that is kept current only while focused. */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
