/** What was practised last, from which Today chooses the next step. */
export type LastActivity = { kind: 'path' } | { kind: 'plan'; pieceId: string };
