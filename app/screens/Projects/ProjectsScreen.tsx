import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROJECT_STATUSES, type ProjectStatus } from '../../../core/model.ts';
import { IN_PROGRESS_STATUSES } from '../../../core/project-status.ts';
import { Card } from '../../components/Card.tsx';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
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
  const navigation = useNavigation();
  const isOnline = useIsOnline();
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
            <View style={styles.searchRow}>
              <View style={styles.searchField}>
                <SearchField
                  label={t('projects.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </View>
              <Card style={styles.joinButton}>
                <IconButton
                  icon={UserPlus}
                  color="accent"
                  label={t('projects.join')}
                  isDisabled={!isOnline}
                  onPress={() => navigation.navigate('JoinProject')}
                />
              </Card>
            </View>
            <View style={styles.filters}>
              <ChipGroup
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
  searchRow: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  searchField: { flex: 1 },
  joinButton: { justifyContent: 'center', padding: 2 },
  filters: { marginVertical: SPACING.xs, marginRight: -SPACING.lg },
});
