import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../theme/theme';
import { Column, Row, type StackProps } from './Layout';
import { Text } from './Text';

interface Props extends StackProps {
  title?: string;
  /** Shown beside the title. */
  action?: ReactNode;
}

export function Card({ title, action, style, children, ...props }: Props) {
  return (
    <Column {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Row>
          <Text role="heading" aria-level={2} variant="subheading" grow>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
});
