import type { Job } from './store';

export function formatBytes(bytes: number): string {
  const [unit, size] = bytes >= 1e9 ? ['GB', bytes / 1e9] : bytes >= 1e6 ? ['MB', bytes / 1e6] : ['kB', bytes / 1e3];
  return `${size < 10 && unit !== 'kB' ? size.toFixed(1) : Math.ceil(size)} ${unit}`;
}

/** As rough as an estimate is: seconds, then minutes, then hours and minutes. */
export function formatDuration(seconds: number): string {
  if (seconds <= 59) return `${Math.max(1, Math.ceil(seconds))} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 > 0 ? ` ${minutes % 60} min` : ''}`;
}

export const formatOf = ({ fileName }: Job): string => fileName.split('.')[1].toUpperCase();

export const describeOutput = ({ width, height, bytes }: Job): string => `${width} × ${height} · ${formatBytes(bytes)}`;
