import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppScope, useSessionStore } from '../../hooks/useScopes.ts';
import type { AuthNavigation } from '../../navigation/authRouteParams.ts';
import { Button } from '../Button.tsx';

/** Opens the Server screen, and names the selected server unless it is the build's own. */
export function ServerLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<AuthNavigation>();
  const { defaultServerUrl } = useAppScope().device;
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const label =
    serverUrl && serverUrl !== defaultServerUrl
      ? t('auth.selectedServer', { host: new URL(serverUrl).host })
      : t('auth.useOwnServer');
  return (
    <Button
      label={label}
      icon={Server}
      variant="quiet"
      onPress={() => navigation.navigate('Server')}
    />
  );
}
