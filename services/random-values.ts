import { getRandomValues } from 'expo-crypto';

// nanoid reads this global, which Hermes lacks.
Object.assign(globalThis, { crypto: { getRandomValues } });
