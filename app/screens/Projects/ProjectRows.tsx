import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { DeleteProjectDialog } from '../../components/DeleteProjectDialog.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RenameProjectDialog } from '../../components/RenameProjectDialog.tsx';
import { SPACING } from '../../constants/layout.ts';
import {
  useProjectListReload,
  type ProjectFilter,
  type ProjectList,
} from '../../hooks/useProjectList.ts';
import { useColors } from '../../hooks/useTheme.ts';
import type { Project } from '../../services/api/schema.ts';
import { ListFooter } from './ListFooter.tsx';
import { ProjectCard } from './ProjectCard.tsx';
import { useProjectPress } from './useProjectPress.ts';

export function ProjectRows({
  list,
  filter,
}: {
  list: ProjectList;
  filter: ProjectFilter;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const projects = list.projects ?? [];
  const handleProjectPress = useProjectPress(projects);
  const reload = useMutation({ mutationFn: useProjectListReload() });
  const reloadList = (): void => reload.mutate();
  const [projectToRename, setProjectToRename] = useState<Project | null>(null);
  const [projectToDelete, setProjectToDelete] = useState<Project | null>(null);

  const localOnlyNotice = (
    <View style={styles.header}>
      {list.error ? (
        <Notice
          tone="warning"
          message={t('projects.serverUnreachable')}
          action={{ label: t('common.retry'), onPress: reloadList }}
        />
      ) : (
        <Notice tone="info" message={t('projects.localOnly')} />
      )}
    </View>
  );
  return (
    <>
      <FlashList
        testID="project-list"
        data={projects}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProjectCard
            project={item}
            onPress={handleProjectPress}
            onRename={setProjectToRename}
            onDelete={setProjectToDelete}
          />
        )}
        ListHeaderComponent={list.isLocalOnly && projects.length > 0 ? localOnlyNotice : null}
        ListFooterComponent={
          <View style={styles.footer}>
            <ListFooter list={list} filter={filter} onReload={reloadList} />
          </View>
        }
        refreshControl={
          <RefreshControl
            refreshing={reload.isPending}
            onRefresh={reloadList}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
            tintColor={colors.accent}
          />
        }
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1}
        // Otherwise a new project is inserted above the visible rows, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {projectToRename && (
        <RenameProjectDialog project={projectToRename} onClose={() => setProjectToRename(null)} />
      )}
      {projectToDelete && (
        <DeleteProjectDialog project={projectToDelete} onClose={() => setProjectToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
