import type { Section } from '@/app/admin/section';

export const reportScreens = {};

export const reportSections: Section[] = [];
