import type { Section } from '@/app/admin/section';

export const attendanceScreens = {};

export const attendanceSections: Section[] = [];
