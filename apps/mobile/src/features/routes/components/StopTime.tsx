import { memo } from 'react';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import { useRoutesText } from '../text';

interface Props {
  at: string | null | undefined;
  zone?: string;
}

/** A time as the clocks at the stop show it, marked when the office's clocks differ. */
export const StopTime = memo(function StopTime({ at, zone }: Props) {
  const t = useRoutesText();
  const format = useFormat();
  if (!at) return null;
  const time = format.time(at, zone);
  return (
    <Column gap="none" align="flex-end">
      <Text variant="strong">{time}</Text>
      <Text variant="caption" color={colors.textMuted}>
        {format.weekday(at, zone)}
      </Text>
      {time !== format.time(at) && (
        <Text variant="caption" color={colors.primaryDark}>
          {t('localTime')}
        </Text>
      )}
    </Column>
  );
});
