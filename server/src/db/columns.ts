import { customType } from 'drizzle-orm/pg-core';

/** A moment, read and written as the ISO text that the wire carries. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

export const cube = customType<{ data: string }>({ dataType: () => 'cube' });

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
