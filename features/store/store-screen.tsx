import { useFocusEffect } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ActivityIndicator } from 'react-native';
import { Banner, Button, Header, Screen, ScrollArea } from '@/components';
import type { ScreenProps } from '@/features/navigation/routes';
import { useColors } from '@/hooks/use-theme';
import { billing, PRODUCTS } from '@/services/billing';
import { AddOnCard } from './components/add-on-card';
import { TestStoreCard } from './components/test-store-card';
import { refreshShop, restore, UNAVAILABLE, useShop } from './shop';
import { checkTrial } from './trial';

const refresh = (): void => void checkTrial().then(refreshShop);

/** A root tab, and with `onBack` the screen that a locked control pushes. */
export function StoreScreen({ onBack }: { onBack?(): void }) {
  const { waitingFor, isUnavailable } = useShop();
  const { muted } = useColors();
  useFocusEffect(refresh);

  return (
    <Screen bottomInset={Boolean(onBack)}>
      <Header title={billing.kind === 'local' ? 'Store (test)' : 'Store'} onBack={onBack}>
        {waitingFor && <ActivityIndicator aria-label="Waiting for the store" color={muted} />}
        {billing.kind !== 'absent' && (
          <Button size="pill" className="mx-3" label="Restore" disabled={waitingFor !== null} onPress={restore} />
        )}
      </Header>
      <ScrollArea className="w-full max-w-2xl px-5">
        {billing.kind === 'absent' && <Banner icon={Smartphone} tone="info" message="Purchases need the phone app." />}
        {isUnavailable && (
          <Banner icon={CloudOff} message={UNAVAILABLE}>
            <Button variant="ghost" label="Retry" onPress={refreshShop} />
          </Banner>
        )}
        {PRODUCTS.map((product) => (
          <AddOnCard key={product} product={product} />
        ))}
        {billing.kind === 'local' && <TestStoreCard />}
      </ScrollArea>
    </Screen>
  );
}

export const PushedStoreScreen = ({ navigation }: ScreenProps<'AddOns'>) => <StoreScreen onBack={navigation.goBack} />;
