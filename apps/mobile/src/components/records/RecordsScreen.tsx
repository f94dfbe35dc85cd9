import { useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType } from 'react';
import type { Query } from '../../store/queries';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { DrawingName } from '../ui/Drawing';
import { EmptyState } from '../ui/EmptyState';
import { List, ListRow } from '../ui/List';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import type { EditorProps } from './useRecordEditor';

interface Props<Saved> {
  title: string;
  addLabel: string;
  empty: { drawing: DrawingName; title: string; body: string };
  icon: LucideIcon;
  records: Query<Saved[]>;
  describe(record: Saved): { title: string; subtitle: string };
  Editor: ComponentType<EditorProps<Saved>>;
}

/** A short list under Settings, whose entries are added and changed in a sheet. */
export function RecordsScreen<Saved extends { id: string }>({
  title,
  addLabel,
  empty,
  icon,
  records,
  describe,
  Editor,
}: Props<Saved>) {
  const { add } = useLocalSearchParams();
  const [editing, setEditing] = useState<{ record?: Saved } | undefined>(add ? {} : undefined);
  return (
    <Screen
      title={title}
      back="/settings"
      footer={<Button main icon={Plus} label={addLabel} onPress={() => setEditing({})} />}
    >
      <Loaded query={records}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            <Card>
              <List>
                {list.map((record) => (
                  <ListRow
                    key={record.id}
                    icon={icon}
                    {...describe(record)}
                    onPress={() => setEditing({ record })}
                  />
                ))}
              </List>
            </Card>
          )
        }
      </Loaded>
      {editing && <Editor {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
