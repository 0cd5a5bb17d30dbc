/** Crashlytics has no browser version. */
export async function startCrashReports() {}
