interface ExplainedDifference {
  /** The values that this app reads, so that any other value is still reported. */
  values: Record<string, number>;
  explanation: string;
}

export const EXPLAINED_DIFFERENCES: Partial<Record<string, ExplainedDifference>> = {};

export const EXPLAINED_REFUSALS: Partial<Record<string, string>> = {
  'test-corrupt-file-missing-byte.mid': 'its track chunk is one byte shorter than its header declares',
  'test-empty-file.mid': 'it has no bytes',
  'test-not-a-midi-file.mid': 'it is plain text',
};
