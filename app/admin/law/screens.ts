import type { Section } from '@/app/admin/section';

export const lawScreens = {};

export const lawSections: Section[] = [];
