import { account } from './account.ts';
import { annotations } from './annotations.ts';
import { auth, authErrors } from './auth.ts';
import { billing, billingErrors } from './billing.ts';
import { common, commonErrors, player, sync } from './common.ts';
import { editPackage } from './editPackage.ts';
import { fileExport, fileExportErrors } from './fileExport.ts';
import { history } from './history.ts';
import { mediaImport } from './mediaImport.ts';
import { members, membersErrors } from './members.ts';
import { projects, projectsErrors } from './projects.ts';
import { subtitles } from './subtitles.ts';
import { transcript } from './transcript.ts';
import { translation, translationErrors } from './translation.ts';

export const englishTexts = {
  account,
  annotations,
  auth,
  billing,
  common,
  editPackage,
  fileExport,
  history,
  mediaImport,
  members,
  player,
  projects,
  subtitles,
  sync,
  transcript,
  translation,
  /** Keyed by the API's error codes. */
  errors: {
    ...authErrors,
    ...billingErrors,
    ...commonErrors,
    ...fileExportErrors,
    ...membersErrors,
    ...projectsErrors,
    ...translationErrors,
  },
};
