import { z } from 'zod';
import { storedFormat } from './format';

export const storedReachValues = storedFormat('a role’s reach', z.array(z.string()));
