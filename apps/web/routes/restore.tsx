import { MailedLinkScreen } from '../src/features/account/screen/MailedLinkScreen';

export default function CancelDeletion() {
  return <MailedLinkScreen purpose="cancelDeletion" />;
}
