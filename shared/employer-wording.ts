/** `Staff · Peña Foods`. Where there is only one employer, replies give no name and nothing is added. */
export const withEmployer = (text: string, employerName: string | null | undefined) =>
  employerName ? `${text} · ${employerName}` : text;
