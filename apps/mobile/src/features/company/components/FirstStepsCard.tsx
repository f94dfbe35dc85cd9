import { companyApi } from '@drumbun/shared/contracts/company';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import Route from 'lucide-react-native/icons/route';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Pill } from '../../../components/ui/Pill';
import { Sheet } from '../../../components/ui/Sheet';
import { useCommonText } from '../../../i18n/common';
import { useRead } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useCompanyText } from '../text';

const STEPS = [
  { name: 'logo', icon: Palette, href: '/settings/company' },
  { name: 'depot', icon: Warehouse, href: '/settings/depots?add=1' },
  { name: 'driver', icon: UserPlus, href: '/settings/people?add=1' },
  { name: 'order', icon: Package, href: '/orders/new' },
  { name: 'route', icon: Route, href: '/routes/new' },
] as const;

/** A new company's checklist, shown to its admin until a route has been assigned. */
export function FirstStepsCard() {
  const t = useCompanyText();
  const common = useCommonText();
  const isDesk = useIsDesk();
  const [open, setOpen] = useState(false);
  const [finished, setFinished] = useState(false);
  const done = useRead(
    companyApi.firstSteps,
    useUser().role === 'admin' && !finished ? {} : null,
  ).data;
  if (done?.route && !finished) setFinished(true);
  if (!done || done.route) return null;

  const progress = t('stepsDone', {
    done: STEPS.filter(({ name }) => done[name]).length,
    total: STEPS.length,
  });
  const steps = STEPS.map(({ name, icon, href }) => ({
    label: t(`step.${name}`),
    icon: done[name] ? Check : icon,
    tone: done[name] ? ('quiet' as const) : ('calm' as const),
    onPress() {
      setOpen(false);
      router.push(href);
    },
  }));

  if (isDesk) {
    return (
      <Card title={t('firstSteps')} action={<Pill tone="calm" label={progress} />}>
        <Row wrap>
          {steps.map((step) => (
            <Button key={step.label} grow {...step} />
          ))}
        </Row>
      </Card>
    );
  }
  return (
    <Card style={styles.slim}>
      <ListRow
        icon={ListChecks}
        title={t('firstSteps')}
        subtitle={progress}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('firstSteps')} onClose={() => setOpen(false)}>
          <List>
            {steps.map(({ label, ...step }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={step.tone === 'quiet' ? common('done') : undefined}
                {...step}
              />
            ))}
          </List>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ slim: { paddingVertical: space.xs } });
