/** Work in short steps, between which its caller may pause. It is cancelled by not resuming it. */
export type Task<Result = void, Progress = void> = Generator<Progress, Result, void>;
