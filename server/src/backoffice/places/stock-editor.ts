import { calendarDateSchema, getJapanDate } from '@kikicho/domain';
import type { Clock } from '../../time';
import { getSakeName } from '../catalog/sake-text';
import type { Editor } from '../forms/editor';
import {
  findStock,
  saveStock,
  stockIdSchema,
  type StockInput,
  type StockRow,
} from './stock-queries';

export function createStockEditor(clock: Clock): Editor<StockInput, StockRow> {
  return {
    section: 'stock',
    noun: 'stock entry',
    fieldsets: [
      {
        legend: 'Stock',
        hint: 'The app shows this date beside the shop. Retire the entry when the sake is no longer sold there.',
        rows: [[{ name: 'last_seen', label: 'Last seen', type: 'date', isRequired: true }]],
      },
    ],
    idSchema: stockIdSchema,
    getName: (stock) => `${getSakeName(stock)} at ${stock.shopName}`,
    formatValues: ({ lastSeen }) => ({ last_seen: lastSeen }),
    parseForm({ values }) {
      const today = getJapanDate(clock.now());
      const { data: lastSeen } = calendarDateSchema.safeParse(values.last_seen);
      if (lastSeen && lastSeen <= today) return { success: true, value: { lastSeen } };
      const message = `Enter a date no later than today in Japan, ${today}.`;
      return { success: false, errors: [{ column: 'last_seen', message }] };
    },
    findRecord: findStock,
    saveRecord: saveStock,
  };
}
