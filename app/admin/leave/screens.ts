import type { Section } from '@/app/admin/section';

export const leaveScreens = {};

export const leaveSections: Section[] = [];
