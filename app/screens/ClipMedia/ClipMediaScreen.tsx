import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { ExpandableList } from '../../components/import/ExpandableList.tsx';
import { FileSources } from '../../components/import/FileSources.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useMediaLinking } from '../../hooks/useMediaLinking.ts';
import { useProjectBatch } from '../../hooks/useProjectBatch.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { MediaLinkCard } from './MediaLinkCard.tsx';

const INITIAL_ROW_COUNT = 20;

/** Asks for the files of an edit package's clips, or for a file that is not on this device. */
export function ClipMediaScreen({ route, navigation }: MainScreenProps<'ClipMedia'>): ReactNode {
  const { t } = useTranslation();
  const projectsQuery = useProjectBatch(route.params.projectIds);
  const { links, picker, pickMatchingFiles, pickProjectFile } = useMediaLinking(projectsQuery);
  const linkedIds = links.filter(({ hasMedia }) => hasMedia).map(({ project }) => project.id);
  const isPartlyLinked = linkedIds.length > 0 && linkedIds.length < links.length;
  const isPaid = links.some(({ project }) => project.status === 'uploading');
  const hasClipDrafts = links.some(
    ({ project }) => project.status === 'draft' && project.sourceClipRef,
  );

  function getButtonLabel(): string {
    if (isPaid) return t('editPackage.continueUpload');
    return isPartlyLinked
      ? t('editPackage.nextWithSome', { count: linkedIds.length })
      : t('mediaImport.next');
  }

  const footer = (
    <Button
      label={getButtonLabel()}
      isDisabled={linkedIds.length === 0 || picker.status === 'busy'}
      onPress={() =>
        isPaid ? navigation.goBack() : navigation.navigate('Checkout', { projectIds: linkedIds })
      }
    />
  );
  return (
    <ScrollScreen title={t('editPackage.mediaTitle')} footer={footer}>
      <QueryResult query={projectsQuery}>
        {() => (
          <>
            <Notice
              tone="accent"
              message={t(
                hasClipDrafts
                  ? 'editPackage.clipMediaIntroduction'
                  : 'editPackage.missingFileIntroduction',
              )}
            />
            <FileSources picker={picker} onPick={pickMatchingFiles} />
            <SectionTitle>
              {t('editPackage.linkedCount', {
                linkedCount: linkedIds.length,
                totalCount: links.length,
              })}
            </SectionTitle>
            <ExpandableList
              items={links}
              initialCount={INITIAL_ROW_COUNT}
              renderItem={(link) => (
                <MediaLinkCard
                  key={link.project.id}
                  link={link}
                  isDisabled={picker.status === 'busy'}
                  onChoose={() => pickProjectFile(link)}
                />
              )}
            />
          </>
        )}
      </QueryResult>
    </ScrollScreen>
  );
}
