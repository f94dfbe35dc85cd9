import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { TextField } from '../../../components/ui/TextField';
import { useIsDesk } from '../../../theme/useIsDesk';
import { usePastedMessage } from '../hooks/usePastedMessage';
import { useOrderFormText } from '../text';

export function PasteCard({
  text,
  error,
  outcome,
  type,
  fill,
}: ReturnType<typeof usePastedMessage>) {
  const t = useOrderFormText();
  const isDesk = useIsDesk();
  return (
    <Card gap="sm">
      <TextField
        multiline
        autoFocus={isDesk}
        autoCorrect={false}
        label={t('paste')}
        placeholder={t('pasteExample')}
        value={text}
        error={error}
        onChange={type}
      />
      {outcome && <Banner tone={outcome === 'filled' ? 'calm' : 'warning'} text={t(outcome)} />}
      {!outcome && !!text.trim() && (
        <Button icon={ClipboardPaste} label={t('fillIn')} onPress={fill} />
      )}
    </Card>
  );
}
