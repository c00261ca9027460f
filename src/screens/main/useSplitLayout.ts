import { useWindowDimensions } from 'react-native';
import { SPLIT_WIDTH } from '../../theme/metrics';

export const useSplitLayout = (): boolean =>
  useWindowDimensions().width >= SPLIT_WIDTH;
