/** The suspensions of the whole company, and those limited to offices that include this one. */
export const coveringOffice = <Entry extends { officeIds: string[] }>(
  entries: Entry[],
  officeId: string | null | undefined,
) => entries.filter(({ officeIds }) => !officeIds.length || officeIds.some((id) => id === officeId));
