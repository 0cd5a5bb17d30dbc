import type { Section } from '@/app/admin/section';

export const privacyScreens = {};

export const privacySections: Section[] = [];
