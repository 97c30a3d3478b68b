import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Card, IconButton, MenuButton, Row, ScrollArea, Text } from '@/components';
import type { Script } from '@/flame/schema';
import { BUNDLED_SCRIPTS } from '../bundled';
import { useRun } from '../runs';
import { askForNewScript, KINDS, scriptActions } from '../script-actions';
import { scripts } from '../scripts';

interface ScriptListProps {
  kinds: Script['kind'][];
  onEdit(script: Script): void;
  onRun(script: Script): void;
}

const BUNDLED_TITLES = { modify: 'Tweak this fractal', create: 'Create a fractal' };

export function ScriptList({ kinds, onEdit, onRun }: ScriptListProps) {
  const own = scripts.useAll().filter(({ kind }) => kinds.includes(kind));
  const runningId = useRun(({ run }) => (run?.outcome ? undefined : run?.script.id));

  const rowOf = (script: Script) => (
    <View key={script.id} className="-mr-2.5 flex-row items-center">
      <Row
        label={script.name}
        icon={KINDS[script.kind].icon}
        accessibilityHint={`${KINDS[script.kind].label}. Shows its code.`}
        className="flex-1"
        onPress={() => onEdit(script)}
      >
        {null}
      </Row>
      {!script.bundled && (
        <MenuButton
          label={`Actions for ${script.name}`}
          title={script.name}
          tone="muted"
          actions={scriptActions(script, onEdit)}
        />
      )}
      <IconButton
        icon={Play}
        label={`Run ${script.name}`}
        busy={script.id === runningId}
        onPress={() => onRun(script)}
      />
    </View>
  );

  return (
    <ScrollArea>
      <Card
        title="Your scripts"
        actions={<IconButton icon={Plus} label="New script" onPress={() => askForNewScript(kinds, onEdit)} />}
      >
        {own.length > 0 ? (
          <View>{own.map(rowOf)}</View>
        ) : (
          <Text tone="muted">Write one, or open an example below and change it.</Text>
        )}
      </Card>
      {kinds.map((kind) => (
        <Card key={kind} title={BUNDLED_TITLES[kind]}>
          <View>{BUNDLED_SCRIPTS.filter((script) => script.kind === kind).map(rowOf)}</View>
        </Card>
      ))}
    </ScrollArea>
  );
}
