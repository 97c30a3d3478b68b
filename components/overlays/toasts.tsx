import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { MOTION } from '@/constants/theme';
import { Cancelled } from '@/engine/protocol';
import { haptics } from '@/services/haptics';
import { Icon } from '../icon';
import { Text } from '../text';

const ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };
type Kind = keyof typeof ICONS;

const MS_PER_LETTER = 60;

function show(type: Kind, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: Math.max(MOTION.toast, message.length * MS_PER_LETTER) });
  AccessibilityInfo.announceForAccessibility(message);
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

export const showNotice = (message: string): void => show('info', message);
export const showSuccess = (message: string): void => show('success', message);

/** Shows a Refusal, any other error or a sentence, with a haptic. A cancelled call is no error. */
export function showError(error: unknown): void {
  if (error instanceof Cancelled) return;
  haptics.refusal();
  show('danger', messageOf(error));
}

/** Runs what a button does, and shows the error if it fails. */
export async function attempt<Result>(action: () => Result | Promise<Result>): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    showError(error);
  }
}

const toastOf =
  (kind: Kind): ToastConfig[string] =>
  // eslint-disable-next-line react/display-name -- the library calls it as a function
  ({ text1, isVisible }) =>
    isVisible && (
      <View
        role="alert"
        className="mx-4 max-w-lg flex-row items-center gap-2.5 rounded-segment border border-line bg-raised px-3.5 py-3 shadow-lg shadow-black/20"
      >
        <Icon as={ICONS[kind]} size={18} tone={kind} />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </View>
    );

const CONFIG = { success: toastOf('success'), info: toastOf('info'), danger: toastOf('danger') };

/** Toasts sit under the header, so that they never cover Back or Undo, and take no touches. */
export function Toasts() {
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Toast config={CONFIG} swipeable={false} topOffset={useSafeAreaInsets().top + 60} />
    </View>
  );
}
