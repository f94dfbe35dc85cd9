import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Button } from '../../../components/ui/Button';
import { Chips } from '../../../components/ui/Chips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { BadRowsCard } from '../components/BadRowsCard';
import { ColumnsCard } from '../components/ColumnsCard';
import { FirstOrdersCard } from '../components/FirstOrdersCard';
import { OutcomeCard } from '../components/OutcomeCard';
import type { useImport } from '../hooks/useImport';
import { useImportText } from '../text';

export function ImportView({ review, choose, saveTemplate }: ReturnType<typeof useImport>) {
  const t = useImportText();

  if (!review) {
    return (
      <Screen
        title={t('title')}
        back="/orders"
        footer={<Button main icon={FileSpreadsheet} label={t('choose')} onPress={choose} />}
      >
        <EmptyState drawing="parcel" title={t('startTitle')} body={t('startBody')}>
          <Button icon={Download} label={t('template')} onPress={saveTemplate} />
        </EmptyState>
      </Screen>
    );
  }

  const { preview, options } = review;
  const { sheets, created, missing, doubled } = preview;
  const isReadable = missing.length + doubled.length === 0;
  const action = review.isStale ? (
    <Button main label={t('check')} onPress={review.recheck} />
  ) : (
    <Button
      main
      disabled={created === 0}
      label={created > 0 ? t('run', { count: created }) : t('runNone')}
      onPress={review.run}
    />
  );

  return (
    <Screen
      // The outcome appears at the top, far from the column that was just named.
      key={String(isReadable)}
      title={t('title')}
      subtitle={review.file.name}
      back="/orders"
      actions={<Button label={t('another')} onPress={choose} />}
      footer={action}
    >
      {sheets.length > 1 && (
        <Chips
          tabs
          label={t('sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={options.sheet ?? sheets[0]}
          onChange={(sheet) => review.change({ sheet, fixes: {} })}
        />
      )}
      {isReadable && <OutcomeCard review={review} />}
      <ColumnsCard review={review} needsAttention={!isReadable} />
      <BadRowsCard review={review} />
      {created > 0 && <FirstOrdersCard orders={preview.firstOrders} />}
    </Screen>
  );
}
