import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/theme';
import { Drawing, type DrawingName } from './Drawing';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  drawing: DrawingName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, body, children }: Props) {
  return (
    <Column align="center" justify="center" style={styles.state}>
      <Drawing name={drawing} />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {!!body && (
        <Text muted align="center">
          {body}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 420, padding: space.xxl },
});
