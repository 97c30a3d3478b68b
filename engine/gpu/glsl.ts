export const HEADER = `#version 300 es
precision highp float;
precision highp int;
precision highp sampler2D;
precision highp usampler2D;
`;

/** A hashed counter, as on the CPU. Each walker counts in steps of its own size, so that no two streams overlap. */
export const RANDOM = `
uniform vec4 moment; // The run's seed, and the step.
uint counter, stride;

uint scramble(uint bits) {
  bits = (bits ^ (bits >> 16)) * 0x21f0aaadu;
  bits = (bits ^ (bits >> 15)) * 0x735a2d97u;
  return bits ^ (bits >> 15);
}
void startRandom(uint purpose) {
  stride = scramble(uint(gl_VertexID) + scramble(uint(moment.x) + (purpose << 24))) | 1u;
  counter = scramble(stride + scramble(uint(moment.y)));
}
uint randomBits() { return scramble(counter += stride); }
float random() { return float(randomBits() >> 8) / 16777216.0; }
`;
