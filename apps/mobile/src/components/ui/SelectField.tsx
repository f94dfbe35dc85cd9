import { fold } from '@drumbun/shared/rules/text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useCommonText } from '../../i18n/common';
import { colors } from '../../theme/theme';
import type { ChoiceProps } from './Chips';
import { Field, inputStyles, type FieldProps } from './Field';
import { List, ListRow } from './List';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCHABLE_FROM = 9;

/** One choice among many, made in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>) {
  const common = useCommonText();
  const [search, setSearch] = useState<string | null>(null);
  const chosen = options.find((option) => option.value === value);
  const matches = options.filter((option) => fold(option.label).includes(fold(search ?? '')));
  const shown = chosen?.label ?? common('choose');

  function choose(next: Value) {
    setSearch(null);
    onChange(next);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setSearch('')}
        style={[inputStyles.box, !!field.error && inputStyles.invalid]}
      >
        <Text grow muted={!chosen} numberOfLines={1}>
          {shown}
        </Text>
        <ChevronDown size={18} color={colors.textMuted} />
      </Touchable>
      {search !== null && (
        <Sheet title={field.label} onClose={() => setSearch(null)}>
          {options.length >= SEARCHABLE_FROM && (
            <SearchField
              autoFocus
              label={common('search')}
              value={search}
              onChange={setSearch}
              onSubmitEditing={() => matches[0] && choose(matches[0].value)}
            />
          )}
          {matches.length === 0 && <Text muted>{common('noMatches')}</Text>}
          <List>
            {matches.map((option) => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                subtitle={option.detail?.toString()}
                onPress={() => choose(option.value)}
                trailing={option === chosen && <Check size={20} color={colors.primaryDark} />}
              />
            ))}
          </List>
        </Sheet>
      )}
    </Field>
  );
}
