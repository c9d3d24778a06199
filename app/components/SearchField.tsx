import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../core/limits.ts';
import { ICON_SIZE, NO_OUTLINE_STYLE, SPACING } from '../constants/layout.ts';
import { TEXT_STYLES } from '../constants/typography.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';
import { Card } from './Card.tsx';
import { IconButton } from './IconButton.tsx';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Search size={ICON_SIZE} color={colors.secondaryText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 0,
    paddingLeft: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    ...NO_OUTLINE_STYLE,
  },
}));
