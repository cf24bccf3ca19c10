/**
 * An anonymous report. It has no free text, so it cannot carry a title, file name, note or device name.
 * `area` names the failing part of the app and `code` is a constant that names the failure.
 */
export interface ReportEvent {
  area: 'render' | 'import' | 'engraving' | 'storage' | 'audio' | 'midi' | 'planning' | 'widgets';
  code: string;
}

export interface ReportSink {
  send(event: ReportEvent): void;
}
