import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppScope } from './useScopes.ts';

/** Opens Import when another app shares files. That screen then takes them. */
export function useIncomingShares(): void {
  const { files } = useAppScope().device;
  const navigation = useNavigation();
  useEffect(
    () => files.subscribeToShares(() => navigation.navigate('Import', undefined, { pop: true })),
    [files, navigation],
  );
}
