import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
  Suspense,
} from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { useSheetShown } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { useServices } from '../../../services/Services';
import { useIsDesk } from '../../../theme/useIsDesk';
import type { Answer } from '../model/answers';
import { useScanText } from '../text';
import { AnswerPanel } from './AnswerPanel';

/** A barcode counts again only once it has been out of the camera's sight for this long. */
const OUT_OF_SIGHT_MS = 2000;

export interface ScannerHandle {
  /** Takes the keyboard back, or a desk scanner's Enter would press whatever was last clicked. */
  listen(): void;
}

interface Props {
  onScan(code: string): Answer | Promise<Answer>;
  ref?: Ref<ScannerHandle>;
}

/** Takes codes from the camera, a scanner that types or the keyboard, and answers each. */
export function Scanner({ onScan, ref }: Props) {
  const t = useScanText();
  const { BarcodeCamera, signalScan } = useServices();
  const [byCamera, setByCamera] = useState(!useIsDesk());
  const [typed, setTyped] = useState('');
  const [answer, setAnswer] = useState<Answer>();
  const input = useRef<TextInput & { focus(inBrowser: { preventScroll: boolean }): void }>(null);
  const lastSeen = useRef(new Map<string, number>());
  const listen = () => void (byCamera || input.current?.focus({ preventScroll: true }));
  useImperativeHandle(ref, () => ({ listen }));
  const shown = useSheetShown();
  const onShown = useEffectEvent(listen);
  useEffect(() => void (shown && onShown()), [shown]);

  async function scan(code: string) {
    const next = await onScan(code);
    setAnswer(next);
    signalScan(next.signal);
  }

  function see(code: string) {
    const now = Date.now();
    if (now - (lastSeen.current.get(code) ?? 0) > OUT_OF_SIGHT_MS) void scan(code);
    lastSeen.current.set(code, now);
  }

  function submit(code: string) {
    setTyped('');
    if (code) void scan(code);
  }

  function switchCamera() {
    if (byCamera) input.current?.focus();
    setByCamera(!byCamera);
  }

  return (
    <Column>
      <Suspense>{byCamera && <BarcodeCamera onSee={see} />}</Suspense>
      <AnswerPanel answer={answer} />
      <Row align="flex-end">
        <TextField
          grow
          ref={input}
          label={t('code')}
          placeholder={t('codeHint')}
          autoFocus={!byCamera}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={false}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text.trim())}
        />
        <Button
          iconOnly
          icon={byCamera ? CameraOff : Camera}
          label={t(byCamera ? 'stopCamera' : 'useCamera')}
          onPress={switchCamera}
        />
      </Row>
    </Column>
  );
}
