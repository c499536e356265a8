import { tsImport } from 'tsx/esm/api';

// Piscina would load worker.ts as CommonJS, where each imported constant is a getter call in the pixel loops.
export const { runExtractionTask, warmUpModel } = await tsImport('./worker.ts', import.meta.url);
