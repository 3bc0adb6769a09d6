import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePhonesStore } from '@/store/phonesStore';
import { useServices } from './useServices';

/** Returns the signed-in phones, and refetches them whenever the calling screen gains focus. */
export function usePhones() {
  const { account } = useServices();
  useFocusEffect(useCallback(() => void account.refreshPhones(), [account]));
  return usePhonesStore();
}
