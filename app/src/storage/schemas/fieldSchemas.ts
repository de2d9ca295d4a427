import { z } from 'zod';

import { MAX_LEVEL, MIN_LEVEL } from '../../domain/players/types';

export const recordIdSchema = z.string().min(1);
export const instantSchema = z.iso.datetime();
export const localDateSchema = z.iso.date();
export const levelSchema = z.number().min(MIN_LEVEL).max(MAX_LEVEL).nullable();
