import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors.ts';
import { RADIUS } from '../../constants/layout.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import { useColors } from '../../hooks/useTheme.ts';
import type { Project } from '../../services/api/schema.ts';

const ICON_SCALE = 0.45;
const VIDEO_FILE_PATTERN = /\.(mov|mp4|m4v|mkv|mxf|webm)$/i;

export interface MediaTileProps {
  size: number;
  icon?: LucideIcon;
  tone?: Tone;
  /** Its thumbnail, once it has one, covers the icon. */
  project?: Project;
}

export function MediaTile({ size, icon, tone = 'accent', project }: MediaTileProps): ReactNode {
  const { api } = useAccountScope();
  const colors = useColors();
  const Icon = icon ?? (VIDEO_FILE_PATTERN.test(project?.fileName ?? '') ? Film : AudioLines);
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon size={size * ICON_SCALE} color={colors[tone]} />
      {project?.thumbnailUrl ? (
        <Image
          source={{ uri: api.resolveUrl(project.thumbnailUrl), cacheKey: project.id }}
          recyclingKey={project.id}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
  },
});
