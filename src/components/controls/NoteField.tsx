import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';
import { Row, Stack } from '../layout/Stack';

export interface NoteFieldProps extends TextFieldProps {
  /** Common reasons. One tap adds a reason to the note. */
  suggestions?: readonly string[];
}

export function NoteField({ suggestions = [], ...props }: NoteFieldProps): ReactElement {
  const { colors } = useTheme();
  const unusedSuggestions = suggestions.filter((suggestion) => !props.value.includes(suggestion));
  return (
    <Stack gap="sm">
      <TextField multiline {...props} />
      {unusedSuggestions.length > 0 && (
        <Row gap="sm" isWrapping>
          {unusedSuggestions.map((suggestion) => (
            <Touchable
              key={suggestion}
              onPress={() =>
                props.onChange([props.value.trim(), suggestion].filter(Boolean).join('; '))
              }
              style={[
                styles.suggestion,
                { borderColor: colors.divider, backgroundColor: colors.panel },
              ]}
            >
              <Text variant="small" color="text">
                {suggestion}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
