// The workers' entry when the server runs from its TypeScript sources. The build starts them from tasks.js.
import { tsImport } from 'tsx/esm/api';

export const { sampleDescriptors, createVocabulary, encodeCatalogImage, shortlistPhoto, verifyCandidates } =
  await tsImport('./tasks.ts', import.meta.url);
export default undefined;
