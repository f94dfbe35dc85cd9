import type { Point, Side } from '@drumbun/shared/contracts/common';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { addressOf } from '@drumbun/shared/rules/address';
import { pointOf } from '@drumbun/shared/rules/geo';
import { useState } from 'react';
import { PointField } from '../../../components/map/PointField';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { Loaded } from '../../../components/ui/Loaded';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { useRead, useSend } from '../../../store/queries';
import { useStopText } from '../text';

interface Props {
  orderId: string;
  side: Side;
  /** Where its pin was dragged to on another map. */
  droppedAt?: Point;
  onClose(): void;
}

export function PinSheet({ orderId, side, droppedAt, onClose }: Props) {
  const t = useStopText();
  const common = useCommonText();
  const send = useSend();
  const params = { id: orderId };
  const order = useRead(ordersApi.get, { params });
  const [point, setPoint] = useState(droppedAt);

  async function save() {
    if (point) await send(ordersApi.movePin, { params, body: { side, ...point } });
    onClose();
  }

  return (
    <Sheet
      title={t(order.data?.[side].lat === null ? 'placePin' : 'movePin')}
      onClose={onClose}
      footer={<Button main label={common('save')} disabled={!point} onPress={save} />}
    >
      <Loaded query={order}>
        {({ [side]: party }) => (
          <>
            <Column gap="none">
              <Text variant="strong">{party.name}</Text>
              <Text muted selectable>
                {addressOf(party)}
              </Text>
            </Column>
            <PointField value={point ?? pointOf(party)} onChange={setPoint} />
            <Text variant="small" muted>
              {t('pinHint')}
            </Text>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
