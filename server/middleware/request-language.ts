import type { Request } from 'express';
import { LANGUAGE_HEADER, languageTagged } from '@/shared/languages';

export const languageOf = (request: Request) => languageTagged(request.get(LANGUAGE_HEADER)) ?? 'en';
