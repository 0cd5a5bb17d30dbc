import type { Section } from '@/app/admin/section';

export const payItemScreens = {};

export const payItemSections: Section[] = [];
