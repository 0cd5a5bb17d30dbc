import type { Section } from '@/app/admin/section';

export const announcementScreens = {};

export const announcementSections: Section[] = [];
