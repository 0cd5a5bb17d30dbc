import type { Section } from '@/app/admin/section';

export const auditScreens = {};

export const auditSections: Section[] = [];
