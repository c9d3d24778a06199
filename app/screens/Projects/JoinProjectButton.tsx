import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';

export function JoinProjectButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="quiet"
      icon={Ticket}
      label={t('members.joinTitle')}
      onPress={() => navigation.navigate('JoinProject')}
    />
  );
}
