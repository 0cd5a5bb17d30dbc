import type { Section } from '@/app/admin/section';
import { AuditLogScreen } from './audit-log';

export const auditScreens = { AuditLog: { screen: AuditLogScreen, linking: 'hr/audit-log' } };

export const auditSections: Section[] = [
  { screen: 'AuditLog', label: 'Audit log', icon: 'document-text-outline', color: 'violet' },
];
