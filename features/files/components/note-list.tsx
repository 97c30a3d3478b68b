import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import type { Note } from '@/flame/formats';

export const isLoss = ({ kind }: Note): boolean => kind !== 'clamped';

/** Losses first. */
export function NoteList({ notes }: { notes: readonly Note[] }) {
  return (
    <View role="list" className="gap-2">
      {[...notes.filter(isLoss), ...notes.filter((note) => !isLoss(note))].map((note) => (
        <View key={note.text} role="listitem" className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon as={isLoss(note) ? TriangleAlert : Info} size={16} tone={isLoss(note) ? 'warning' : 'muted'} />
          </View>
          <Text className="flex-1">{note.text}</Text>
        </View>
      ))}
    </View>
  );
}
