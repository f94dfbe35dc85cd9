import { useWindowDimensions } from 'react-native';
import { layout } from './theme';

export const useIsDesk = () => useWindowDimensions().width >= layout.deskWidth;
