import { findHistory } from '@/server/features/employees/history';
import { findEmployee, hasLeft, nameOf } from '@/server/features/employees/lookup';
import { termOn } from '@/server/rules/employee-terms';
import { employmentOwning } from '@/server/rules/employment';
import { jobIn, wordEmployments } from '@/server/rules/reports/employments';
import { today } from '@/server/services/context';
import { drawParagraph, drawSignatures } from '@/server/services/pdf/blocks';
import { addDays } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { formatLongDate } from '@/shared/format';
import { documentsFile, nameOfFile, signatoryOf } from './files';
import { chosen, companyObstacle, type PrepareReport, obstacleOf } from './report';

/** It states the dates and the kind of work, as Labor Advisory 06-20 asks, and neither pay nor the reason for leaving. */
export const certificate: PrepareReport = async (request) => {
  const { db, employer } = request;
  const employee = await findEmployee(db, chosen(request, 'employeeId'));
  const history = await findHistory(db, employee.id);
  const withEmployer = history.employments.filter(({ employerId }) => employerId === employer.id);
  if (!withEmployer.length) throw invalid({ employerId: `They have never worked for ${employer.name}.` });

  const subject = nameOf(employee);
  const issuedOn = today(request);
  const latest = employmentOwning(withEmployer, issuedOn);
  const left = hasLeft(latest, issuedOn);
  const begun = withEmployer.filter(({ hiredOn }) => hiredOn <= issuedOn);
  const dates = wordEmployments(begun, addDays(issuedOn, -1));
  const { position } = jobIn(latest, history.employments, employee);
  const department = termOn(history.terms, 'department', left ? latest.separatedOn! : issuedOn);
  const { firstName, middleName, lastName, suffix } = employee;
  const fullName = [firstName, middleName, lastName, suffix].filter(Boolean).join(' ');
  return {
    subject,
    people: 1,
    obstacles: [
      ...(employer.name ? [] : [companyObstacle('The registered name is missing.')]),
      ...(position ? [] : [obstacleOf(employee, 'The position is missing.')]),
      ...(begun.length ? [] : [obstacleOf(employee, 'The hire date is still to come.')]),
    ],
    write: () =>
      documentsFile(request, nameOfFile(request, subject), [employee], 1, (paper) => {
        paper.begin('Certificate of employment', formatLongDate(issuedOn));
        paper.y += 48;
        for (const paragraph of [
          'To whom it may concern:',
          `This certifies that ${fullName} ${left ? 'was' : 'has been'} employed by ${employer.name} ${dates}, and ${left ? 'last held' : 'holds'} the position of ${position}${department ? ` in ${department}` : ''}.`,
          `It is issued on ${formatLongDate(issuedOn)} at the employee’s request, for any lawful purpose.`,
        ])
          drawParagraph(paper, paragraph, 'letter');
        paper.y += 36;
        drawSignatures(paper, [signatoryOf(request)]);
        if (employer.phone) drawParagraph(paper, `To verify this certificate, call ${employer.phone}.`, 'caption');
      }),
  };
};
