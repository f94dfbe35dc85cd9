import type { Job } from '../../model/visits';

export interface JobsSheetProps {
  jobs: Job[];
  onClose(): void;
}

export interface JobSheetProps {
  job: Job;
  onClose(): void;
}
