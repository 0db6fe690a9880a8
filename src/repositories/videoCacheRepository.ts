import { inArray } from 'drizzle-orm';

import { videoCacheEntries } from '@/db/schema';
import type { AppDatabase } from '@/services/database';

export type VideoCacheEntry = typeof videoCacheEntries.$inferSelect;

/** A video without a row is in the state `none`. */
export interface VideoCacheRepository {
  listEntries: () => VideoCacheEntry[];
  saveEntry: (entry: VideoCacheEntry) => void;
  deleteEntries: (videoIds: string[]) => void;
}

export function createVideoCacheRepository(database: AppDatabase): VideoCacheRepository {
  return {
    listEntries: () => database.select().from(videoCacheEntries).all(),
    saveEntry(entry) {
      database
        .insert(videoCacheEntries)
        .values(entry)
        .onConflictDoUpdate({ target: videoCacheEntries.videoId, set: entry })
        .run();
    },
    deleteEntries(videoIds) {
      database.delete(videoCacheEntries).where(inArray(videoCacheEntries.videoId, videoIds)).run();
    },
  };
}
