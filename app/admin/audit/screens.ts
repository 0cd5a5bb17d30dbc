import type { Section } from '@/app/admin/section';
import { AuditLogScreen } from './audit-log';
import { UndoScreen } from './undo';

export const auditScreens = {
  AuditLog: { screen: AuditLogScreen, linking: 'hr/audit-log' },
  Undo: { screen: UndoScreen, linking: 'hr/audit-log/undo/:id' },
};

export const auditSections: Section[] = [
  { screen: 'AuditLog', label: 'Audit log', icon: 'document-text-outline', color: 'violet' },
];
