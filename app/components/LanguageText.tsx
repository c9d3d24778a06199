import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { isRightToLeft, RIGHT_TO_LEFT_MARK } from '../../core/languages.ts';
import { AppText } from './AppText.tsx';

/**
 * Android ignores `writingDirection` and takes the direction of the first strong character. Each
 * line of a string is a bidirectional paragraph, so each gets a mark.
 */
function addDirectionMarks(children: ReactNode): ReactNode {
  if (typeof children === 'string') return children.replace(/^/gm, RIGHT_TO_LEFT_MARK);
  return (
    <>
      {RIGHT_TO_LEFT_MARK}
      {children}
    </>
  );
}

export function getDirectionStyle(language: string): TextStyle {
  return isRightToLeft(language) ? styles.rightToLeft : styles.leftToRight;
}

/** Text that runs in the direction of `language`, even if it starts with a word in another script. */
export function LanguageText({
  language,
  style,
  children,
  ...props
}: ComponentProps<typeof AppText> & { language: string }): ReactNode {
  return (
    <AppText
      accessibilityLanguage={language}
      {...props}
      style={[getDirectionStyle(language), style]}
    >
      {isRightToLeft(language) ? addDirectionMarks(children) : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
