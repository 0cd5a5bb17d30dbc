import { z } from 'zod';
import { weekday } from './fields';
import { storedFormat } from './format';

export const storedRestDays = storedFormat('rest days', z.array(weekday));
