import type { ComponentProps } from 'react';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { ListRow } from './List';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  action: { label: string; onPress(): unknown };
}

/** A list row that opens something, with a button of its own beside it. */
export function ActionRow({ action, ...row }: Props) {
  return (
    <Row role="group" aria-label={row.title}>
      <Column grow>
        <ListRow {...row} trailing={false} />
      </Column>
      <Button {...action} />
    </Row>
  );
}
