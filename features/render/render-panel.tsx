import { ScrollArea } from '@/components';
import { LightCards } from '@/features/color/light-section';
import { AdvancedCard, FileCard } from './components/advanced-card';
import { QualityCard } from './components/quality-card';
import { RenderBar } from './components/render-bar';
import { SizeCard } from './components/size-card';

export function RenderPanel() {
  return (
    <ScrollArea footer={<RenderBar />}>
      <SizeCard />
      <QualityCard />
      <LightCards />
      <AdvancedCard />
      <FileCard />
    </ScrollArea>
  );
}
