export type SleepStage = 'inBed' | 'asleep' | 'core' | 'deep' | 'rem' | 'awake';

/** Read from the health store and never kept. `start` and `end` are ISO instants. */
export interface SleepSample {
  start: string;
  end: string;
  stage: SleepStage;
}
