import { Card, ColorRow, ScrollArea, Slider, Switch } from '@/components';
import { applyEdit, editingRender, useSession } from '@/features/editor/store';
import { DEFAULT_RENDER } from '@/flame/defaults';
import { setRender } from '@/flame/edits';
import { LIMITS } from '@/flame/schema';

/** How density becomes light. None of it iterates again, so the preview follows at once. */
export function LightCards() {
  const render = useSession(({ fractal }) => fractal.render);
  const transparent = render.background === 'transparent';
  return (
    <>
      <Card>
        <Slider
          log
          label="Brightness"
          value={render.brightness}
          range={{ min: 0.2, max: 100 }}
          limits={LIMITS.brightness}
          step={0.1}
          {...editingRender('brightness')}
        />
        <Slider label="Gamma" value={render.gamma} range={LIMITS.gamma} step={0.05} {...editingRender('gamma')} />
        <Slider label="Vibrancy" value={render.vibrancy} range={LIMITS.unit} {...editingRender('vibrancy')} />
      </Card>
      <Card>
        <Switch
          label="Transparent background"
          value={transparent}
          onChange={(on) =>
            applyEdit((fractal) => setRender(fractal, { background: on ? 'transparent' : DEFAULT_RENDER.background }))
          }
        />
        {!transparent && <ColorRow label="Background" value={render.background} {...editingRender('background')} />}
      </Card>
    </>
  );
}

export function LightSection() {
  return (
    <ScrollArea>
      <LightCards />
    </ScrollArea>
  );
}
