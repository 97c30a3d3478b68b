export { readBackupRecords, type BackupFile, type BackupRecords } from './backup/read-records';
export { writeJson } from './document';
export { bytesToImport, titleOf } from './file-source';
export { documentChunk } from './png';
export { readFractals, type Imported, type PackEntry } from './read-fractals';
export { readPalettes, type ImportedPalette } from './read-palettes';
export type { Note } from './report';
export { writeFlame } from './xml/write-flame';
