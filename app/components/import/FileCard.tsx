import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.ts';
import { addLineBreakOpportunities } from '../../locales/formatting.ts';
import { AppText } from '../AppText.tsx';
import { Card } from '../Card.tsx';
import { MediaTile, type MediaTileProps } from './MediaTile.tsx';

const TILE_SIZE = 52;

interface FileCardProps extends Omit<MediaTileProps, 'size'> {
  name: string;
  /** False entries are left out. */
  details: readonly (string | false)[];
  trailing?: ReactNode;
}

export function FileCard({ name, details, trailing, ...tileProps }: FileCardProps): ReactNode {
  return (
    <Card style={[styles.card, trailing !== undefined && styles.cardWithTrailing]}>
      <MediaTile size={TILE_SIZE} {...tileProps} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {addLineBreakOpportunities(name)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  cardWithTrailing: { paddingRight: SPACING.xs },
  text: { flex: 1, gap: 2, marginLeft: SPACING.md },
});
