import Code from 'lucide-react-native/icons/code';
import Dna from 'lucide-react-native/icons/dna';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ImageDown from 'lucide-react-native/icons/image-down';
import Pyramid from 'lucide-react-native/icons/pyramid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ComponentType } from 'react';
import type { Glyph } from '@/components';
import { BreederPanel } from '@/features/breeder/breeder-panel';
import { ModellerPanel } from '@/features/modeller/modeller-panel';
import { RenderPanel } from '@/features/render/render-panel';
import { ScriptPanel } from '@/features/script/script-panel';
import { TransformsPanel } from '@/features/transforms/transforms-panel';
import { VariantsPanel } from '@/features/variants/variants-panel';
import { EditPanel } from './components/edit-panel';

export interface EditorTab {
  name: string;
  /** Where the name is too long for a small phone's tab bar. */
  short?: string;
  icon: Glyph;
  /** While another tab shows, it keeps its state but its effects are cleaned up. */
  Panel: ComponentType;
  /** Opens the sheet as far as it goes. */
  tall?: boolean;
  only3D?: boolean;
}

export const EDITOR_TABS: EditorTab[] = [
  { name: 'Edit', icon: SlidersHorizontal, Panel: EditPanel },
  { name: 'Transforms', icon: Triangle, Panel: TransformsPanel },
  { name: 'Variants', icon: Grid3x3, Panel: VariantsPanel, tall: true },
  { name: 'Breeder', icon: Dna, Panel: BreederPanel, tall: true },
  { name: 'Script', icon: Code, Panel: ScriptPanel },
  { name: '3D Modeller', short: '3D', icon: Pyramid, Panel: ModellerPanel, only3D: true },
  { name: 'Render', icon: ImageDown, Panel: RenderPanel },
];
