import { MailedLinkScreen } from '../src/features/account/screen/MailedLinkScreen';

export default function ConfirmEmail() {
  return <MailedLinkScreen purpose="confirmEmail" />;
}
