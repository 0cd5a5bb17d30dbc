import type { Section } from '@/app/admin/section';

export const companyScreens = {};

export const companySections: Section[] = [];
