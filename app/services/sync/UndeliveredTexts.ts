import { createStore } from 'zustand/vanilla';
import type { Word } from '../../../core/model.ts';
import { indexById } from '../../../core/sync/edits.ts';
import { joinWords } from '../../../core/word-joining.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';
import type { PendingEdit } from './EditQueue.ts';
import type { ProjectContent } from './projectContent.ts';

interface UndeliveredText {
  projectTitle: string;
  text: string;
}

interface TextFields {
  id?: string;
  language?: string;
  words?: Word[];
  text?: string;
  body?: string;
  label?: string;
}

/** Keeps the text of edits that the server will never accept, until the user dismisses it. */
export class UndeliveredTexts {
  readonly store = createStore<{ texts: readonly UndeliveredText[] }>(() => ({ texts: [] }));

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    this.store.setState({ texts: [...(await this.storage.readAll<UndeliveredText>()).values()] });
  }

  /** Keeps the last text that `changes` give each row. */
  async addChanges(
    { project, rows }: ProjectContent,
    changes: PendingEdit['changes'],
  ): Promise<void> {
    if (changes.length === 0) return;
    const segmentById = indexById(rows.segments);
    const textByRowId = new Map<string, UndeliveredText>();
    for (const change of changes) {
      const fields: TextFields = change.fields ?? {};
      const language = fields.language ?? segmentById.get(change.id)?.language ?? project.language;
      const text = fields.words
        ? joinWords(fields.words, language)
        : (fields.text ?? fields.body ?? fields.label);
      if (text) textByRowId.set(change.id, { projectTitle: project.title, text });
    }
    await this.storage.writeMany([...textByRowId]);
    await this.load();
  }

  /** Keeps text that was still being typed, and so never became an edit. */
  async addText(rowId: string, text: UndeliveredText): Promise<void> {
    await this.storage.write(rowId, text);
    await this.load();
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    this.store.setState({ texts: [] });
  }
}
