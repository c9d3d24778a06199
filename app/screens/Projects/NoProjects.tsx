import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';

export function NoProjects(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <EmptyState
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage')}
        action={{ label: t('mediaImport.title'), onPress: () => navigation.navigate('Import') }}
      />
      <Button
        variant="text"
        label={t('projects.join')}
        onPress={() => navigation.navigate('JoinProject')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: '18%' },
});
