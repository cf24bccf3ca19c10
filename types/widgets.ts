/** Everything that the home-screen widgets show. */
export interface WidgetSummary {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: string;
  /** Monday first. */
  dailyMinutes: number[];
}

export interface WidgetSink {
  /** Never rejects: a widget failure does not affect the app. */
  writeSummary(summary: WidgetSummary): Promise<void>;
}
