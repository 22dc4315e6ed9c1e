import type { Schemas } from '../services/api/types';

export function useReportContent() {
  return async (
    _targetType: Schemas['ReportRequest']['targetType'],
    _targetId: string
  ): Promise<void> => {};
}
