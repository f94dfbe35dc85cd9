export { StatsScreen as default } from '../../../src/features/money/screen/StatsScreen';
