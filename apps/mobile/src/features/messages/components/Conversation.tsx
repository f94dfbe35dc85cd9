import { Column } from '../../../components/ui/Layout';
import { Loaded } from '../../../components/ui/Loaded';
import { useConversation } from '../hooks/useConversation';
import { Composer } from './Composer';
import { Transcript } from './Transcript';

export function Conversation({ routeId }: { routeId: string }) {
  const conversation = useConversation(routeId);
  return (
    <Column grow>
      <Column grow>
        <Loaded query={conversation}>{(lines) => <Transcript lines={lines} />}</Loaded>
      </Column>
      {conversation.error?.code !== 'NOT_FOUND' && <Composer routeId={routeId} />}
    </Column>
  );
}
