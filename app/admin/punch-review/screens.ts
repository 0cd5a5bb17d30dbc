import type { Section } from '@/app/admin/section';

export const punchReviewScreens = {};

export const punchReviewSections: Section[] = [];
