import { useNavigation } from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { MediaTile } from '../../components/import/MediaTile.tsx';
import { SPACING } from '../../constants/layout.ts';
import { JoinProjectButton } from './JoinProjectButton.tsx';

const NEXT_STEPS = [
  { name: 'correct', icon: Pencil },
  { name: 'subtitle', icon: Captions },
  { name: 'export', icon: Clapperboard },
] as const;
const TILE_SIZE = 44;

export function NoProjects(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage')}
        action={{ label: t('mediaImport.title'), onPress: () => navigation.navigate('Import') }}
      />
      <View style={styles.joinButton}>
        <JoinProjectButton />
      </View>
      <Card style={styles.steps}>
        {NEXT_STEPS.map(({ name, icon }) => (
          <View key={name} accessible style={styles.step}>
            <MediaTile size={TILE_SIZE} icon={icon} />
            <View style={styles.stepText}>
              <AppText variant="bodyStrong">{t(`projects.nextSteps.${name}.title`)}</AppText>
              <AppText variant="caption" color="secondaryText">
                {t(`projects.nextSteps.${name}.summary`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  joinButton: { marginTop: -SPACING.lg, marginBottom: SPACING.md },
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepText: { flex: 1 },
});
