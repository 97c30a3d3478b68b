import { create } from 'zustand';

interface Reports {
  /** Damaged, newer and doubly edited records. They stay on the Library screen until dismissed. */
  findings: string[];
  /** The latest save that failed. */
  failure?: Error;
}

export const useRecordReports = create<Reports>(() => ({ findings: [] }));

export function reportFinding(finding: string): void {
  useRecordReports.setState(({ findings }) => ({ findings: [...findings, finding] }));
}

export function dismissFinding(finding: string): void {
  useRecordReports.setState(({ findings }) => ({ findings: findings.filter((other) => other !== finding) }));
}

/** Why a write failed, in a user's words where it is the usual reason. */
export function writeFailureReason(error: unknown): string {
  const { name, message } = error as Error;
  return /quota|ENOSPC|no space|out of space|enough space/i.test(`${name} ${message}`)
    ? 'Storage is full. Free some space and try again.'
    : message;
}

export function reportFailure(name: string, error: unknown): void {
  useRecordReports.setState({ failure: new Error(`"${name}" could not be saved. ${writeFailureReason(error)}`) });
}
