import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { CONTROL_HEIGHT, ICON_SIZE, RADIUS, SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import type { FilePicker, FileSource } from '../../hooks/useFilePicker.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import { AppText } from '../AppText.tsx';
import { Notice } from '../Notice.tsx';
import { ProgressBar } from '../ProgressBar.tsx';
import { Touchable } from '../Touchable.tsx';

const SOURCES = [
  { source: 'documents', Icon: FolderOpen, text: 'files', label: 'chooseFromFiles' },
  { source: 'photos', Icon: Images, text: 'photos', label: 'chooseFromPhotos' },
] as const;

interface FileSourcesProps {
  picker: FilePicker;
  onPick: (source: FileSource) => void;
}

/** The Files and Photos buttons, with the progress and the problems of the last pick. */
export function FileSources({ picker, onPick }: FileSourcesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { status, rejectedFiles } = picker;
  return (
    <>
      <View style={styles.row}>
        {SOURCES.map(({ source, Icon, text, label }) => (
          <Touchable
            key={source}
            label={t(`mediaImport.${label}`)}
            disabled={!isOnline || status === 'busy'}
            onPress={() => onPick(source)}
            style={styles.button}
          >
            <Icon size={ICON_SIZE} color={colors.accent} />
            <AppText variant="bodyStrong">{t(`mediaImport.${text}`)}</AppText>
          </Touchable>
        ))}
      </View>
      {status === 'busy' && <ProgressBar fraction={null} label={t('mediaImport.readingFiles')} />}
      {status === 'failed' && <Notice tone="error" message={t('mediaImport.pickFailed')} />}
      {status === 'accessDenied' && (
        <Notice
          tone="warning"
          message={t('mediaImport.accessDenied')}
          action={{ label: t('mediaImport.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {rejectedFiles.map(({ file, reason }) => (
        <Notice key={file.uri} tone="error" message={`${file.name}: ${reason}`} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT + SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
