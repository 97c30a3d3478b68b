import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { attempt, Button, Icon, StatusPill, Text } from '@/components';
import { billing, type Product } from '@/services/billing';
import { ADD_ONS, standingOf } from '../add-ons';
import { useEntitlements } from '../entitlements';
import { buy, useShop } from '../shop';
import { startTrial, TRIAL_DAYS } from '../trial';

export function AddOnCard({ product }: { product: Product }) {
  const { name, icon, description } = ADD_ONS[product];
  const entitlements = useEntitlements();
  const { offers, waitingFor } = useShop();
  const price = offers.find((offer) => offer.product === product)?.price;
  const isForSale = entitlements[product] === 'none' && billing.kind !== 'absent';
  const offersTrial = product === 'gpu' && entitlements.gpu !== 'owned' && !entitlements.trialEndsAt;

  return (
    <View role="group" aria-label={name} className="gap-3 rounded-xl bg-tile p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-well">
          <Icon as={icon} size={24} />
        </View>
        <View className="flex-1 items-start">
          <Text variant="heading">{name}</Text>
          <View className="-ml-2">
            <StatusPill {...standingOf(product, entitlements)} />
          </View>
        </View>
      </View>
      <Text tone="muted">{description}</Text>
      {isForSale && (
        <Button
          variant="primary"
          icon={ShoppingBag}
          label={price ? `Buy for ${price}` : 'Buy'}
          busy={waitingFor === product}
          disabled={waitingFor !== null}
          onPress={() => buy(product)}
        />
      )}
      {offersTrial && (
        <View className="gap-2">
          <Button icon={Timer} label="Start GPU trial" onPress={() => attempt(startTrial)} />
          <Text variant="caption" tone="muted" className="text-center">
            Free for {TRIAL_DAYS} days, with no watermark.
          </Text>
        </View>
      )}
    </View>
  );
}
