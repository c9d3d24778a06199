import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountScope, useAppScope } from '../../hooks/useScopes.ts';

export const PREVIEW_FONT_SIZE_RANGE = { min: 10, max: 28 } as const;
const DEFAULT_FONT_SIZE = 15;
const STORAGE_KEY = 'previewFontSize';

/** The preview's font size is a preference of this device, not part of the project. */
export function usePreviewFontSize(): [number, (fontSize: number) => void] {
  const { storage } = useAccountScope();
  const { recordError } = useAppScope().device.crashReporter;
  const queryClient = useQueryClient();
  const { data: fontSize = DEFAULT_FONT_SIZE } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await storage.read<number>(STORAGE_KEY)) ?? DEFAULT_FONT_SIZE,
    staleTime: Infinity,
  });
  const saveFontSize = (nextFontSize: number): void => {
    queryClient.setQueryData([STORAGE_KEY], nextFontSize);
    storage.write(STORAGE_KEY, nextFontSize).catch(recordError);
  };
  return [fontSize, saveFontSize];
}
