import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { createThemedStyles } from '../hooks/useTheme.ts';

const BAR_HEIGHT = 6;

/** `fraction` is from 0 to 1, or null while the amount of work is unknown. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number | null;
  label: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <PaperProgressBar
        aria-label={label}
        progress={fraction ?? 0}
        indeterminate={fraction === null}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.track },
}));
