import { z } from 'zod';

import type { ScopedStorage } from './scopedStorage';

const READING_KEY = 'reading';

const readingSchema = z.object({ serverTime: z.number(), deviceTime: z.number() });

type ClockReading = z.infer<typeof readingSchema>;

/** The server's time as this device last saw it. */
export class ServerClock {
  private reading: ClockReading | null = null;

  constructor(private readonly storage: ScopedStorage) {}

  /** The server's time at the last successful sync. */
  get lastContactTime(): number | null {
    return this.reading?.serverTime ?? null;
  }

  async loadReading(): Promise<void> {
    const values = await this.storage.readAll();
    this.reading = readingSchema.safeParse(values.get(READING_KEY)).data ?? null;
  }

  async recordServerTime(serverTime: string): Promise<void> {
    this.reading = { serverTime: Date.parse(serverTime), deviceTime: Date.now() };
    await this.storage.writeValues([[READING_KEY, this.reading]]);
  }

  /** The device's time, corrected by its last known offset from the server. */
  getCurrentTime(): number {
    if (!this.reading) return Date.now();
    return this.reading.serverTime + Math.max(0, Date.now() - this.reading.deviceTime);
  }

  /** The later of the two clocks, so that neither can make an expired pack look valid. */
  getExpiryCheckTime(): number {
    return Math.max(Date.now(), this.getCurrentTime());
  }
}
