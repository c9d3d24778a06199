import type { SourceClipRef } from '../../../../core/source-clip.ts';

interface DeclaredCharacteristics {
  width: number;
  height: number;
  audioChannelCount: number;
}

function isPositiveInteger(value: number): boolean {
  return Number.isSafeInteger(value) && value > 0;
}

/** Omits the values that a package leaves out or declares as zero. */
export function getKnownCharacteristics({
  width,
  height,
  audioChannelCount,
}: DeclaredCharacteristics): Pick<SourceClipRef, 'pictureSize' | 'audioChannelCount'> {
  return {
    ...([width, height].every(isPositiveInteger) && { pictureSize: { width, height } }),
    ...(isPositiveInteger(audioChannelCount) && { audioChannelCount }),
  };
}
