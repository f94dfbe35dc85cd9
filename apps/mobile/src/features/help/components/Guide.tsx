import type { Role } from '@drumbun/shared/contracts/common';
import { Card } from '../../../components/ui/Card';
import { Drawing, type DrawingName } from '../../../components/ui/Drawing';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useHelpText } from '../text';

const STEPS = {
  dispatcher: ['dispatcher.parcel', 'dispatcher.road', 'dispatcher.van', 'dispatcher.money'],
  driver: ['driver.van', 'driver.parcel', 'driver.money', 'driver.offline'],
  admin: ['admin.done', 'admin.chat', 'admin.parcel', 'admin.money'],
} as const satisfies Record<Role, `${Role}.${DrawingName}`[]>;

export function Guide({ role }: { role: Role }) {
  const t = useHelpText();
  return (
    <Card gap="xl">
      {STEPS[role].map((step, index) => (
        <Row key={step} gap="lg" align="flex-start">
          <Drawing name={step.split('.')[1] as DrawingName} size={72} />
          <Column grow gap="xs">
            <Text variant="strong">{`${index + 1}. ${t(step)}`}</Text>
            <Text variant="small" muted>
              {t(`${step}.how`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
