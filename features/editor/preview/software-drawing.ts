/** Whether Skia has no GPU, so that each layer slows a drag and the engine had better blend them. Phones have one. */
export const drawsInSoftware = (): boolean => false;
