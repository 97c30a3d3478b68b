import Open from 'lucide-react-native/icons/square-arrow-out-up-right';
import type { PropsWithChildren } from 'react';
import { attempt, Button, Card, ScrollArea, Text } from '@/components';
import { useSession } from '@/features/editor/store';
import { openSource } from '../open-source';

/** Stands in for a tool that needs transforms or a palette, which a sub-flame layer takes from its source. */
export function SubFlameNotice({ children }: PropsWithChildren) {
  const layer = useSession((session) => session.layer);
  const isCopy = layer.subFlameRef?.embedded !== undefined;
  return (
    <ScrollArea>
      <Card title="This layer is a sub-flame">
        <Text tone="muted" className="mb-2">
          {isCopy
            ? 'It holds its own copy of another fractal. Add that copy to your library to edit it.'
            : 'Its transforms and colours belong to another fractal. Changes made there show here.'}
        </Text>
        <Button
          variant="primary"
          icon={Open}
          label={isCopy ? 'Add to library and open' : 'Open the source'}
          onPress={() => attempt(() => openSource(layer))}
        />
      </Card>
      {children}
    </ScrollArea>
  );
}
