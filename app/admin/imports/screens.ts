import type { Section } from '@/app/admin/section';

export const importScreens = {};

export const importSections: Section[] = [];
