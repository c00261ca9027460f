import { z } from 'zod';
import type { VolumeSuccess } from '../../types/history';
import { needed, readRows, readTime, readVolume, type Reply } from './fields';

const imageSchema = z.object({
  letter: needed(readVolume),
  backuptime: needed(readTime),
});

/** The last good image of each volume; null when refused, or before 2.1. */
export function readVolumeSuccesses({
  backup_images: images,
}: Reply): VolumeSuccess[] | null {
  if (!Array.isArray(images)) {
    return null;
  }
  const latest = new Map<string, number>();
  for (const { letter, backuptime } of readRows(images, imageSchema)) {
    latest.set(letter, Math.max(latest.get(letter) ?? 0, backuptime));
  }
  return [...latest].map(([volume, time]) => ({ volume, time }));
}
