import { authRoutes } from './auth/routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { editPackageRoutes } from './edit-packages/routes.ts';
import { exportRoutes } from './exports/routes.ts';
import type { Route } from './http/route.ts';
import { mediaRoutes } from './media/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { healthRoutes } from './operations/routes.ts';
import { projectRoutes } from './projects/routes.ts';
import { serverInfoRoutes } from './server-info/routes.ts';
import { subtitleRoutes } from './subtitles/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { transcriptionRoutes } from './transcriptions/routes.ts';
import { transcriptRoutes } from './transcripts/routes.ts';
import { translationRoutes } from './translations/routes.ts';

export const routes: readonly Route[] = [
  ...healthRoutes,
  ...serverInfoRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...projectRoutes,
  ...editPackageRoutes,
  ...mediaRoutes,
  ...transcriptionRoutes,
  ...transcriptRoutes,
  ...syncRoutes,
  ...subtitleRoutes,
  ...translationRoutes,
  ...memberRoutes,
  ...exportRoutes,
];
