// Crashlytics has no browser version.
export function startCrashReports() {}
export function reportCrash() {}
