import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '../../hooks/useSettled';
import { colors, layout, radius, space } from '../../theme/theme';
import { Column } from './Layout';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface Suggestion {
  title: string;
  detail?: string;
  choose(): void;
}

/** What is being typed into a `SuggestField`; empty while the field is idle. */
export function useTyping() {
  const [text, set] = useState('');
  return { active: text !== '', settled: useSettled(text), set };
}

interface Props extends TextFieldProps {
  typing: ReturnType<typeof useTyping>;
  suggestions: Suggestion[];
}

// In a browser a press on the list would take the focus from the field, and so close the list.
const KEEP_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

/** A text field with suggestions under it: tap one, or use the arrow keys and Enter. */
export function SuggestField({ typing, suggestions, grow, ...field }: Props) {
  const [highlighted, highlight] = useState(0);
  const shown = typing.active && typing.settled ? suggestions : [];

  function choose(suggestion?: Suggestion) {
    typing.set('');
    suggestion?.choose();
  }

  const onKeyPress: Props['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    if (key === 'Escape') typing.set('');
    if (shown.length === 0 || (key !== 'ArrowDown' && key !== 'ArrowUp')) return;
    event.preventDefault();
    highlight((highlighted + (key === 'ArrowDown' ? 1 : shown.length - 1)) % shown.length);
  };

  return (
    <Column gap="xs" grow={grow}>
      <TextField
        autoComplete="off"
        autoCorrect={false}
        {...field}
        blurOnSubmit={false}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => choose(shown[highlighted])}
        onChange={(text) => {
          field.onChange(text);
          typing.set(text.trim().slice(0, 100));
          highlight(0);
        }}
        onBlur={(event) => {
          typing.set('');
          field.onBlur?.(event);
        }}
      />
      {shown.length > 0 && (
        <View role="menu" style={styles.list} {...KEEP_FOCUS}>
          {shown.map((suggestion, index) => (
            <Touchable
              key={index}
              role="menuitem"
              tabIndex={-1}
              onPress={() => choose(suggestion)}
              style={[styles.suggestion, index === highlighted && styles.highlighted]}
            >
              <Text variant="label">{suggestion.title}</Text>
              {!!suggestion.detail && (
                <Text variant="small" muted>
                  {suggestion.detail}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { overflow: 'hidden', borderRadius: radius.sm, borderWidth: 1, borderColor: colors.border },
  suggestion: {
    justifyContent: 'center',
    minHeight: layout.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  highlighted: { backgroundColor: colors.primarySoft },
});
