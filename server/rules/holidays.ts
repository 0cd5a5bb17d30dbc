/** The whole company's holidays, and those limited to offices that include this one. */
export const holidaysAt = <Holiday extends { officeIds: string[] }>(
  holidays: Holiday[],
  officeId: string | null | undefined,
) => holidays.filter(({ officeIds }) => !officeIds.length || officeIds.some((id) => id === officeId));
