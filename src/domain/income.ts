import type { Amount, PaymentFields, Timestamp } from './records';

/** A payment joined with its session. */
export interface IncomeEntry extends Omit<PaymentFields, 'sessionId'> {
  clientName: string;
  displayTitle: string;
  sessionStart: Timestamp;
  typeId: string;
  typeName: string;
  typeColor: string;
}

export interface TypeIncome {
  typeId: string;
  typeName: string;
  typeColor: string;
  amount: Amount;
}

export interface IncomeSummary {
  totalAmount: Amount;
  paymentCount: number;
  /** Twelve amounts, January first. */
  monthlyAmounts: Amount[];
  /** Largest amount first. */
  typeIncomes: TypeIncome[];
}

/** `entries` must belong to one year. */
export function summarizeIncome(entries: IncomeEntry[]): IncomeSummary {
  const monthlyAmounts: Amount[] = Array(12).fill(0);
  const incomeByType = new Map<string, TypeIncome>();
  for (const { paidOn, amount, typeId, typeName, typeColor } of entries) {
    const monthIndex = Number(paidOn.slice(5, 7)) - 1;
    monthlyAmounts[monthIndex] = (monthlyAmounts[monthIndex] ?? 0) + amount;
    const typeAmount = (incomeByType.get(typeId)?.amount ?? 0) + amount;
    incomeByType.set(typeId, { typeId, typeName, typeColor, amount: typeAmount });
  }
  return {
    totalAmount: monthlyAmounts.reduce((total, amount) => total + amount),
    paymentCount: entries.length,
    monthlyAmounts,
    typeIncomes: [...incomeByType.values()].sort((first, second) => second.amount - first.amount),
  };
}
