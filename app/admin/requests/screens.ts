import type { Section } from '@/app/admin/section';

export const requestScreens = {};

export const requestSections: Section[] = [];
