/** The ways in which a translation run ends. Each needs the project's lock. */
import { refundCanceledJob, refundFailedJob } from '../billing/refunds.ts';
import type { Transaction } from '../database/database.ts';
import type { TranslatedTranscript } from '../engines/translation/translate-transcript.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { applyPlan } from './apply-plan.ts';
import { replaySourceEdits } from './concurrent-edits.ts';
import { markChangedTerms } from './glossary/changed-terms.ts';
import { listGlossaryEntries } from './glossary/queries.ts';
import type { GlossaryEntry } from './glossary/schemas.ts';
import type { TranslationPlan } from './plan.ts';
import { getTranslation } from './queries.ts';
import { updateTranslation } from './rows.ts';
import { deleteRun, type TranslationRun } from './run-queries.ts';

/** `output.glossary` is the glossary that `output.result` was translated with. */
export async function completeRun(
  transaction: Transaction,
  project: ProjectRecord,
  run: TranslationRun,
  output: { plan: TranslationPlan; glossary: GlossaryEntry[]; result: TranslatedTranscript },
): Promise<void> {
  await deleteRun(transaction, run.id);
  await updateTranslation(transaction, project.id, run.language, {
    status: 'ready',
    progress: 1,
    isRefreshing: false,
    untranslatedFingerprints: [],
  });
  await applyPlan(transaction, run, output.plan, output.result);
  await replaySourceEdits(transaction, project, output.plan);
  await markChangedTerms(transaction, project, [run.language], {
    previous: output.glossary,
    next: await listGlossaryEntries(transaction, project.id),
  });
}

/** Refunds the charge. A translation whose refresh fails stays ready. */
export async function failRun(
  transaction: Transaction,
  { id, projectId, language, chargeId }: TranslationRun,
  reason: string,
): Promise<void> {
  await deleteRun(transaction, id);
  const { isRefreshing } = await getTranslation(transaction, projectId, language);
  await updateTranslation(transaction, projectId, language, {
    status: isRefreshing ? 'ready' : 'failed',
    isRefreshing: false,
    failureReason: await refundFailedJob(transaction, chargeId, reason),
  });
}

/** Refunds the run of a translation that is being deleted. */
export async function cancelRun(transaction: Transaction, run: TranslationRun): Promise<void> {
  if (run.chargeId) await refundCanceledJob(transaction, run.chargeId);
}
