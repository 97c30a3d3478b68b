const TYPES: Record<string, string> = {
  png: 'image/png',
  gif: 'image/gif',
  mp4: 'video/mp4',
  webm: 'video/webm',
  zip: 'application/zip',
  json: 'application/json',
};

export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const mediaTypeOf = (path: string): string =>
  TYPES[path.slice(path.lastIndexOf('.') + 1)] ?? 'application/octet-stream';

/** A title as a file name that every system takes, and that needs no escaping in a path. */
export function fileNameFor(title: string, extension: string, suffix = ''): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['fractal'];
  return `${[...words.join('-')].slice(0, 48).join('')}${suffix}.${extension}`;
}
