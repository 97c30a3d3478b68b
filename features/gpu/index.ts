export { DeviceChoice, useDevice } from './device-choice';
export { onDevice } from './on-device';
