import { FlatList } from 'react-native';
import LICENCES from '@/build/licences.json';
import { Header, prompt, Row, Screen, ScrollArea, Sheet, Text } from '@/components';
import type { ScreenProps } from '@/features/navigation/routes';

function showLicence({ name, licence, text }: (typeof LICENCES.packages)[number]): Promise<unknown> {
  const paragraphs = text.map((index) => LICENCES.paragraphs[index]).join('\n\n');
  return prompt((answer, open) => (
    <Sheet open={open} onClose={() => answer(undefined)} title={name} size="tall">
      <ScrollArea className="px-5">
        <Text selectable>{paragraphs || `The package holds no licence text. It names ${licence ?? 'none'}.`}</Text>
      </ScrollArea>
    </Sheet>
  ));
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  return (
    <Screen bottomInset>
      <Header title="Open-source licences" onBack={navigation.goBack} />
      <FlatList
        contentContainerClassName="w-full max-w-2xl px-5"
        data={LICENCES.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        renderItem={({ item }) => <Row label={item.name} value={item.licence} onPress={() => showLicence(item)} />}
      />
    </Screen>
  );
}
