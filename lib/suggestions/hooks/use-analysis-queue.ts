import type { AnalysisQueue } from '@/lib/faces/analysis-queue';
import { createRequiredContext } from '@/utils/required-context';

export const [AnalysisQueueProvider, useAnalysisQueue] =
    createRequiredContext<AnalysisQueue>('Analysis queue');
