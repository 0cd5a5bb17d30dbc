export const employeeIdsOf = (rows: { employeeId: string }[]) => [...new Set(rows.map((row) => row.employeeId))];
