export { HistoryScreen as default } from '../../../../src/features/route-history/screen/HistoryScreen';
