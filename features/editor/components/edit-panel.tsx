import { useState } from 'react';
import { SegmentedControl } from '@/components';
import { LightSection } from '@/features/color/light-section';
import { PaletteSection } from '@/features/color/palette-section';
import { LayersSection } from '@/features/layers/layers-section';
import { ViewSection } from './view-section';

const SECTIONS = { Layers: LayersSection, Colour: PaletteSection, Light: LightSection, View: ViewSection };
type SectionName = keyof typeof SECTIONS;
const OPTIONS = (Object.keys(SECTIONS) as SectionName[]).map((value) => ({ value, label: value }));

export function EditPanel() {
  const [name, setName] = useState<SectionName>('Layers');
  const Section = SECTIONS[name];
  return (
    <>
      <SegmentedControl label="Section" options={OPTIONS} value={name} onChange={setName} className="mx-4 mb-2" />
      <Section />
    </>
  );
}
