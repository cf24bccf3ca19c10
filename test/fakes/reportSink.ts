import type { DownstreamSink } from '@/services/reports/reportQueue';
import type { ReportEvent } from '@/types/reports';

export interface FakeReportSink extends DownstreamSink {
  events: ReportEvent[];
  isUnreachable: boolean;
}

/** Stands in for a monitoring service and records what it receives. */
export function createFakeReportSink(): FakeReportSink {
  const sink: FakeReportSink = {
    events: [],
    isUnreachable: false,
    async send(event) {
      if (sink.isUnreachable) throw new Error('report sink is unreachable');
      sink.events.push(event);
    },
  };
  return sink;
}
