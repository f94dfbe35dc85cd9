import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <View style={styles.drawing}>
        <Drawing name={drawing} size="100%" />
      </View>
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
  // Short of room, the drawing gives way, so that the words and the button stay in view.
  drawing: { width: 120, height: 120, flexShrink: 1 },
  state: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: space.xxl,
  },
});
