import { VARIATION_NAMES } from '@/flame/variations';
import { CHOICE_LOW_BITS, FAR, FIRST_VARIATION_INDEX, MATRIX_MAP_INDEX } from '../kernels/layout';
import { HEADER, RANDOM } from './glsl';
import { LOST_BINS, PASS, ROW, SETTING, TRANSFORM } from './layout';

/** By variation name, from engine/compiler/to-glsl.ts. */
export type Formulas = Record<string, string>;

const PRELUDE = `${HEADER}${RANDOM}
uniform sampler2D table;
layout(location = 0) in vec4 walker; // x, y, z and colour.
layout(location = 1) in float choices; // The row of the alias table that picks its next transform.
out vec4 nextWalker;
out float nextChoices;
out vec2 hit; // A bin, or -1, and an entry of the colour table.

vec4 four(int row, int index) { return texelFetch(table, ivec2(index, row), 0); }
float number(int row, int index) { return four(row, index >> 2)[index & 3]; }
float setting(int index) { return number(${ROW.settings}, index); }

vec3 byMatrix(int row, vec3 position) {
  vec4 point = vec4(position, 1.0);
  return vec3(dot(four(row, 0), point), dot(four(row, 1), point), dot(four(row, 2), point));
}

// By its bits, because a driver may compile comparisons as if there were no NaN.
bool isNear(float size) { return (floatBitsToUint(size) & 0x7fffffffu) < floatBitsToUint(${FAR.toExponential()}); }
`;

const MAIN = `
vec4 transformed(int row, vec4 point, bool isSpatial) {
  vec3 source = byMatrix(row, point.xyz);
  vec3 sum = vec3(0.0);
  int end = int(number(row, ${TRANSFORM.passesEnd}));
  for (int pass = int(number(row, ${TRANSFORM.passes})); pass < end; pass++) {
    bool toOutput = number(pass, ${PASS.toOutput}) > 0.0;
    vec4 moved = runKernel(pass, number(pass, ${PASS.fromOutput}) > 0.0 ? sum : source);
    vec3 old = toOutput ? sum : source;
    vec3 result = number(pass, ${PASS.keep}) > 0.0 ? old + moved.xyz : moved.xyz;
    if (moved.w == 0.0 || !isSpatial) result.z = old.z;
    if (toOutput) sum = result;
    else source = result;
  }
  return vec4(sum, point.w * number(row, ${TRANSFORM.colorKeep}) + number(row, ${TRANSFORM.colorAdd}));
}

int choose(int row, uint draw) {
  int slot = 2 * int(draw >> ${CHOICE_LOW_BITS});
  float rest = float(draw & ${2 ** CHOICE_LOW_BITS - 1}u) / ${2 ** CHOICE_LOW_BITS}.0;
  return ${ROW.transforms} + (rest < number(row, slot) ? slot / 2 : int(number(row, slot + 1)));
}

vec2 anywhere() { return 2.0 * vec2(random(), random()) - 1.0; }

float binOf(vec3 position, bool isSpatial) {
  vec3 seen = byMatrix(${ROW.settings}, position);
  vec2 place = floor(isSpatial ? seen.xy / seen.z : seen.xy) - vec2(0.0, setting(${SETTING.top}));
  vec2 size = vec2(setting(${SETTING.width}), setting(${SETTING.height}));
  bool isInside = all(greaterThanEqual(place, vec2(0.0))) && all(lessThan(place, size));
  return isInside && isNear(place.x + place.y) && (!isSpatial || seen.z > 1e-6) ? place.y * size.x + place.x : -1.0;
}

void main() {
  startRandom(0u);
  bool isSpatial = setting(${SETTING.isSpatial}) > 0.0;
  bool isFresh = moment.y == 0.0;
  vec4 point = isFresh ? vec4(anywhere(), 0.0, random()) : walker;
  // Xaos can split a flame into parts that never meet, so the first choices are spread evenly.
  uint draw = isFresh ? uint(gl_VertexID) * 0x9e3779b9u : randomBits();
  int chosen = choose(isFresh ? ${ROW.plainChoices} : int(choices), draw);

  // A loop, so that the formulas are inlined once for both the chosen and the final transform.
  int stages = random() < number(${ROW.finalTransform}, ${TRANSFORM.chance}) ? 2 : 1;
  for (int stage = 0; stage < stages; stage++) {
    point = transformed(stage == 0 ? chosen : ${ROW.finalTransform}, point, isSpatial);
    if (stage == 0) nextWalker = point;
  }

  float colors = setting(${SETTING.colors});
  hit.x = random() < number(chosen, ${TRANSFORM.chance}) ? binOf(point.xyz, isSpatial) : -1.0;
  hit.y = number(chosen, ${TRANSFORM.inks}) + min(floor(point.w * colors), colors - 1.0);
  if (!isNear(nextWalker.z)) nextWalker.z = 0.0;
  if (!isNear(abs(nextWalker.x) + abs(nextWalker.y))) {
    nextWalker.xy = anywhere();
    hit = vec2(setting(${SETTING.width}) * setting(${SETTING.height}) + floor(random() * ${LOST_BINS}.0), 0.0);
  }
  nextChoices = number(chosen, ${TRANSFORM.choices});
  gl_Position = vec4(0.0);
  gl_PointSize = 1.0;
}`;

/** Moves each walker once. It depends only on which variations are used, so a video's frames share it. */
export function stepShader(variations: Set<string>, formulas: Formulas): string {
  const used = VARIATION_NAMES.flatMap((name, index) =>
    variations.has(name) ? [{ kernel: FIRST_VARIATION_INDEX + index, formula: formulas[name] }] : [],
  );
  return `${PRELUDE}
${used.map(({ kernel, formula }) => `vec4 kernel${kernel}${formula}`).join('\n')}

vec4 runKernel(int row, vec3 p) {
  int kernel = int(number(row, ${PASS.kernel}));
  ${used.map(({ kernel }) => `if (kernel == ${kernel}) return kernel${kernel}(p.x, p.y, p.z, row);`).join('\n')}
  if (kernel == ${MATRIX_MAP_INDEX.beginSum}) return vec4(0.0, 0.0, number(row, 0) * p.z, 1.0);
  return vec4(byMatrix(row, p), 1.0);
}
${MAIN}`;
}
