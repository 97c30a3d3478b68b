import fc from 'fast-check';
import * as animate from '@/flame/animation';
import { samplePalette } from '@/flame/color';
import { blankFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';
import { addFinalTransform, convertTo3D, deleteTransform, setRender } from '@/flame/edits';
import { identity } from '@/flame/matrix';
import { Refusal } from '@/flame/refusal';
import { animationSchema, fractalSchema, parseRecord } from '@/flame/schema';

const { changed, frameAt, frameCount, updateClip } = animate;
const near = (values) => values.map((value) => expect.closeTo(value, 9));
const base = blankFractal();
const [layer] = base.layers;
const bright = (brightness) => setRender(base, { brightness });
const onClip = (animation, edit, index = 0) => updateClip(animation, animation.clips[index].id, edit);
const brightnesses = (animation, curve) =>
  Array.from(
    { length: frameCount(animation) },
    (_, frame) => frameAt(animation, frame, curve).fractal.render.brightness,
  );

function morph(fields, easing = 'linear') {
  const oneSecond = onClip(animate.newAnimation(bright(0)), (clip) => animate.resizeClip(clip, 1));
  const eased = onClip(oneSecond, (clip) => animate.updateKeyframe(clip, 0, { easing }));
  const ended = onClip(eased, (clip) => animate.updateKeyframe(clip, 1, { fractalSnapshot: bright(276) }));
  return changed(ended, { fps: 24, motion: 'morph', ...fields });
}

describe('loops', () => {
  const affines = (fractal) => fractal.layers[0].transforms.map(({ affine }) => affine);

  test('each transform turns about its own origin, by its own whole turns', () => {
    const [, second, third] = layer.transforms.map((transform) => animate.turnKey(layer, transform));
    const loop = { ...animate.PLAIN_LOOP, turns: { [second]: -1, [third]: 0 } };
    expect(affines(animate.loopAt(base, loop, 0.25))).toEqual([
      near([0, -0.5, 0, 0.5, 0, -0.4375]),
      near([0, 0.5, -0.5, -0.5, 0, 0.4375]),
      near([0.5, 0, 0.5, 0, 0.5, 0.4375]),
    ]);
  });

  test('a final transform and one that does not rotate keep still, and sub-flames turn', () => {
    const still = addFinalTransform({ ...layer, transforms: [newTransform('2D', { rotates: false })] });
    const ref = { fractalId: base.id, matrix: identity('2D'), embedded: base };
    const fractal = { ...base, layers: [still, newLayer('2D', { transforms: [], subFlameRef: ref })] };
    const { layers } = animate.loopAt(fractal, animate.PLAIN_LOOP, 0.25);
    expect(layers[0]).toEqual(still);
    expect(affines(layers[1].subFlameRef.embedded)[0]).toEqual(near([0, -0.5, 0, 0.5, 0, -0.4375]));
    expect(animate.loopMoves({ ...base, layers: [still] }, animate.PLAIN_LOOP)).toBe(false);
  });

  test('the last frame leads into the first by one ordinary step', () => {
    const loop = { turns: {}, paletteTurns: 1, cameraTurns: -2 };
    const animation = changed(animate.newAnimation(base), { loop });
    const numbersAt = (frame) => {
      const { fractal } = frameAt(animation, frame);
      const angle = (fractal.camera.rotate * Math.PI) / 180;
      return [
        affines(fractal).flat(),
        [Math.cos(angle), Math.sin(angle)],
        samplePalette(fractal.palette, [0, 1]).flat(),
      ];
    };
    const step = (a, b) => numbersAt(a).map((part, i) => Math.hypot(...part.map((v, j) => v - numbersAt(b)[i][j])));
    const [seam, ordinary] = [step(179, 0), step(1, 2)];
    expect(frameAt(animation, 0).fractal).toEqual(base);
    expect(seam.slice(0, 2)).toEqual(near(ordinary.slice(0, 2)));
    expect(seam[2]).toBeLessThan(ordinary[2] * 1.5);
  });

  test('the shutter is centred on the frame', () => {
    const loop = { ...animate.PLAIN_LOOP, cameraTurns: 1 };
    const { moments } = frameAt(changed(animate.newAnimation(base), { loop, motionBlur: 0.5 }), 10);
    const angles = moments.map(({ camera }) => camera.rotate);
    expect(angles[0] + angles.at(-1)).toBeCloseTo(40, 9);
    expect(angles.at(-1) - angles[0]).toBeCloseTo(1 - 1 / angles.length, 9);
  });
});

describe('morphs', () => {
  test('one way, the first and last frames are the keyframes', () => {
    expect(brightnesses(morph())).toEqual(near(Array.from({ length: 24 }, (_, frame) => frame * 12)));
    expect(frameAt(morph(), 23)).toEqual({ fractal: bright(276) });
  });

  test('there and back, it reaches the end and stops one frame short of the start', () => {
    const expected = Array.from({ length: 24 }, (_, frame) => 23 * Math.min(frame, 24 - frame));
    expect(brightnesses(morph({ motion: 'round-trip' }))).toEqual(near(expected));
  });

  test('smooth easing starts and ends slowly', () => {
    const values = brightnesses(morph({ motion: 'round-trip' }, 'smooth'));
    expect([values[3], values[6], values[9]]).toEqual(near([0.15625, 0.5, 0.84375].map((t) => t * 276)));
  });

  test('identical keyframes give identical frames without blur', () => {
    const still = changed(animate.newAnimation(base), { motion: 'morph' });
    for (const frame of [0, 1, 90, 179]) expect(frameAt(still, frame)).toEqual({ fractal: base });
  });

  test('video goes over the matte, and PNG frames stay transparent', () => {
    const clear = changed(animate.newAnimation(setRender(base, { background: 'transparent' })), { matte: '#123456' });
    expect(frameAt(clear, 5).fractal.render.background).toBe('#123456');
    expect(frameAt(changed(clear, { output: 'frames' }), 5).fractal.render.background).toBe('transparent');
  });

  test.each([0.5, 61])('a basic animation of %d seconds is refused', (seconds) => {
    expect(() => onClip(morph(), (clip) => animate.resizeClip(clip, seconds))).toThrow('lasts 1 to 60 seconds');
  });
});

describe('sequences', () => {
  const twoClips = () => {
    const added = animate.addClip(animate.newSequence(morph()), bright(7));
    return onClip(added, (clip) => ({ ...animate.resizeClip(clip, 0.5), start: 1.5 }), 1);
  };
  const weightBinding = { path: 'layers[0].transforms[2].weight', min: 0.2, max: 1, source: 'audio' };

  test('a gap holds the last frame, and the first before any clip', () => {
    expect(brightnesses(twoClips()).slice(22)).toEqual(near([264, ...Array(13).fill(276), ...Array(12).fill(7)]));
    const late = onClip(twoClips(), (clip) => ({ ...clip, start: 0.5 }));
    expect(brightnesses(late).slice(0, 14)).toEqual(near([...Array(13).fill(0), 12]));
  });

  test('clips cannot overlap or pass an hour, but can change places', () => {
    const moved = (start) => onClip(twoClips(), (clip) => ({ ...clip, start }));
    expect(() => moved(0.75)).toThrow('Clips cannot overlap.');
    expect(() => moved(3599.5)).toThrow('at most 60 minutes');
    expect(moved(2).clips.map(({ duration }) => duration)).toEqual([0.5, 1]);
    expect(() => animate.addClip(morph(), base)).toThrow('one clip');
  });

  test('resizing a clip rescales its keyframes', () => {
    const clip = animate.resizeClip(animate.addKeyframe(twoClips().clips[0], base), 8);
    expect(clip.keyframes.map(({ t }) => t)).toEqual([0, 4, 8]);
  });

  test('any run of edits leaves a record that can be read back', () => {
    const amount = fc.oneof(fc.double({ min: -1, max: 12 }), fc.constantFrom(NaN, Infinity, 3600));
    const edits = [
      (animation) => animate.addClip(animation, base),
      (animation, id) => animate.deleteClip(animation, id),
      (animation, id, x) => updateClip(animation, id, (clip) => ({ ...clip, start: x })),
      (animation, id, x) => updateClip(animation, id, (clip) => animate.resizeClip(clip, x)),
      (animation, id) => updateClip(animation, id, (clip) => animate.addKeyframe(clip, base)),
      (animation, id, t) => updateClip(animation, id, (clip) => animate.updateKeyframe(clip, 1, { t })),
      (animation, id) => updateClip(animation, id, (clip) => animate.deleteKeyframe(clip, 0)),
      (animation, id, max) => updateClip(animation, id, (clip) => animate.bind(clip, { ...weightBinding, max })),
    ];
    const run = (steps) => {
      let animation = twoClips();
      for (const [edit, index, x] of steps) {
        try {
          animation = edit(animation, animation.clips[index % animation.clips.length].id, x);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      parseRecord(animationSchema, JSON.parse(JSON.stringify(animation)));
      parseRecord(fractalSchema, frameAt(animation, frameCount(animation) - 1).fractal);
    };
    const step = fc.tuple(fc.constantFrom(...edits), fc.nat(), amount);
    fc.assert(fc.property(fc.array(step, { maxLength: 30, size: 'max' }), run), { seed: 3, numRuns: 80 });
  });

  test('a bound value is min + level × (max − min), and a gap holds it', () => {
    const bound = onClip(twoClips(), (clip) => animate.bind(clip, weightBinding));
    const weightAt = (frame) => frameAt(bound, frame, (at) => at / 100).fractal.layers[0].transforms[2].weight;
    expect([0, 10, 23, 30].map(weightAt)).toEqual(near([0.2, 0.28, 0.384, 0.384]));
  });

  test('every listed parameter can be driven to a value inside its limits', () => {
    const transforms = [newTransform('2D', { variations: [newVariation('julian')] }), newTransform('2D')];
    const fractal = convertTo3D({ ...base, layers: [addFinalTransform({ ...layer, transforms })] });
    for (const { path } of animate.bindablesOf(fractal).values()) {
      const bound = animate.withBoundValues(fractal, [{ path, min: 0, max: 2, source: 'audio' }], 0.5);
      expect(animate.bindablesOf(parseRecord(fractalSchema, bound)).get(path).value).toBe(1);
    }
  });

  test('a range outside the limits is refused, and a lost path is flagged', () => {
    const [clip] = twoClips().clips;
    expect(() => animate.bind(clip, { ...weightBinding, min: 0 })).toThrow('Weight must be above 0');
    expect(() => animate.bind(clip, { ...weightBinding, path: 'render.gamma' })).toThrow('at least 1 and at most 5');
    const fractalSnapshot = { ...base, layers: [deleteTransform(layer, layer.transforms[0].id)] };
    const lost = animate.updateKeyframe(animate.bind(clip, weightBinding), 1, { fractalSnapshot });
    expect(animate.bindingProblem(lost, weightBinding)).toMatch('is missing from a keyframe');
    expect(() => animate.checkExportable(onClip(twoClips(), () => lost))).toThrow('binding of clip 1');
  });
});

describe('the envelope', () => {
  // Silent for a second, at half strength for one, then full for one.
  const loudness = animate.packLoudness(Float32Array.from({ length: 360 }, (_, i) => Math.floor(i / 120) * 0.1));

  test.each([24, 30, 60])('at %d fps it follows timeline time, and is 0 in silence and past the end', (fps) => {
    const { at, frames } = animate.envelopeOf(loudness, fps);
    expect(frames).toBe(3 * fps);
    expect([fps - 1, fps, 2 * fps, 3 * fps].map((frame) => at(frame, 0))).toEqual([0, expect.closeTo(0.5, 4), 1, 0]);
    expect(at(3 * fps, 1)).toBe(0);
  });

  test('smoothing is a moving average over that many seconds', () => {
    const { at } = animate.envelopeOf(loudness, 30);
    for (let frame = 7; frame < 83; frame++) {
      const window = Array.from({ length: 15 }, (_, offset) => at(frame - 7 + offset, 0));
      expect(at(frame, 0.5)).toBeCloseTo(window.reduce((a, b) => a + b) / 15, 9);
    }
  });

  test('a silent file stays at 0', () => {
    expect(animate.envelopeOf(animate.packLoudness(new Float32Array(240)), 30).at(10, 0.3)).toBe(0);
  });
});
