import { desc, getTableColumns, lt } from 'drizzle-orm';
import type { ReportRequest } from '../../contracts/ai';
import type { Database } from '../database/connection';
import { answerReports } from '../database/schema';

export type AnswerReport = ReportRequest & { createdAt: number };

export interface ReportRepository {
  addReport: (report: AnswerReport) => Promise<void>;
  /** Newest first. */
  listReports: (limit: number) => Promise<AnswerReport[]>;
  deleteReportsBefore: (cutoff: number) => Promise<void>;
}

export function createReportRepository(database: Database): ReportRepository {
  const { id, ...reportColumns } = getTableColumns(answerReports);
  return {
    async addReport(report) {
      await database.insert(answerReports).values(report);
    },
    listReports: limit => database.select(reportColumns).from(answerReports).orderBy(desc(id)).limit(limit).execute(),
    async deleteReportsBefore(cutoff) {
      await database.delete(answerReports).where(lt(answerReports.createdAt, cutoff));
    },
  };
}
