export const EMPLOYER_COLUMN = {
  title: 'Employer',
  width: 1.3,
  cell: (row: { employerName: string | null }) => row.employerName,
};
