import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, type ComponentProps, type ReactNode } from 'react';
import { TextPromptDialog } from '../../components/TextPromptDialog.tsx';
import { useProject } from '../../hooks/useOpenProject.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';

/** Offers its text for copying if it is unmounted while open, as by a 401 or a revocation. */
export function ProtectedPromptDialog({
  field,
  onClose,
  ...props
}: ComponentProps<typeof TextPromptDialog>): ReactNode {
  const { undeliveredTexts } = useAccountScope().syncManager;
  const projectTitle = useProject().title;
  const typedText = useRef('');

  const preserveText = useEffectEvent((): void => {
    const text = typedText.current;
    if (text !== '') void undeliveredTexts.addText(randomUUID(), { projectTitle, text });
  });
  useEffect(() => () => preserveText(), []);

  return (
    <TextPromptDialog
      {...props}
      field={{
        ...field,
        onChangeText: (text) => {
          typedText.current = text;
        },
      }}
      onClose={() => {
        typedText.current = '';
        onClose();
      }}
    />
  );
}
