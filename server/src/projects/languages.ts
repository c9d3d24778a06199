import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { listReadyTranslations } from '../translations/queries.ts';
import type { ProjectRecord } from './project-record.ts';

/** Throws unless `language` is that of the project's transcript or of a ready translation. */
export async function assertProjectLanguage(
  database: Queryable,
  project: ProjectRecord,
  language: string,
): Promise<void> {
  if (language === project.language) return;
  const translations = await listReadyTranslations(database, project.id);
  if (!translations.some((translation) => translation.language === language)) {
    throw new ApiError(422, 'language_not_in_project', `The project has no text in "${language}"`);
  }
}
