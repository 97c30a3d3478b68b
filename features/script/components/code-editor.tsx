import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Input, Text } from '@/components';
import { FONTS } from '@/constants/theme';

const CODE = { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20, fontVariant: ['no-contextual' as const] };
const GUTTER = 44;
const RIGHT_MARGIN = 8;
/** A row for each line would stall the screen on a pasted file far longer than this. */
const MOST_NUMBERED = 2000;

/** An unseen copy of the line gives the row its height, so that numbers stay level with lines that wrap. */
const Line = memo(function Line({ number, text, faulty }: { number?: number; text: string; faulty?: boolean }) {
  return (
    <View className={cn('flex-row border-l-2', faulty ? 'border-danger bg-well' : 'border-transparent')}>
      <Text
        tone={faulty ? 'danger' : 'muted'}
        className="pr-2 text-right"
        numberOfLines={1}
        style={[CODE, { width: GUTTER - 2 }]}
      >
        {number}
      </Text>
      <Text textBreakStrategy="simple" className="flex-1 opacity-0" style={[CODE, { marginRight: RIGHT_MARGIN }]}>
        {text || ' '}
      </Text>
    </View>
  );
});

interface CodeEditorProps {
  /** From then on it keeps the text itself: a value that came back late through the sheet would undo fast typing. */
  initialSource: string;
  faultyLine?: number;
  onChange(source: string): void;
}

/** As high as its text: put it in something that scrolls. */
export function CodeEditor({ initialSource, faultyLine, onChange }: CodeEditorProps) {
  const [source, setSource] = useState(initialSource);
  const lines = source.split('\n');
  return (
    <View className="min-h-60 pb-10">
      <View aria-hidden>
        {lines.slice(0, MOST_NUMBERED).map((text, index) => (
          <Line key={index} number={index + 1} text={text} faulty={index + 1 === faultyLine} />
        ))}
        {lines.length > MOST_NUMBERED && <Line text={lines.slice(MOST_NUMBERED).join('\n')} />}
      </View>
      <Input
        label="Code"
        value={source}
        onChangeText={(typed) => {
          setSource(typed);
          onChange(typed);
        }}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        textBreakStrategy="simple"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        // On iOS this keyboard is the one that types straight quotes.
        keyboardType="ascii-capable"
        style={[CODE, { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: RIGHT_MARGIN, paddingTop: 0 }]}
      />
    </View>
  );
}
