import { getDateBounds } from '../domain/period';
import type { ReceiptFilter } from '../domain/receiptFilter';
import { UNSENT_STATUSES } from '../domain/receiptStatus';
import { getAmountDigits, splitSearchTerms } from '../domain/searchText';

export interface SqlClause {
  sql: string;
  params: (string | number)[];
}

const UNSENT_PLACEHOLDERS = UNSENT_STATUSES.map(() => '?').join();

// `instr` has no wildcards, so `%` and `_` in the search text stay text.
function createSearchClause(searchText: string): SqlClause {
  const amountDigits = getAmountDigits(searchText);
  return amountDigits === null
    ? { sql: 'instr(search_text, ?) > 0', params: [searchText] }
    : {
        sql: '(instr(search_text, ?) > 0 OR instr(amount_yen, ?) = 1)',
        params: [searchText, amountDigits],
      };
}

export function joinClauses(clauses: SqlClause[]): SqlClause {
  return {
    sql: clauses.map(({ sql }) => sql).join(' AND '),
    params: clauses.flatMap(({ params }) => params),
  };
}

export function createFilterClauses(accountId: string, filter: ReceiptFilter): SqlClause[] {
  const clauses: SqlClause[] = [{ sql: 'account_id = ?', params: [accountId] }];
  if (filter.status !== 'all') {
    const operator = filter.status === 'unsent' ? 'IN' : 'NOT IN';
    clauses.push({ sql: `status ${operator} (${UNSENT_PLACEHOLDERS})`, params: UNSENT_STATUSES });
  }
  if (filter.period) {
    clauses.push({ sql: 'receipt_date BETWEEN ? AND ?', params: getDateBounds(filter.period) });
  }
  return [...clauses, ...splitSearchTerms(filter.searchText).map(createSearchClause)];
}
