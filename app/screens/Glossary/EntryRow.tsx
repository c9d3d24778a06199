import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { SPACING } from '../../constants/layout.ts';
import type { GlossaryEntry } from '../../services/api/schema.ts';

interface EntryRowProps {
  entry: GlossaryEntry;
  onEdit: () => void;
  onDelete: () => void;
}

export function EntryRow({ entry, onEdit, onDelete }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { term, language, translation } = entry;
  const rule = language
    ? t('translation.glossary.fixed', { language: getLanguageName(language), translation })
    : t('translation.glossary.kept');
  return (
    <Card style={styles.card}>
      <Touchable label={`${term}, ${rule}`} onPress={onEdit} style={styles.text}>
        <AppText variant="bodyStrong">{term}</AppText>
        <AppText variant="caption" color="secondaryText">
          {rule}
        </AppText>
      </Touchable>
      <IconButton
        icon={Trash2}
        color="secondaryText"
        label={t('translation.glossary.delete', { term })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  text: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
