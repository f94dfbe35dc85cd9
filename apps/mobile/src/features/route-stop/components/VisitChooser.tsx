import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { VisitMark } from '../../routes/components/VisitMark';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import type { Visit } from '../../routes/model/visits';

interface Props {
  title: string;
  visits: Visit[];
  onChoose(visit: Visit, index: number): void;
  onClose(): void;
}

export function VisitChooser({ title, visits, onChoose, onClose }: Props) {
  const words = useVisitWords();
  return (
    <Sheet title={title} onClose={onClose}>
      <List>
        {visits.map((visit, index) => (
          <ListRow
            key={visit.id}
            title={words.name(visit)}
            subtitle={words.subtitle(visit)}
            trailing={<VisitMark visit={visit} />}
            onPress={() => onChoose(visit, index)}
          />
        ))}
      </List>
    </Sheet>
  );
}
