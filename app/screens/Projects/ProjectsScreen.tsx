import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROJECT_STATUSES, type ProjectStatus } from '../../../core/model.ts';
import { IN_PROGRESS_STATUSES } from '../../../core/project-status.ts';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useProjectList } from '../../hooks/useProjectList.ts';
import { ProjectRows } from './ProjectRows.tsx';
import { ProjectsHeader } from './ProjectsHeader.tsx';
import { UploadKeepAwake } from './UploadKeepAwake.tsx';
import { useDebouncedSearch } from './useDebouncedSearch.ts';
import { useListUpdates } from './useListUpdates.ts';

const STATUS_FILTERS = [
  { labelKey: 'projects.allFilter', statuses: PROJECT_STATUSES },
  { labelKey: 'projects.status.ready', statuses: ['ready'] },
  { labelKey: 'projects.inProgressFilter', statuses: IN_PROGRESS_STATUSES },
  { labelKey: 'projects.status.draft', statuses: ['draft'] },
  { labelKey: 'projects.status.failed', statuses: ['failed'] },
] as const;

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [statuses, setStatuses] = useState<readonly ProjectStatus[]>(PROJECT_STATUSES);
  const filter = { statuses, titleText: useDebouncedSearch(searchText.trim()) };
  const list = useProjectList(filter);
  useListUpdates(list.projects ?? []);

  return (
    <Screen>
      <View style={styles.controls}>
        <ProjectsHeader />
        {!list.isAccountEmpty && (
          <>
            <View style={styles.search}>
              <SearchField
                label={t('projects.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
            <View style={styles.filters}>
              <ChipGroup
                isFullBleed
                options={STATUS_FILTERS.map((option) => ({
                  value: option.statuses,
                  label: t(option.labelKey),
                }))}
                selectedValue={statuses}
                onSelect={setStatuses}
              />
            </View>
          </>
        )}
      </View>
      <ProjectRows list={list} filter={filter} />
      <UploadKeepAwake />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  search: { marginTop: SPACING.sm },
  filters: { marginVertical: SPACING.xs },
});
