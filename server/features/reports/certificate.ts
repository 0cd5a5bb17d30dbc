import { findHistory } from '@/server/features/employees/history';
import { findEmployee, hasLeft, nameOf } from '@/server/features/employees/lookup';
import { today } from '@/server/services/context';
import { drawParagraph, drawSignatures } from '@/server/services/pdf/blocks';
import { formatLongDate } from '@/shared/format';
import { documentsFile, nameOfFile, signatoryOf } from './files';
import { chosen, companyObstacle, type Maker, obstacleOf } from './report';

/** It states the dates and the kind of work, as Labor Advisory 06-20 asks, and neither pay nor the reason for leaving. */
export const certificate: Maker = async (order) => {
  const employee = await findEmployee(order.db, chosen(order, 'employeeId'));
  const { firstName, middleName, lastName, suffix, position, department } = employee;
  const [subject, issuedOn] = [nameOf(employee), today(order)];
  const begun = (await findHistory(order.db, employee.id)).employments.filter(({ hiredOn }) => hiredOn <= issuedOn);
  const left = begun.every((employment) => hasLeft(employment, issuedOn));
  const dates = new Intl.ListFormat('en').format(
    begun.map((employment) =>
      hasLeft(employment, issuedOn)
        ? `from ${formatLongDate(employment.hiredOn)} to ${formatLongDate(employment.separatedOn!)}`
        : `since ${formatLongDate(employment.hiredOn)}`,
    ),
  );
  const fullName = [firstName, middleName, lastName, suffix].filter(Boolean).join(' ');
  return {
    subject,
    people: 1,
    obstacles: [
      ...(order.company.name ? [] : [companyObstacle('The registered name is missing.')]),
      ...(position ? [] : [obstacleOf(employee, 'The position is missing.')]),
      ...(begun.length ? [] : [obstacleOf(employee, 'The hire date is still to come.')]),
    ],
    write: () =>
      documentsFile(order, nameOfFile(order, subject), [employee], 1, (paper) => {
        paper.begin('Certificate of employment', formatLongDate(issuedOn));
        paper.y += 48;
        for (const paragraph of [
          'To whom it may concern:',
          `This certifies that ${fullName} ${left ? 'was' : 'has been'} employed by ${order.company.name} ${dates}, and ${left ? 'last held' : 'holds'} the position of ${position}${department ? ` in ${department}` : ''}.`,
          `It is issued on ${formatLongDate(issuedOn)} at the employee’s request, for any lawful purpose.`,
        ])
          drawParagraph(paper, paragraph, 'letter');
        paper.y += 36;
        drawSignatures(paper, [signatoryOf(order)]);
        if (order.company.phone)
          drawParagraph(paper, `To verify this certificate, call ${order.company.phone}.`, 'caption');
      }),
  };
};
