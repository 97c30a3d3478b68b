import { FlatList, View } from 'react-native';
import { Button, Card, prompt, Sheet, Text } from '@/components';
import type { Note } from '@/flame/formats';
import { NoteList } from './note-list';

export interface ReportSection {
  title: string;
  notes: readonly Note[];
}

const sectionCard = ({ title, notes }: ReportSection) => (
  <Card title={title}>
    <NoteList notes={notes} />
  </Card>
);

export function showReport(title: string, summary: string, sections: readonly ReportSection[]): Promise<void> {
  return prompt<void>((answer, open) => {
    const heading = (
      <Text tone="muted" className="px-1">
        {summary}
      </Text>
    );
    const done = <Button label="Done" variant="primary" size="bar" onPress={() => answer()} />;
    return (
      <Sheet open={open} title={title} size={sections.length > 1 ? 'form' : 'fit'} onClose={() => answer()}>
        {sections.length > 1 ? (
          <>
            <FlatList
              data={sections}
              contentContainerClassName="gap-3 px-4 pb-4"
              ListHeaderComponent={heading}
              renderItem={({ item }) => sectionCard(item)}
            />
            <View className="px-4 py-2">{done}</View>
          </>
        ) : (
          <>
            {heading}
            {sectionCard(sections[0])}
            {done}
          </>
        )}
      </Sheet>
    );
  });
}
