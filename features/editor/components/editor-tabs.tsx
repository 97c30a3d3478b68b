import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Activity, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { useSession } from '../store';
import { EDITOR_TABS, type EditorTab } from '../tabs';

const Tabs = createBottomTabNavigator();

export const TAB_BAR_HEIGHT = 52;

const tabNamed = (name: string): EditorTab => EDITOR_TABS.find((tab) => tab.name === name) as EditorTab;

/** Seven tabs share a small phone, so each takes the width of its word. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-page px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, short = name } = tabNamed(name);
        const selected = index === state.index;
        const tone = selected ? 'ink' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={selected}
            className="min-w-11 shrink grow items-center justify-center gap-1"
            style={{ height: TAB_BAR_HEIGHT - 1 }}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            {selected && <View className="absolute -top-px h-0.5 w-8 rounded-full bg-primary" />}
            <Icon as={icon} tone={tone} />
            <Text
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="font-medium text-[10px] leading-3"
            >
              {short}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A hidden panel must not redraw on every frame of a drag. */
function WhileShown({ name, children }: { name: string; children: ReactNode }) {
  const shown = useNavigationState(({ routes, index }) => routes[index].name === name);
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}

interface EditorTabsProps {
  onPress(): void;
  onFocus(tab: EditorTab): void;
}

export const EditorTabs = memo(function EditorTabs({ onPress, onFocus }: EditorTabsProps) {
  const is3D = useSession(({ fractal }) => fractal.dimension === '3D');
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent', overflow: 'hidden' } }}
      screenListeners={({ route }) => ({ tabPress: onPress, focus: () => onFocus(tabNamed(route.name)) })}
      screenLayout={({ route, children }) => <WhileShown name={route.name}>{children}</WhileShown>}
    >
      {EDITOR_TABS.filter(({ only3D }) => is3D || !only3D).map(({ name, Panel }) => (
        <Tabs.Screen key={name} name={name} component={Panel} />
      ))}
    </Tabs.Navigator>
  );
});
