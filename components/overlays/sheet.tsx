import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION, SHEET_MAX_WIDTH } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';
import { useTiming } from '@/hooks/use-timing';
import { IconButton } from '../controls/button';
import { Text } from '../text';
import { Overlay } from './overlay';

const HEIGHTS = { form: '70%', tall: '85%', full: '100%' };

export interface SheetProps {
  open: boolean;
  onClose(): void;
  title: string;
  /** `fit` is as high as its children, with gutters. The others are filled by a ScrollArea or a ScrollingGrid. */
  size?: 'fit' | keyof typeof HEIGHTS;
  /** Beside the title: a pill or icon buttons. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A modal sheet. Its children mount when it opens. */
export function Sheet(props: SheetProps) {
  const [present, setPresent] = useState(props.open);
  if (props.open && !present) setPresent(true);

  useEffect(() => {
    // The keyboard of the screen underneath would cover it.
    if (props.open) return Keyboard.dismiss();
    const timer = setTimeout(() => setPresent(false), MOTION.dialog);
    return () => clearTimeout(timer);
  }, [props.open]);

  if (!present) return null;
  return (
    <Overlay label={props.title} onDismiss={props.onClose} leaving={!props.open}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ open, onClose, title, size = 'tall', actions, children }: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useLayout();
  const { duration, easing } = useTiming(open ? MOTION.sheet : MOTION.dialog);

  useEffect(() => {
    const current = sheet.current;
    if (open) return;
    current?.close();
    return () => current?.expand();
  }, [open]);

  const header = (
    <View className="flex-row items-center pb-1 pl-5 pr-2">
      <Text variant="heading" className="flex-1" numberOfLines={1}>
        {title}
      </Text>
      {actions}
      <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableOverDrag={false}
      enableDynamicSizing={size === 'fit'}
      snapPoints={size === 'fit' ? undefined : [HEIGHTS[size]]}
      topInset={insets.top + 8}
      keyboardBehavior={size === 'fit' ? 'interactive' : 'extend'}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration, easing }}
      onClose={() => open && onClose()}
      containerStyle={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
      backgroundComponent={null}
      handleComponent={Grabber}
      style={{ backgroundColor: colors.page, borderTopLeftRadius: 20, borderTopRightRadius: 20 }}
    >
      {size === 'fit' ? (
        <BottomSheetView>
          {header}
          <ScrollView style={{ maxHeight: height * 0.75 }} keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
              {children}
            </View>
          </ScrollView>
        </BottomSheetView>
      ) : (
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {header}
          {children}
        </View>
      )}
    </BottomSheet>
  );
}

export function Grabber() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-track" />
    </View>
  );
}
