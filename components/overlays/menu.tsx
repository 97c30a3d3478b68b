import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from '../controls/button';
import { Icon, type Glyph } from '../icon';
import { Row } from '../layout/row';
import { prompt } from './prompt-host';
import { Sheet } from './sheet';
import { attempt } from './toasts';

export interface MenuAction {
  label: string;
  caption?: string;
  icon?: Glyph;
  destructive?: boolean;
  disabled?: boolean;
  /** Ticks the current choice, in a menu that picks one. */
  selected?: boolean;
  /** Whatever it throws or rejects with is shown. */
  run(): unknown;
}

/** Resolves once the chosen action has run, or the menu was dismissed. */
export function showMenu(title: string, actions: readonly MenuAction[]): Promise<unknown> {
  return prompt<unknown>((answer, open) => (
    <Sheet open={open} title={title} size="fit" onClose={() => answer(undefined)}>
      <View role="menu" aria-label={title} className="rounded-xl bg-tile py-1">
        {actions.map(({ run, destructive, selected, ...row }) => (
          <Row
            key={row.label}
            role="menuitem"
            tone={destructive ? 'danger' : 'ink'}
            className="min-h-12 px-4"
            // Run inside the tap, since a browser opens its file picker only then.
            onPress={() => open && answer(attempt(run))}
            {...row}
          >
            {selected ? <Icon as={Check} size={18} /> : null}
          </Row>
        ))}
      </View>
    </Sheet>
  ));
}

interface MenuButtonProps extends Omit<IconButtonProps, 'icon'> {
  icon?: Glyph;
  /** The menu's heading, where it differs from the button's label. */
  title?: string;
  actions: readonly MenuAction[];
}

export function MenuButton({ icon = Ellipsis, title, actions, ...button }: MenuButtonProps) {
  return <IconButton icon={icon} onPress={() => showMenu(title ?? button.label, actions)} {...button} />;
}
