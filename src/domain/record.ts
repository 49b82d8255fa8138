import {z} from 'zod';

export const idSchema = z.string().regex(/^[\w.-]{1,100}$/);

/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.int().min(0).max(8.64e15);

export const durationMsSchema = z.int().min(0);

/** Fields of every stored entity. Built-in records have `updatedAt` 0, so that any edit is later. */
export const recordSchema = z.object({id: idSchema, updatedAt: timestampSchema});

export type StoredRecord = z.infer<typeof recordSchema>;
