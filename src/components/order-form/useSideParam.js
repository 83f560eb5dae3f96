import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Passes the route's `side` param to `setSide` once, and clears it. */
export function useSideParam(setSide) {
  const navigation = useNavigation();
  const side = useRoute().params?.side;
  useEffect(() => {
    if (side) {
      setSide(side);
      navigation.setParams({ side: undefined });
    }
  }, [navigation, setSide, side]);
}
