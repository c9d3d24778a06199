import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../core/duration.ts';
import { getLanguageName } from '../../../core/languages.ts';
import { canPerformAction } from '../../../core/roles.ts';
import { ActionMenu } from '../../components/ActionMenu.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { MediaTile } from '../../components/import/MediaTile.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useProjectPolling } from '../../hooks/useProjectPolling.ts';
import { useIsMediaMissing, useUploadStatus } from '../../hooks/useUploadStatus.ts';
import { addLineBreakOpportunities, formatRelativeTime } from '../../locales/formatting.ts';
import type { Project } from '../../services/api/schema.ts';
import { describeStatus, TONE_BY_STATUS } from './projectStatus.ts';

const THUMBNAIL_SIZE = 68;

interface ProjectCardProps {
  project: Project;
  onPress: (project: Project, isMediaMissing: boolean) => void;
  onRename: (project: Project) => void;
  onDelete: (project: Project) => void;
}

function formatSummary({ durationSec, language, updatedAt }: Project): string {
  const duration = durationSec > 0 ? [formatDuration(durationSec)] : [];
  return [...duration, getLanguageName(language), formatRelativeTime(updatedAt)].join(' · ');
}

export function ProjectCard({ project, onPress, onRename, onDelete }: ProjectCardProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();
  useProjectPolling(project);
  const isMediaMissing = useIsMediaMissing(project);
  const uploadStatus = useUploadStatus(project.id);

  const { title, status, role, failureReason } = project;
  const statusLabel = t(`projects.status.${status}`);
  const summary = formatSummary(project);
  const { detail, progress } = describeStatus(project, { isMediaMissing, uploadStatus });
  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, statusLabel, failureReason, detail, summary].filter(Boolean).join(', ')}
        onPress={() => onPress(project, isMediaMissing)}
        style={styles.content}
      >
        <MediaTile size={THUMBNAIL_SIZE} project={project} />
        <View style={styles.text}>
          <View>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {addLineBreakOpportunities(title)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {summary}
            </AppText>
          </View>
          <View style={styles.statusRow}>
            <Badge label={statusLabel} tone={TONE_BY_STATUS[status]} />
            <AppText variant="caption" color="secondaryText" style={styles.detail}>
              {detail}
            </AppText>
          </View>
          {progress !== undefined && (
            <ProgressBar key={project.id} fraction={progress} label={statusLabel} />
          )}
          {failureReason !== null && (
            <AppText variant="caption" color="errorText">
              {failureReason}
            </AppText>
          )}
        </View>
      </Touchable>
      {canPerformAction(role, 'manage') && (
        <View style={styles.menu}>
          <ActionMenu
            label={t('projects.actionsFor', { title })}
            actions={[
              {
                icon: Pencil,
                label: t('projects.rename'),
                isDisabled,
                onPress: () => onRename(project),
              },
              {
                icon: Trash,
                label: t('common.delete'),
                isDestructive: true,
                isDisabled,
                onPress: () => onDelete(project),
              },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 6 },
  title: { marginRight: SPACING.xl },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  detail: { flexShrink: 1 },
  menu: { position: 'absolute', top: 2, right: 0 },
});
