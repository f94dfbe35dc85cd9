import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '../../i18n/common';
import { errorText } from '../../i18n/errors';
import type { Query } from '../../store/queries';
import { space } from '../../theme/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: Query<Data>;
  /** For content that runs to the edges, which the notice of a failed refresh must not. */
  inset?: boolean;
  children(data: Data): ReactNode;
}

/** A read's loading, failed and offline states around its content. */
export function Loaded<Data>({ query: { data, error, refetch }, inset, children }: Props<Data>) {
  const common = useCommonText();
  const retry = { label: common('retry'), onPress: refetch };

  if (data !== undefined) {
    return (
      <>
        {error && (
          <View style={inset && styles.inset}>
            <Banner tone="warning" text={errorText(error)} action={retry} />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <Spinner />;
  if (error.code === 'NOT_FOUND')
    return <EmptyState drawing="road" title={common('notFound')} body={common('notFoundBody')} />;
  return (
    <EmptyState drawing="offline" title={common('loadFailed')} body={errorText(error)}>
      <Button {...retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
