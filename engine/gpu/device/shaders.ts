import { HEADER, RANDOM } from '../glsl';
import { EMPTY_BIN, HIT_UNITS, THINNED_HITS } from '../layout';

export interface ProgramSource {
  vertex: string;
  fragment: string;
  /** Outputs that go to a buffer. */
  captured?: string[];
}

/** Bins lie in a square texture in the order of their numbers, so no side of a picture is too long for a GPU. */
const PLACE = `ivec2 placeOf(int index, int side) { return ivec2(index % side, index / side); }`;

/** Plotting and draining must agree on this exactly. `heat` holds each bin's hits in the batch before. */
const THINNING = `
uniform usampler2D heat;
uniform vec4 batch; // Its size over the size of the one before.
float keptShare(ivec2 place) {
  return ${THINNED_HITS}.0 / max(${THINNED_HITS}.0, uintBitsToFloat(texelFetch(heat, place, 0).x) * batch.x);
}`;

const overTarget = (fragment: string): ProgramSource => ({
  vertex: `${HEADER}void main() { gl_Position = vec4(4 * (gl_VertexID & 1) - 1, 2 * (gl_VertexID & 2) - 1, 0, 1); }`,
  fragment: HEADER + fragment,
});

export const stepProgram = (vertex: string): ProgramSource => ({
  vertex,
  fragment: `${HEADER}out vec4 unused; void main() { unused = vec4(0.0); }`,
  captured: ['nextWalker', 'nextChoices', 'hit'],
});

/** Blends one step's hits into the batch. */
export const PLOT: ProgramSource = {
  vertex: `${HEADER}${RANDOM}${PLACE}${THINNING}
uniform sampler2D colorTable;
uniform vec4 picture; // Its bins. Those after them count lost walkers.
layout(location = 2) in vec2 hit;
flat out vec4 ink;

void main() {
  startRandom(1u);
  int side = textureSize(heat, 0).x;
  ivec2 place = placeOf(int(max(hit.x, 0.0)), side);
  vec4 color = texelFetch(colorTable, placeOf(int(hit.y), textureSize(colorTable, 0).x), 0);
  ink = min(floor((hit.x < picture.x ? color : vec4(1.0)) * ${HIT_UNITS}.0 + random()), ${HIT_UNITS}.0);
  bool isKept = hit.x >= 0.0 && random() < keptShare(place);
  gl_Position = vec4(isKept ? (2.0 * vec2(place) + 1.0) / float(side) - 1.0 : vec2(-4.0), 0.0, 1.0);
  gl_PointSize = 1.0;
}`,
  fragment: `${HEADER}flat in vec4 ink; out vec4 added; void main() { added = ink; }`,
};

/** Adds the batch to the totals. They are floats kept as bits, since iOS renders to no 32-bit float texture. */
export const DRAIN = overTarget(`${THINNING}
uniform sampler2D hits;
uniform usampler2D totals;
layout(location = 0) out uvec4 nextTotals;
layout(location = 1) out uint nextHeat;

void main() {
  ivec2 place = ivec2(gl_FragCoord.xy);
  vec4 added = (texelFetch(hits, place, 0) - (${EMPTY_BIN}.0)) / (${HIT_UNITS}.0 * keptShare(place));
  nextTotals = floatBitsToUint(uintBitsToFloat(texelFetch(totals, place, 0)) + added);
  nextHeat = floatBitsToUint(added.a);
}`);

/** Spells each float of the totals as one RGBA8 pixel, the only kind that every context reads back. */
export const SPELL = overTarget(`${PLACE}
uniform usampler2D totals;
uniform vec4 reading; // The first bin, and the pixels in a row.
out vec4 bytes;

void main() {
  int index = int(gl_FragCoord.y) * int(reading.y) + int(gl_FragCoord.x);
  uint bits = texelFetch(totals, placeOf(int(reading.x) + index / 4, textureSize(totals, 0).x), 0)[index % 4];
  bytes = vec4((uvec4(bits) >> uvec4(0, 8, 16, 24)) & 255u) / 255.0;
}`);

/** White. It reads the batch only so that the GPU must finish what is queued before it can answer. */
export const SIGN_OF_LIFE = overTarget(`
uniform sampler2D hits;
out vec4 answer;
void main() { answer = vec4(texelFetch(hits, ivec2(0), 0).a >= ${EMPTY_BIN}.0); }`);
