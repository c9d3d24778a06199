import NetInfo from '@react-native-community/netinfo';
import { networkMonitor } from '../../../app/services/device/networkMonitor.ts';
import { setAppState } from '../../support/userActions.ts';

it('reads the network state again when the app returns to the foreground', async () => {
  networkMonitor.subscribe(() => {});
  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
