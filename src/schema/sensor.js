import * as z from 'zod';
import { instantSchema, textSchema } from './fields.js';
import { LIMITS } from './limits.js';
import { SLOTS } from './slots.js';

const nickname = textSchema('name', LIMITS.nameLength);

export const sensorNameSchema = z.object({ nickname });

export const pairedSensorsSchema = z.array(
  z.object({
    id: z.string().min(1),
    nickname,
    bodySlot: z.enum(SLOTS),
    lastBattery: z.number().min(0).max(100).nullable(),
    calibratedAt: instantSchema.nullable(),
    calibrationQuat: z.array(z.number()).length(4),
  }),
);

/** `percent` is null until the sensor has reported. */
export const isBatteryLow = (percent) => percent !== null && percent < LIMITS.lowBatteryPercent;
