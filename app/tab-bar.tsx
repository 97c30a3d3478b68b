import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, MotionView, Text, Touchable, type Glyph } from '@/components';
import { MOTION } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

const INDICATOR_WIDTH = 48;

/** The root tabs: a bar with a sliding line on phones, and a sidebar on wide screens. */
export function TabBar({ state, navigation, insets, icons }: BottomTabBarProps & { icons: Glyph[] }) {
  const { wide, width } = useLayout();
  const colors = useColors();

  const tabs = state.routes.map(({ key, name }, index) => {
    const selected = index === state.index;
    const tone = selected ? 'ink' : 'muted';
    return (
      <Touchable
        key={key}
        role="tab"
        label={name}
        aria-selected={selected}
        className={
          wide
            ? `min-h-11 flex-row items-center gap-3 rounded-segment px-3 ${selected ? 'bg-well' : ''}`
            : 'min-h-14 flex-1 items-center justify-center gap-1'
        }
        onPress={() => navigation.navigate(name)}
      >
        <Icon as={icons[index]} size={wide ? 20 : 22} tone={tone} />
        <Text variant={wide ? 'label' : 'caption'} tone={tone} className="font-medium">
          {name}
        </Text>
      </Touchable>
    );
  });

  if (wide) {
    return (
      <View className="bg-tile" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
        <Text variant="label" className="px-6 pb-4 pt-7 font-semibold">
          Fractal Art Creator
        </Text>
        <View role="tablist" aria-orientation="vertical" className="w-52 gap-1 px-3">
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <MotionView
        animate={{ translateX: ((state.index + 0.5) * width) / tabs.length - INDICATOR_WIDTH / 2 }}
        duration={MOTION.tab}
        style={{ position: 'absolute', top: -1, width: INDICATOR_WIDTH, height: 2, backgroundColor: colors.primary }}
      />
      <View role="tablist" className="flex-row">
        {tabs}
      </View>
    </View>
  );
}
