// The app's Jest tests load this module as CommonJS: nothing here may need pg or import.meta.
export { buildDevServerOptions } from './devServerOptions';
export { createMemoryStorage } from './memory/memoryStorage';
export { createMemoryServer, type MemoryServer } from './memoryServer';
export { createRecordingMailer } from './recordingMailer';
export { createEmptyClub } from './sampleData/createEmptyClub';
export { TEST_LOGINS } from './sampleData/testLogins';
