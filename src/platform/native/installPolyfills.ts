import structuredClone from '@ungap/structured-clone';

/** The receipt printer encoder calls `structuredClone`, which neither Hermes nor React Native defines. */
export function installPolyfills(): void {
  if (!('structuredClone' in globalThis)) Object.assign(globalThis, {structuredClone});
}
