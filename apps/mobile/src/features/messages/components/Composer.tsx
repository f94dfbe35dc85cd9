import { MAX_MESSAGE_LENGTH } from '@drumbun/shared/contracts/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, TextInput } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { inputStyles } from '../../../components/ui/Field';
import { Column, Row } from '../../../components/ui/Layout';
import { SideScroller } from '../../../components/ui/SideScroller';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../components/ui/useAction';
import { errorText } from '../../../i18n/errors';
import { useUser } from '../../../store/session';
import { colors, layout, radius, space } from '../../../theme/theme';
import { useDraft } from '../hooks/useDraft';
import { useSendMessage } from '../hooks/useSendMessage';
import { useMessagesText } from '../text/threads';

const DRIVER_REPLIES = ['ok', 'late', 'noAnswer', 'lost', 'border', 'callMe'] as const;
const OFFICE_REPLIES = ['ok', 'where', 'calling', 'moveOn'] as const;

export function Composer({ routeId }: { routeId: string }) {
  const t = useMessagesText();
  const replies = useUser().role === 'driver' ? DRIVER_REPLIES : OFFICE_REPLIES;
  const send = useSendMessage(routeId);
  const [draft, setDraft] = useDraft(routeId);
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = text !== '' && !isTooLong;

  const { run: submit, busy } = useAction(async () => {
    if (!canSend) return;
    await send(text);
    // What was typed while it was on its way stays.
    setDraft((current) => current.replace(draft, ''));
  });

  return (
    <Column gap="sm">
      <SideScroller>
        <Row>
          {replies
            .map((reply) => t(`quick.${reply}`))
            .map((label) => (
              <Button key={label} label={label} onPress={() => send(label)} />
            ))}
        </Row>
      </SideScroller>
      {isTooLong && (
        <Text role="alert" variant="small" color={colors.dangerDark}>
          {errorText({ code: 'TOO_LONG', details: { max: MAX_MESSAGE_LENGTH } })}
        </Text>
      )}
      <Row>
        <TextInput
          aria-label={t('write')}
          aria-invalid={isTooLong}
          placeholder={t('write')}
          placeholderTextColor={colors.textMuted}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submit}
          blurOnSubmit={false}
          enterKeyHint="send"
          style={[
            inputStyles.box,
            inputStyles.text,
            styles.input,
            isTooLong && inputStyles.invalid,
          ]}
        />
        <Button
          main
          iconOnly
          icon={SendHorizontal}
          label={t('send')}
          disabled={!canSend || busy}
          onPress={submit}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: layout.mainAction,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
  },
});
