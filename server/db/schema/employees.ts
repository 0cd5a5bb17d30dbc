import { sql } from 'drizzle-orm';
import { type AnyMySqlColumn, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import {
  calendarDate,
  centavos,
  code,
  exactText,
  flag,
  json,
  recordColumns,
  sealedText,
  uuid,
  words,
} from '@/server/db/columns';
import { storedRestDays } from '@/server/db/stored/schedules';
import type { EmployeeFields, RateKind } from '@/shared/api/employees';
import type { Language } from '@/shared/languages';
import { offices } from './offices';
import { payGroups } from './pay-groups';
import { shifts } from './shifts';

/** An archived employee is a deactivated one, who can't sign in. */
export const employees = mysqlTable(
  'employees',
  {
    ...recordColumns(),
    employeeNo: words(30).notNull().unique('employees_number'),
    firstName: words(60).notNull(),
    middleName: words(60),
    lastName: words(60).notNull(),
    suffix: words(10),
    email: exactText().unique('employees_email'),
    phone: words(30),
    birthDate: calendarDate(),
    address: words(250),
    nationality: words(40).notNull().default('Filipino'),
    /** This, `payGroupId` and `employerId` are copies of today's terms, for lists and reach. Pay reads none of them. */
    department: words(60),
    position: words(60),
    supervisorId: uuid().references((): AnyMySqlColumn => employees.id, { onDelete: 'set null' }),
    employmentStatus: code<EmployeeFields['employmentStatus']>().notNull().default('regular'),
    chartingType: words(40),
    payGroupId: uuid().references(() => payGroups.id),
    employerId: uuid(),
    taxStatus: words(20),
    sss: sealedText(),
    tin: sealedText(),
    philhealth: sealedText(),
    hdmf: sealedText(),
    mp2Account: sealedText(),
    payMethod: code<EmployeeFields['payMethod']>().notNull().default('cash'),
    bankAccount: sealedText(),
    role: code<EmployeeFields['role']>().notNull().default('employee'),
    isApprover: flag(),
    deviceLimit: int().notNull().default(1),
    faceEnrolled: flag(),
    invitedOn: calendarDate(),
    /** Of their mail, and of a kiosk that recognises them. Null until they or their phone choose one. */
    language: code<Language>(),
  },
  (table) => [
    index('employees_by_name').on(table.archived, table.lastName, table.firstName),
    index('employees_by_department').on(table.archived, table.department),
    index('employees_by_role').on(table.role),
    index('employees_by_employer').on(table.employerId),
    index('employees_by_reach').on(table.archived, table.payGroupId, table.employerId, table.department),
  ],
);
export type Employee = typeof employees.$inferSelect;

export const employeeName = sql<string>`concat_ws(' ', ${employees.firstName}, ${employees.lastName}, ${employees.suffix})`;
export const employeeSearchColumns = [employees.firstName, employees.lastName, employees.employeeNo];

/** For rows that are part of an employee's record, and go when it is deleted. */
export const ownedByEmployee = () =>
  uuid()
    .notNull()
    .references(() => employees.id, { onDelete: 'cascade' });
/** For rows that keep an employee from being deleted. */
export const employeeReference = () => uuid().references(() => employees.id);

export const employeeOffices = mysqlTable(
  'employee_offices',
  {
    employeeId: ownedByEmployee(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    /** 0 for the home office. */
    position: int().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.officeId] })],
);

export const employeeRates = mysqlTable(
  'employee_rates',
  {
    employeeId: ownedByEmployee(),
    from: calendarDate().notNull(),
    kind: code<RateKind>().notNull(),
    amount: centavos().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.from] })],
);

export const employeeSchedules = mysqlTable(
  'employee_schedules',
  {
    employeeId: ownedByEmployee(),
    from: calendarDate().notNull(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    restDays: json(storedRestDays).notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.from] })],
);
