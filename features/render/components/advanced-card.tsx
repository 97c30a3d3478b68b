import { Card, Slider, Switch } from '@/components';
import { editingRender, useSession } from '@/features/editor/store';
import { LIMITS } from '@/flame/schema';
import { useRenderOptions } from '../options';

const SLIDERS = [
  { field: 'supersample', label: 'Supersampling', range: LIMITS.supersample, whole: true, unit: '×' },
  { field: 'filterRadius', label: 'Softness', range: LIMITS.filterRadius, step: 0.05 },
  { field: 'densityRadius', label: 'Noise smoothing', range: LIMITS.densityRadius, step: 0.5 },
  { field: 'gammaThreshold', label: 'Gamma threshold', range: { min: 0, max: 0.2 }, limits: LIMITS.gammaThreshold },
  { field: 'highlightPower', label: 'Highlight power', range: { min: -1, max: 5 }, limits: LIMITS.highlightPower },
] as const;

export function AdvancedCard() {
  const render = useSession(({ fractal }) => fractal.render);
  return (
    <Card title="Advanced" fold="closed">
      {SLIDERS.map(({ field, ...slider }) => (
        <Slider key={field} value={render[field]} {...slider} {...editingRender(field)} />
      ))}
    </Card>
  );
}

export function FileCard() {
  const embedDocument = useRenderOptions((options) => options.embedDocument);
  return (
    <Card>
      <Switch
        label="Editable PNG"
        caption="Anyone with the file can open it as this fractal"
        value={embedDocument}
        onChange={(on) => useRenderOptions.setState({ embedDocument: on })}
      />
    </Card>
  );
}
