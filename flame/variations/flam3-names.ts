/** The variations that flam3 has, in the order of its numbers for them. */
export const FLAM3_VARIATIONS: readonly string[] = `
  linear sinusoidal spherical swirl horseshoe polar handkerchief heart disc spiral hyperbolic diamond ex julia bent
  waves fisheye popcorn exponential power cosine rings fan blob pdj fan2 rings2 eyefish bubble cylinder perspective
  noise julian juliascope blur gaussian_blur radial_blur pie ngon curl rectangles arch tangent square rays blade
  secant2 twintrian cross disc2 super_shape flower conic parabola bent2 bipolar boarders butterfly cell cpow curve
  edisc elliptic escher foci lazysusan loonie pre_blur modulus oscilloscope polar2 popcorn2 scry separation split
  splits stripes wedge wedge_julia wedge_sph whorl waves2 exp log sin cos tan sec csc cot sinh cosh tanh sech csch
  coth auger flux mobius
`
  .trim()
  .split(/\s+/);
