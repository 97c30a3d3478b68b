import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Button, IconButton, Picture, Text } from '@/components';
import { useSmallPicture } from '@/features/editor/use-small-picture';
import type { Fractal } from '@/flame/schema';
import { useColors } from '@/hooks/use-theme';
import { clearRun, hasSucceeded, useRun, type Run } from '../runs';

const RESULT_PICTURE = { width: 160, height: 160, quality: 30 };

function ResultPicture({ fractal }: { fractal: Fractal }) {
  return <Picture uri={useSmallPicture(fractal, RESULT_PICTURE)} className="my-1.5 -ml-2 w-16" />;
}

function verdictOf({ script, outcome }: Run): string {
  if (!outcome) return `Running ${script.name}…`;
  return 'line' in outcome ? `Line ${outcome.line}: ${outcome.message}` : outcome.message;
}

/** What the latest run printed, and how it ended. */
export function ScriptConsole({ onOpen }: { onOpen(fractal: Fractal): void }) {
  const { run } = useRun();
  const colors = useColors();
  const output = useRef<ScrollView>(null);
  if (!run) return null;
  const success = hasSucceeded(run.outcome) ? run.outcome : undefined;

  return (
    <View role="group" aria-label="Console" className="border-t border-line bg-tile pl-5 pr-2">
      {run.output.length > 0 && (
        <ScrollView
          ref={output}
          tabIndex={0}
          className="mr-2.5 mt-2.5 max-h-24"
          onContentSizeChange={() => output.current?.scrollToEnd({ animated: false })}
        >
          <Text variant="code" selectable>
            {run.output.join('\n')}
          </Text>
        </ScrollView>
      )}
      <View className="min-h-14 flex-row items-center gap-2.5">
        {success && <ResultPicture fractal={success.fractal} />}
        {!run.outcome && <ActivityIndicator color={colors.muted} aria-hidden />}
        <Text
          role="status"
          aria-live="polite"
          selectable
          numberOfLines={5}
          tone={run.outcome && !success ? 'danger' : 'ink'}
          className="flex-1 py-2"
        >
          {verdictOf(run)}
        </Text>
        {success?.created && <Button label="Open" onPress={() => onOpen(success.fractal)} />}
        {run.outcome ? (
          <IconButton icon={X} label="Clear the console" tone="muted" onPress={clearRun} />
        ) : (
          <Button label="Stop" className="mr-0.5" onPress={run.stop} />
        )}
      </View>
    </View>
  );
}
