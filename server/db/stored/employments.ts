import { z } from 'zod';
import { storedFormat } from './format';

export const storedTermValue = storedFormat('a dated term’s value', z.union([z.string(), z.number(), z.boolean()]));
