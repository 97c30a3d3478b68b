/** The props that every slider for an angle shares. */
export const ANGLE_SLIDER = { unit: '°', range: { min: -180, max: 180 }, limits: { min: -360, max: 360 }, step: 1 };
