import type { LedgerEntry } from '@drumbun/shared/contracts/ledger';
import { render } from '../../../common/templates.ts';
import { printPage } from '../../documents/print.ts';
import type { Letterhead } from '../../documents/services/documents.service.ts';
import { WORDS } from './words.ts';

export function printReceipt(letterhead: Letterhead, entry: LedgerEntry) {
  const { format, language } = letterhead;
  const words = WORDS[language];
  const money = (amount: number) => `${format.amount(amount)} ${entry.currency}`;
  const facts = [
    [words.status, entry.reversed && words.reversed],
    [words.waybill, entry.awb],
    [words.date, format.fullDateTime(entry.recordedAt)],
    [words.paidBy, entry.payerName],
    [words.takenBy, entry.driverName ?? entry.takenByName],
    [words.method, words.methodNames[entry.method]],
    [words.carriage, entry.carriage && money(entry.carriage)],
    [words.cod, entry.cod && money(entry.cod)],
    [words.note, entry.note],
    [words.reference, entry.id],
  ];
  return printPage(letterhead, {
    title: entry.reversesId ? words.reversalReceipt : words.receipt,
    subtitle: entry.awb,
    body: render('print/receipt', {
      sum: money(entry.amount),
      facts: facts.filter(([, value]) => value),
      signatures: words.signatures,
      note: words.receiptNote,
    }),
  });
}
