/** Bugsnag's Expo library runs on phones only, so the web app reports to nobody. */

export function startCrashReports(): void {}

export function setCrashUser(_userId: string | undefined): void {}

export function reportCrash(_error: Error): void {}
