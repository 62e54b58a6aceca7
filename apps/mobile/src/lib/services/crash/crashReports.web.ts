// Importing @bugsnag/expo crashes a browser, so the web build sends no reports.
export function startCrashReports(): void {}

export function reportCrash(): void {}
