import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Notice } from '../../components/Notice.tsx';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import type { GlossaryEntry } from '../../services/api/schema.ts';
import { EntryDialog } from './EntryDialog.tsx';
import { EntryRow } from './EntryRow.tsx';
import { useGlossary } from './useGlossary.ts';

function createEmptyEntry(): GlossaryEntry {
  return { id: randomUUID(), term: '', language: null, translation: null };
}

function GlossaryContent(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { entriesQuery, saveEntry, deleteEntry } = useGlossary();
  const [editedEntry, setEditedEntry] = useState<GlossaryEntry | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<GlossaryEntry | null>(null);

  const renderEntries = (entries: GlossaryEntry[]): ReactNode =>
    entries.length === 0 ? (
      <EmptyState
        title={t('translation.glossary.emptyTitle')}
        message={t('translation.glossary.emptyMessage')}
      />
    ) : (
      <>
        <Notice tone="accent" message={t('translation.glossary.tip')} />
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            onEdit={() => setEditedEntry(entry)}
            onDelete={() => setEntryToDelete(entry)}
          />
        ))}
      </>
    );

  return (
    <ScrollScreen
      title={t('translation.glossary.title')}
      footer={
        <Button
          icon={Plus}
          label={t('translation.glossary.add')}
          isDisabled={!isOnline}
          onPress={() => setEditedEntry(createEmptyEntry())}
        />
      }
    >
      <QueryResult query={entriesQuery}>{renderEntries}</QueryResult>
      {editedEntry && (
        <EntryDialog entry={editedEntry} onSave={saveEntry} onClose={() => setEditedEntry(null)} />
      )}
      {entryToDelete && (
        <ConfirmDialog
          title={t('translation.glossary.deleteTitle', { term: entryToDelete.term })}
          message={t('translation.glossary.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteEntry(entryToDelete.id)}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </ScrollScreen>
  );
}

export function GlossaryScreen({ route }: MainScreenProps<'Glossary'>): ReactNode {
  return (
    <OpenProjectGate projectId={route.params.projectId}>
      <GlossaryContent />
    </OpenProjectGate>
  );
}
